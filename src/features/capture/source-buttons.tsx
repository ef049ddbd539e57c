import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/device/camera';
import { Button } from '@/ui/button';

export function SourceButtons({ onChoose }: { onChoose: (source: PhotoSource) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Button icon={Camera} label={t('capture.takePhoto')} onPress={() => onChoose('camera')} />
      <Button
        kind="secondary"
        icon={Images}
        label={t('capture.chooseFromGallery')}
        onPress={() => onChoose('gallery')}
      />
    </>
  );
}
