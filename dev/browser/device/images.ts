import type { Images } from '@/device/images';
import { fileAt } from './opfs';

export async function encodeJpeg(
  picture: ImageBitmap | HTMLImageElement,
  { longEdge, quality }: { longEdge: number; quality: number },
) {
  const scale = Math.min(1, longEdge / Math.max(picture.width, picture.height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  const canvas = new OffscreenCanvas(scaled(picture.width), scaled(picture.height));
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const images: Images = {
  async toJpeg(source, options) {
    const picture = await createImageBitmap(await fileAt(source));
    return encodeJpeg(picture, options).finally(() => picture.close());
  },
  // Stored files are served with `no-store`, so the browser keeps no copy.
  clearCaches: async () => {},
};
