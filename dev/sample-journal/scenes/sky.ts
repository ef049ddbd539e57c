import { clouds, ground, pine, skyline, stars } from './parts';
import {
  at,
  darker,
  faded,
  glow,
  lighter,
  line,
  mix,
  rect,
  repeat,
  scene,
  shape,
  wash,
  WHITE,
  type Spot,
} from './svg';

export const night = scene(
  [
    { sky: '#0d1436', haze: '#7a5a9c', tent: '#f6a23c' },
    { sky: '#06202e', haze: '#2f8c8a', tent: '#f47a4a' },
  ],
  ({ sky, haze, tent }, random) => [
    wash(0, 720, sky, mix(sky, haze, 0.35), haze),
    faded(
      0.4,
      at(
        { x: 620, y: 280, turn: -38 },
        glow(0, 0, 800, lighter(haze, 0.4), 170),
        glow(0, 0, 560, '#ffe9d6', 60),
      ),
    ),
    stars(random, 420, 680),
    ground(skyline(random, 610, 50, 5), mix(sky, haze, 0.3), sky),
    repeat(26, () =>
      pine(
        {
          x: 600 + random.pick([-1, 1]) * random.between(220, 620),
          y: 790,
          scale: random.between(1.6, 3.6),
        },
        '#070c18',
      ),
    ),
    ground(skyline(random, 765, 8), '#0a1120', '#070c18'),
    faded(0.55, glow(600, 800, 340, tent, 70), glow(600, 740, 200, tent)),
    shape('M560 660L690 672L770 792L650 804Z', darker(tent, 0.18)),
    shape('M460 800L560 660L650 804Z', tent),
    shape('M522 801L560 690L594 803Z', '#fff0c0'),
  ],
);

function balloon(spot: Spot, colour: string) {
  const envelope = (w: number, fill: string) =>
    shape(
      `M0 -100C${w * 1.25} -100 ${w * 1.25} 15 ${w * 0.2} 100H${-w * 0.2}C${-w * 1.25} 15 ${-w * 1.25} -100 0 -100Z`,
      fill,
    );
  return at(
    spot,
    line('M-18 100L-11 128M18 100L11 128', '#5b4030', 1.6),
    rect(-14, 126, 28, 21, '#7a5236', 4),
    repeat(4, (gore) => envelope([100, 82, 54, 19][gore]!, gore % 2 ? '#fff3dc' : colour)),
    faded(0.16, shape('M0 -100C125 -100 125 15 20 100H4C80 15 85 -85 0 -100Z', '#40203a')),
  );
}

export const balloons = scene(
  [
    { sky: '#6fa9d2', haze: '#ffe0b8', nearest: '#d9482f' },
    { sky: '#b58fc4', haze: '#ffd2a8', nearest: '#1f7f8c' },
  ],
  ({ sky, haze, nearest }, random) => [
    wash(0, 780, sky, haze),
    clouds(random, 600, WHITE),
    glow(820, 700, 380, '#fff4d6'),
    repeat(3, (layer) =>
      ground(
        skyline(random, 720 + layer * 62, 26, 4),
        mix(haze, darker(sky, 0.55), 0.3 + layer * 0.3),
        darker(sky, 0.4),
      ),
    ),
    balloon({ x: 250, y: 560, scale: 0.42 }, '#7a5aa8'),
    balloon({ x: 960, y: 220, scale: 0.55 }, '#4c8f5c'),
    balloon({ x: 830, y: 480, scale: 0.9 }, '#eaa22e'),
    balloon({ x: 510, y: 320, scale: 2 }, nearest),
  ],
);
