import { toByteArray } from 'base64-js';
import { decode } from 'jpeg-js';

// 64 by 32 pixels in four quarters: red and green above, blue and white below.
const JPEG = toByteArray(
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAgAEADASIAAhEBAxEB/8QAFwABAQEBAAAAAAAAAAAAAAAAAAYFB//EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAYAQEAAwEAAAAAAAAAAAAAAAAABQYHBP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AMUBFr4AApQEWxEABBANkWgAB3IBQ3UAA//Z',
);
export const PNG = toByteArray(
  'iVBORw0KGgoAAAANSUhEUgAAAEAAAAAgAgMAAADf85YXAAAADFBMVEUAAP//////AAAA/wBefPahAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAGElEQVQokWNYBQX/oYBhhAvAQCgUjHABAAM4/wHceMWoAAAAAElFTkSuQmCC',
);

/** The picture with an EXIF segment that holds only an orientation. */
export function jpegWithOrientation(orientation: number) {
  const header = [...'Exif\0\0MM\0*\0\0\0\x08'].map((character) => character.charCodeAt(0));
  const exif = [...header, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0];
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2, ...exif, ...JPEG.slice(2)]);
}

const COLOURS: Record<string, string> = { '100': 'R', '010': 'G', '001': 'B', '111': 'W' };

/** The size and the quarters of a JPEG as stored, whatever its tags say: "64x32 RG/BW". */
export function describeJpeg(jpeg: Uint8Array) {
  const { width, height, data } = decode(jpeg, { useTArray: true });
  const colourAt = (x: number, y: number) => {
    const start = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return (
      COLOURS[
        data
          .slice(start, start + 3)
          .map((value) => value >> 7)
          .join('')
      ] ?? '?'
    );
  };
  const rows = [0.25, 0.75].map((y) => colourAt(0.25, y) + colourAt(0.75, y));
  return `${width}x${height} ${rows.join('/')}`;
}
