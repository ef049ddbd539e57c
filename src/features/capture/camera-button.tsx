import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/ui/icon';
import { radius, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useCaptureToday, useStartCapture } from './use-start-capture';

export function CameraButton() {
  const { t } = useTranslation();
  const captureToday = useCaptureToday();
  const startCapture = useStartCapture();
  const openGallery = () => startCapture({ source: 'gallery' });
  return (
    <Touchable
      aria-label={t('capture.start')}
      onPress={() => captureToday()}
      onLongPress={openGallery}
      accessibilityActions={[{ name: 'gallery', label: t('capture.chooseFromGallery') }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'gallery' && openGallery()
      }
      style={useStyles().button}
    >
      <Icon glyph={Camera} size={26} color="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
