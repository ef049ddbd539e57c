const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;

/** The application segments that a decoder needs, by marker and leading text. */
const NEEDED_SEGMENTS: Record<number, string> = {
  0xe0: 'JFIF',
  0xe2: 'ICC_PROFILE',
  0xee: 'Adobe',
};

export const startsAsJpeg = (bytes: Uint8Array): boolean =>
  bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;

function isMetadata(marker: number, body: Uint8Array): boolean {
  if (marker < 0xe0 || marker > 0xef) return marker === COMMENT;
  const label = NEEDED_SEGMENTS[marker];
  return label === undefined || String.fromCharCode(...body.subarray(0, label.length)) !== label;
}

/** In compressed data, FF is followed only by a stuffed zero or a restart marker. */
function endOfScan(jpeg: Uint8Array, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at >= 0; at = jpeg.indexOf(0xff, at + 2)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

/**
 * Keeps a JPEG's pixels and colour profile. EXIF, XMP, IPTC, comments, vendors' segments and
 * whatever trails the picture all go, as any of them can hold a position.
 */
export function stripMetadata(jpeg: Uint8Array): Uint8Array {
  if (!startsAsJpeg(jpeg)) throw new Error('Not a JPEG');
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const stripped = new Uint8Array(jpeg.length);
  let length = 0;
  const keep = (from: number, to: number) => {
    stripped.set(jpeg.subarray(from, to), length);
    length += to - from;
  };

  keep(0, 2);
  for (let at = 2; jpeg[at] === 0xff;) {
    const marker = view.getUint8(at + 1);
    if (marker === END_OF_IMAGE) {
      keep(at, at + 2);
      return stripped.slice(0, length);
    }
    if (marker === 0xff) {
      at += 1; // Padding before a marker.
      continue;
    }
    const bodyEnd = at + 2 + view.getUint16(at + 2);
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, bodyEnd) : bodyEnd;
    if (!isMetadata(marker, jpeg.subarray(at + 4, bodyEnd))) keep(at, end);
    at = end;
  }
  throw new Error('Incomplete JPEG');
}
