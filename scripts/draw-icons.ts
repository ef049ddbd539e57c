/** Draws everything in `assets/`: a print of a sunrise, on the prints of the days before. */
import { join } from 'node:path';
import sharp from 'sharp';

const PAPER = '#FAF6F0';
const INK = '#2A211B';
const ACCENT = '#B4451F';
const PEACH = '#F0916A';
const SUN = '#F4BE45';

// The mark is drawn around the origin of a canvas 1024 wide.
const card = (style: string) =>
  `<rect x="-250" y="-295" width="500" height="590" rx="44" ${style}/>`;
const PHOTO = '<rect x="-210" y="-255" width="420" height="410" rx="18"/>';
const FAR_HILL = 'M-230 70C-140 78-70 52 10 22S160-14 230 14V170H-230Z';
const NEAR_HILL = 'M-230 22C-150-8-80 22-10 66S140 122 230 98V170H-230Z';
const SMILE = 'd="M-62 204Q0 262 62 204" fill="none" stroke-linecap="round"';
const BEHIND = 'transform="translate(-38 -4) rotate(-11)"';
const IN_FRONT = 'transform="translate(26 6) rotate(5)"';

const DEFINITIONS = `
  <linearGradient id="ground" x2="0" y2="1">
    <stop stop-color="#CB5A2C"/><stop offset="1" stop-color="#A33A17"/>
  </linearGradient>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${PEACH}"/><stop offset=".7" stop-color="${SUN}"/>
  </linearGradient>
  <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%" color-interpolation-filters="sRGB">
    <feDropShadow dy="14" stdDeviation="18" flood-color="#3A1406" flood-opacity=".3"/>
  </filter>
  <clipPath id="photo">${PHOTO}</clipPath>`;

const ground = (radius = 0) =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="url(#ground)"/>`;

const mark = (scale: number, front = PAPER, behind = '#F3CDB4') => `
  <g transform="scale(${scale})">
    <g ${BEHIND}>${card(`fill="${behind}" filter="url(#shadow)"`)}</g>
    <g ${IN_FRONT}>
      ${card(`fill="${front}" filter="url(#shadow)"`)}
      <g clip-path="url(#photo)">
        <g fill="url(#sky)">${PHOTO}</g>
        <circle cy="-34" r="138" fill="${PAPER}" opacity=".22"/>
        <circle cy="-34" r="96" fill="#FFF6DF"/>
        <path d="${FAR_HILL}" fill="${ACCENT}"/>
        <path d="${NEAR_HILL}" fill="#5A2A18"/>
      </g>
      <path ${SMILE} stroke="${INK}" stroke-width="20"/>
    </g>
  </g>`;

/** Android tints this, so only its outline counts. */
const silhouette = (scale: number) => `
  <mask id="shape">
    <g transform="scale(${scale})">
      <g ${BEHIND}>${card('fill="white"')}</g>
      <g ${IN_FRONT}>
        ${card('stroke="black" stroke-width="48"')}${card('fill="white"')}${PHOTO}
        <circle cx="40" cy="-84" r="88" fill="white"/>
        <path d="${NEAR_HILL}" fill="white"/>
        <path ${SMILE} stroke="black" stroke-width="30" transform="translate(0 -26)"/>
      </g>
    </g>
  </mask>
  <rect x="-512" y="-512" width="1024" height="1024" fill="white" mask="url(#shape)"/>`;

function draw(name: string, size: number, content: string, { opaque = false } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <defs>${DEFINITIONS}</defs>${content}</svg>`;
  const image = sharp(Buffer.from(svg)).resize(size);
  return (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(join(__dirname, '../assets', `${name}.png`));
}

// Android may crop an adaptive icon to a circle 61% of its width.
const ADAPTIVE = 0.68;

void Promise.all([
  // The App Store refuses an icon with an alpha channel.
  draw('icon', 1024, ground() + mark(1.12), { opaque: true }),
  draw('icon-dark', 1024, mark(1.12, '#F4EDE4', ACCENT)),
  draw('adaptive-background', 432, ground(), { opaque: true }),
  draw('adaptive-foreground', 1024, mark(ADAPTIVE)),
  draw('adaptive-monochrome', 1024, silhouette(ADAPTIVE)),
  draw('notification-icon', 96, silhouette(1.38)),
  draw('splash', 1024, mark(1.15, '#FFFFFF', ACCENT)),
  draw('splash-dark', 1024, mark(1.15, '#F4EDE4', ACCENT)),
  draw('favicon', 96, ground(230) + mark(1.25)),
]);
