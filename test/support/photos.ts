import sharp, { type Sharp } from 'sharp';

export interface PhotoOptions {
  /** As seen upright. */
  width?: number;
  height?: number;
  /** An EXIF orientation, 1 to 8. The pixels are stored turned so that the tag sets them right. */
  orientation?: number;
  /** Adds GPS tags and a camera make. */
  gps?: boolean;
  /** One flat CSS colour in place of the four corners. */
  colour?: string;
  format?: 'jpeg' | 'png' | 'webp';
}

const CORNER_COLOURS = {
  red: [255, 0, 0],
  green: [0, 128, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
};

/** Top left, top right, bottom left and bottom right of a drawn photo that is the right way up. */
export const UPRIGHT_CORNERS = Object.keys(CORNER_COLOURS);

/** For each orientation, the upright corner that lies in each corner of the stored pixels. */
const STORED_CORNERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

/** A picture with a different colour in each quarter, so that any turn or mirroring shows. */
export async function drawPhoto(options: PhotoOptions = {}): Promise<Uint8Array> {
  const { width = 640, height = 480, orientation = 1, gps, colour, format = 'jpeg' } = options;
  const [across, down] = orientation > 4 ? [height, width] : [width, height];
  const quarters = [...STORED_CORNERS[orientation - 1]!].flatMap(
    (corner) => Object.values(CORNER_COLOURS)[Number(corner)]!,
  );

  let image: Sharp = colour
    ? sharp({ create: { width: across, height: down, channels: 3, background: colour } })
    : sharp(Buffer.from(quarters), { raw: { width: 2, height: 2, channels: 3 } });
  image = image.resize(across, down, { fit: 'fill', kernel: 'nearest' });
  if (orientation !== 1) image = image.withMetadata({ orientation });
  if (gps) {
    image = image.withExifMerge({
      IFD0: { Make: 'Test Camera' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '43/1 27/1 46/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '11/1 52/1 50/1',
      },
    });
  }
  return new Uint8Array(await image.toFormat(format).toBuffer());
}

/** What is stored in a picture, with its orientation tag ignored. */
export async function inspectPhoto(bytes: Uint8Array) {
  const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).resize(4, 4, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const corners = [0, 3, 12, 15].map(
    (pixel) =>
      Object.entries(CORNER_COLOURS).find(([, rgb]) =>
        rgb.every((value, channel) => Math.abs(value - pixels[pixel * 3 + channel]!) < 48),
      )?.[0],
  );
  return { format, width, height, corners, hasMetadata: Boolean(exif ?? xmp ?? iptc) };
}
