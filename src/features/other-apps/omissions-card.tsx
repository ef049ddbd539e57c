import FileX from 'lucide-react-native/icons/file-x';
import Globe from 'lucide-react-native/icons/globe';
import ImageOff from 'lucide-react-native/icons/image-off';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportContent } from '@/journal/import/prepared';
import { OMISSION_KINDS, type OmissionKind } from '@/journal/other-apps/external-entry';
import { Card } from '@/ui/card';
import { Icon, type Glyph } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const ICON_BY_KIND: Record<OmissionKind, Glyph> = {
  unreadableEntry: FileX,
  missingPhoto: ImageOff,
  unreadablePhoto: ImageOff,
  video: Video,
  audio: Mic,
  attachment: Paperclip,
  timeZone: Globe,
};

/** Lists the content that cannot be imported. Renders nothing if there is none. */
export function OmissionsCard({ omissionCounts = {} }: Pick<ImportContent, 'omissionCounts'>) {
  const { t } = useTranslation();
  const kinds = OMISSION_KINDS.filter((kind) => omissionCounts[kind]);
  if (kinds.length === 0) return null;
  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('otherApps.omissions.title')}
      </Text>
      {kinds.map((kind) => (
        <View key={kind} style={styles.row}>
          <Icon glyph={ICON_BY_KIND[kind]} size={20} color="accent" />
          <Text>{t(`otherApps.omissions.${kind}`, { count: omissionCounts[kind] ?? 0 })}</Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('otherApps.omissions.keepFile')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
