import { Image, type ImageProps } from 'expo-image';

import type { Path } from '@/device/files';
import { useDevice } from '@/state/device';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad' | 'allowDownscaling'> {
  path: Path;
  /** Without one, the photo is decoration. */
  label?: string;
}

/** The only way a photo is drawn. It is never cached on disk, where it would outlive its entry. */
export function Photo({ path, label = '', ...props }: Props) {
  const { files } = useDevice();
  return (
    <Image
      {...props}
      source={{ uri: files.uri(path) }}
      recyclingKey={path}
      cachePolicy="memory"
      draggable={false}
      accessible={label !== ''}
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
    />
  );
}
