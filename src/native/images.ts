import { toByteArray } from 'base64-js';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { Image as Compressor } from 'react-native-compressor';

import type { Images } from '@/device/images';

import { ios, type Picture } from './ios';
import { removeLeftovers } from './leftovers';
import { uriOf } from './paths';

type Options = NonNullable<Parameters<typeof Compressor.compress>[1]>;

const fit = (compressionMethod: 'auto' | 'manual', edge: number): Options => ({
  compressionMethod,
  maxWidth: edge,
  maxHeight: edge,
});

/**
 * On iOS "auto" leaks a bitmap with each call, which a long import would not survive. "manual" does
 * not, but it enlarges, may fail to turn deep colour upright, and crashes on a side of no pixels.
 */
function fitOnIos({ width, height, bitsPerComponent, upright }: Picture, longEdge: number) {
  const long = Math.max(width, height);
  const edge = Math.min(long, longEdge);
  const keepsBothSides = (Math.min(width, height) * edge) / long > 1;
  return fit(keepsBothSides && (upright || bitsPerComponent === 8) ? 'manual' : 'auto', edge);
}

async function compress(input: string, options: Options) {
  // Asked for a file, Android may hand back the source, or nothing when the disk is full.
  const base64 = await Compressor.compress(input, {
    ...options,
    output: 'jpg',
    returnableOutputType: 'base64',
  });
  if (!base64.startsWith('/9j/')) throw new Error('The compressor gave no JPEG');
  return toByteArray(base64.replace(/\s/g, ''));
}

export const images: Images = {
  async toJpeg(source, { longEdge, quality }) {
    const uri = uriOf(source);
    if (!ios) return compress(uri, { ...fit('auto', longEdge), quality });

    // On iOS the compressor crashes the app on a file that it cannot decode.
    const picture = await ios.inspectPicture(uri);
    // Given a file instead of its bytes, it would encode a second time to copy the metadata.
    return compress(await new File(uri).base64(), {
      ...fitOnIos(picture, longEdge),
      input: 'base64',
      // Swift ignores a quality that is not exactly a 32-bit float.
      quality: Math.fround(quality),
    });
  },

  async clearCaches() {
    removeLeftovers();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
