import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openCompose } from '@/features/common/navigation';
import { Photo } from '@/features/common/photo';
import { useFormat } from '@/i18n/locale';
import { useNewDraft } from '@/state/queries';
import { useToday } from '@/state/today';
import { LinkCard } from '@/ui/link-card';
import { space } from '@/ui/theme';

export function DraftBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const draft = useNewDraft();
  if (!draft) return null;
  return (
    <View style={styles.banner}>
      <LinkCard
        highlighted
        picture={draft.thumb && <Photo path={draft.thumb} style={StyleSheet.absoluteFill} />}
        title={t('capture.continueDraft')}
        detail={format.relativeDay(draft.dayKey, today)}
        onPress={() => openCompose(draft.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
