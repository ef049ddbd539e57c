import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PhotoSource } from '@/device/camera';
import type { Path } from '@/device/files';
import { OpenSettingsButton } from '@/features/common/open-settings-button';
import { Photo } from '@/features/common/photo';
import { IconButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useColors } from '@/ui/theme';

interface Props {
  photo: Path | null;
  isReplacing: boolean;
  isCameraDenied: boolean;
  onReplace: (source: PhotoSource) => void;
}

/** The draft's photo, with the two ways to replace it. An imported entry may have none yet. */
export function DraftPhoto({ photo, isReplacing, isCameraDenied, onReplace }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <>
      <View style={photo ? styles.photo : styles.noPhoto}>
        {photo ? (
          <Photo path={photo} label={t('compose.photo')} style={StyleSheet.absoluteFill} />
        ) : (
          <Text color="muted">{t('compose.addPhoto')}</Text>
        )}
        <View
          role="group"
          aria-label={t(photo ? 'compose.replacePhoto' : 'compose.addPhoto')}
          style={styles.sources}
        >
          {isReplacing && <ActivityIndicator aria-hidden color={accent} style={styles.spinner} />}
          <IconButton
            label={t('capture.takePhoto')}
            icon={Camera}
            size={19}
            onPress={() => onReplace('camera')}
          />
          <IconButton
            label={t('capture.chooseFromGallery')}
            icon={Images}
            size={19}
            onPress={() => onReplace('gallery')}
          />
        </View>
      </View>
      {isCameraDenied && (
        <View>
          <Notice kind="status">{t('capture.deniedMessage')}</Notice>
          <OpenSettingsButton />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // The photo takes whatever height the form leaves, so that a small phone needs no scrolling.
  photo: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 440,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  noPhoto: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  sources: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: `${colors.card}E6`,
  },
  spinner: { marginHorizontal: space.sm },
}));
