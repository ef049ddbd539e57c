// Each shape is a piece of SVG text. There are no filters, so that any renderer draws it quickly.
import type { Random } from '../random';

export const WIDTH = 1200;
export const HEIGHT = 900;

export type Drawing = (random: Random) => string[];

/** One drawing for each palette. */
export const scene = <Palette>(
  palettes: Palette[],
  draw: (palette: Palette, random: Random) => string[],
): Drawing[] => palettes.map((palette) => (random) => draw(palette, random));

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export function mix(from: string, to: string, share: number) {
  const channel = (colour: string, index: number) =>
    parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16);
  return `#${repeat(3, (index) =>
    Math.round(channel(from, index) * (1 - share) + channel(to, index) * share)
      .toString(16)
      .padStart(2, '0'),
  )}`;
}

export const WHITE = '#ffffff';
export const INK = '#1c1420';
export const lighter = (colour: string, share: number) => mix(colour, WHITE, share);
export const darker = (colour: string, share: number) => mix(colour, INK, share);

export const rect = (x: number, y: number, w: number, h: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  oval(x, y, radius, radius, fill);

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const faded = (opacity: number, ...shapes: string[]) =>
  `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${shapes.join('')}</g>`;

export interface Spot {
  x: number;
  y: number;
  scale?: number;
  /** Degrees, clockwise. */
  turn?: number;
}

/** Places shapes that were drawn around the origin. */
export const at = ({ x, y, scale = 1, turn = 0 }: Spot, ...shapes: string[]) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shapes.join('')}</g>`;

export const mirrored = (y: number, shapes: string) =>
  `<g transform="translate(0 ${2 * y}) scale(1 -1)">${shapes}</g>`;

/** A path whose colours run from its top to its bottom. */
export function shaded(path: string, ...colours: string[]) {
  const id = `down${colours.join('').replaceAll('#', '')}`;
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>${shape(path, `url(#${id})`)}`;
}

/** A shaded band across the whole picture. */
export const wash = (top: number, bottom: number, ...colours: string[]) =>
  shaded(`M0 ${top}H${WIDTH}V${bottom}H0Z`, ...colours);

/** A soft light, or in a dark colour a soft shadow. */
export function glow(x: number, y: number, rx: number, colour: string, ry = rx) {
  const id = `glow${colour.slice(1)}`;
  const stops = [0.9, 0.62, 0.3, 0.09, 0].map(
    (opacity, index) =>
      `<stop offset="${index / 4}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
  );
  return `<defs><radialGradient id="${id}">${stops.join('')}</radialGradient></defs>${oval(x, y, rx, ry, `url(#${id})`)}`;
}

export const toSvg = (shapes: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">${shapes.join('')}</svg>`;
