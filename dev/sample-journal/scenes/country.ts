import { birds, clouds, cypress, ground, pine, skyline } from './parts';
import {
  at,
  darker,
  disc,
  faded,
  glow,
  HEIGHT,
  lighter,
  mix,
  oval,
  rect,
  repeat,
  scene,
  shape,
  wash,
  WHITE,
  WIDTH,
  type Spot,
} from './svg';

const cottage = (spot: Spot, wall: string, roof: string, window: string) =>
  at(
    spot,
    rect(22, -78, 11, 30, darker(wall, 0.3)),
    rect(-10, -36, 72, 46, darker(wall, 0.18)),
    shape('M-62 10V-36L-34 -62L-6 -36V10Z', wall),
    shape('M-70 -32L-36 -68H42L70 -32H-6L-35 -59L-63 -30Z', roof),
    repeat(3, (index) => rect([-42, 8, 36][index]!, -24, 14, 17, window, 1)),
  );

export const hills = scene(
  [
    { sky: '#8fb8cf', haze: '#fbe6bd', land: '#7f9a3e', deep: '#27452c' },
    { sky: '#e59a86', haze: '#ffe2b0', land: '#c77b45', deep: '#4a2c35' },
    { sky: '#9c9bd0', haze: '#fbd9cf', land: '#5f8f86', deep: '#1f3d47' },
  ],
  ({ sky, haze, land, deep }, random) => {
    const sun = random.between(380, 820);
    return [
      wash(0, 520, sky, haze, haze),
      clouds(random, 260, WHITE),
      glow(sun, 270, 360, '#fff6dc'),
      disc(sun, 270, 54, '#fffbee'),
      birds(random, 1050 - sun, 190, mix(deep, sky, 0.4)),
      repeat(6, (layer) => {
        const top = skyline(random, 390 + layer * 86, 26 + layer * 5);
        const colour =
          layer < 4
            ? mix(mix(haze, sky, 0.4), land, 0.2 + layer * 0.26)
            : mix(land, deep, (layer - 3) * 0.36);
        const tree = (x: number, scale: number) =>
          cypress(
            { x, y: top(x), scale: scale * random.between(0.85, 1.15) },
            darker(mix(colour, deep, 0.8), 0.1),
          );
        return [
          layer === 3
            ? cottage({ x: 720, y: top(720) + 6 }, '#fbecd2', '#b4552f', deep) +
              tree(630, 1.2) +
              tree(810, 1.1) +
              tree(838, 0.8)
            : '',
          layer === 4 ? repeat(6, (index) => tree(200 + index * 56, 2.1 - index * 0.2)) : '',
          ground(top, colour, mix(colour, layer < 3 ? haze : deep, 0.5), colour),
        ].join('');
      }),
    ];
  },
);

export const forest = scene(
  [
    { fog: '#e6eee6', deep: '#12332f' },
    { fog: '#fbe3bf', deep: '#33341f' },
    { fog: '#dbe2f1', deep: '#1b2a47' },
  ],
  ({ fog, deep }, random) => [
    wash(0, HEIGHT, mix(fog, deep, 0.16), fog, fog),
    glow(random.between(400, 800), 170, 300, WHITE),
    birds(random, 520, 150, mix(fog, deep, 0.55)),
    repeat(5, (layer) => {
      const top = skyline(random, 380 + layer * 140, 46);
      const colour = mix(fog, deep, 0.14 + (layer / 4) ** 1.4 * 0.86);
      const count = 52 - layer * 10;
      return [
        repeat(count, (index) => {
          const x = ((index + random.between(0, 1)) * WIDTH) / count;
          return pine(
            { x, y: top(x) + 14, scale: (0.8 + layer * 0.6) * random.between(0.7, 1.2) },
            colour,
          );
        }),
        ground(top, colour, colour),
        layer < 4
          ? repeat(6, (index) =>
              faded(0.75, glow(index * 240, top(index * 240) + 50, 380, fog, 110)),
            )
          : '',
      ].join('');
    }),
  ],
);

export const fields = scene(
  [
    { sky: '#8d9fd8', haze: '#ffdcc0', crop: '#8662c4', soil: '#3b2f4f' },
    { sky: '#62a8d6', haze: '#f4f1d4', crop: '#f0bd2c', soil: '#4b5c25' },
  ],
  ({ sky, haze, crop, soil }, random) => [
    wash(0, 440, sky, haze),
    clouds(random, 300, WHITE),
    glow(520, 400, 380, '#fff3d0', 240),
    ground(skyline(random, 385, 20, 3), mix(sky, haze, 0.4), haze),
    repeat(4, (index) =>
      cypress({ x: 800 + index * 30, y: 430, scale: 1.25 - index * 0.14 }, '#35492f'),
    ),
    cottage({ x: 715, y: 426, scale: 0.9 }, '#fbecd2', '#b4552f', soil),
    wash(430, HEIGHT, mix(crop, haze, 0.45), soil, soil),
    repeat(34, (step) => {
      const near = ((step + 5) / 37) ** 2.4;
      const colour = mix(crop, haze, Math.max(0, 0.4 - near));
      return repeat(61, (row) => {
        const x = 560 + (row - 30) * (14 + near * 330);
        if (x < -150 || x > WIDTH + 150) return '';
        const y = 432 + near * 520;
        return (
          oval(x, y, 5 + near * 125, 2 + near * 70, darker(colour, near * 0.3)) +
          repeat(Math.round(near * 80), () =>
            oval(
              x + random.between(-110, 110) * near,
              y + random.between(-80, 10) * near,
              1 + near * 4,
              1 + near * 11,
              lighter(colour, random.between(0, 0.4)),
            ),
          )
        );
      });
    }),
  ],
);

export const snow = scene(
  [
    { sky: '#8fa9d4', haze: '#fbe3dc' },
    { sky: '#3d4f8a', haze: '#c9b6d8' },
  ],
  ({ sky, haze }, random) => [
    wash(0, 560, sky, haze),
    repeat(4, (layer) => {
      const top = skyline(random, 470 + layer * 105, 22);
      const tree = () => {
        const x =
          layer < 2 ? random.below(WIDTH) : 600 + random.pick([-1, 1]) * random.between(260, 600);
        return pine(
          { x, y: top(x) + 8, scale: (0.8 + layer * 0.8) * random.between(0.7, 1.2) },
          mix(mix(sky, haze, 0.5), '#1d3a47', 0.2 + layer * 0.26),
        );
      };
      return [
        repeat(30 - layer * 9, tree),
        layer === 2
          ? cottage({ x: 600, y: top(600) - 4, scale: 2.3 }, '#b5432f', WHITE, '#ffd98a')
          : '',
        ground(top, lighter(haze, 0.75), lighter(sky, 0.5)),
      ].join('');
    }),
    repeat(240, () =>
      faded(
        random.between(0.4, 0.9),
        disc(random.below(WIDTH), random.below(HEIGHT), random.between(1.5, 5), WHITE),
      ),
    ),
  ],
);
