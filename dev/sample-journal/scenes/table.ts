import { leaf } from './parts';
import {
  at,
  darker,
  disc,
  faded,
  glow,
  HEIGHT,
  INK,
  lighter,
  line,
  mix,
  oval,
  rect,
  repeat,
  scene,
  shape,
  WIDTH,
} from './svg';

const HEART = 'M0 62C-110 0 -62 -84 0 -40C62 -84 110 0 0 62Z';

export const coffee = scene(
  [
    { wood: '#b9814f', china: '#f8f2e8', book: '#35605a' },
    { wood: '#e2cdb0', china: '#4f8c94', book: '#c2573a' },
    { wood: '#5d4032', china: '#e9b44c', book: '#8c9c84' },
  ],
  ({ wood, china, book }, random) => [
    repeat(
      5,
      (plank) =>
        rect(0, plank * 190 - 30, WIDTH, 190, darker(wood, random.between(0, 0.12))) +
        rect(0, plank * 190 - 30, WIDTH, 3, darker(wood, 0.4)),
    ),
    faded(
      0.12,
      repeat(110, () =>
        line(
          `M${random.between(-300, WIDTH)} ${random.below(HEIGHT)}q200 ${random.between(-10, 10)} 480 0`,
          darker(wood, 0.6),
          1.6,
        ),
      ),
    ),
    faded(0.35, glow(250, 60, 800, '#fff3d6')),
    at(
      { x: -70, y: 300, turn: -16 },
      faded(0.22, rect(14, 18, 340, 500, INK, 14)),
      rect(6, 6, 336, 496, '#f6eddc', 12),
      rect(0, 0, 332, 496, book, 12),
      rect(280, 0, 14, 496, darker(book, 0.4)),
    ),
    at(
      { x: 650, y: 450 },
      glow(34, 42, 400, INK),
      disc(0, 0, 272, lighter(china, 0.2)),
      disc(0, 0, 254, darker(china, 0.06)),
      faded(0.8, glow(30, 36, 260, INK)),
      at(
        { x: 0, y: 0, turn: random.between(-40, 30) },
        rect(160, -26, 116, 52, lighter(china, 0.25), 24),
      ),
      disc(0, 0, 186, lighter(china, 0.35)),
      disc(0, 0, 168, '#6e3c1c'),
      disc(3, 4, 158, '#a8672f'),
      glow(4, 6, 190, '#dca566'),
      repeat(5, (ring) =>
        at(
          { x: 2, y: 6 - ring * 5, scale: 1.55 - ring * 0.27, turn: -12 },
          shape(HEART, ring % 2 ? '#d9a56b' : '#fff4e0'),
        ),
      ),
    ),
    repeat(9, () =>
      at(
        { x: random.between(930, 1120), y: random.between(620, 850), turn: random.below(180) },
        oval(0, 0, 16, 22, '#3f2316'),
        line('M0 -19Q-6 0 2 19', '#8a5a38', 2.5),
      ),
    ),
    repeat(7, (index) =>
      leaf(
        { x: 1170, y: 10, scale: random.between(2.2, 3), turn: 160 + index * 22 },
        mix('#2f5e3a', '#6f9c4c', random.between(0, 1)),
        '#1c3a24',
      ),
    ),
  ],
);

export const fruit = scene(
  [
    { cloth: '#4a7ab5', peel: '#f6cf35', long: 1.22 },
    { cloth: '#6f9478', peel: '#f28c22', long: 1 },
  ],
  ({ cloth, peel, long }, random) => {
    const one = (x: number, y: number) =>
      glow(x + 14, y + 18, 135, INK) +
      at(
        { x, y, turn: random.below(360) },
        oval(0, 0, 80 * long ** 1.7, 24, darker(peel, 0.06)),
        oval(0, 0, 82 * long, 80, darker(peel, 0.06)),
        disc(62 * long ** 2.6, 0, 5, '#6b7a2c'),
      ) +
      faded(0.8, glow(x - 18, y - 20, 62, lighter(peel, 0.6)));
    return [
      rect(0, 0, WIDTH, HEIGHT, '#faf4e8'),
      at(
        { x: -100, y: -300, turn: 12 },
        faded(
          0.38,
          repeat(
            14,
            (index) =>
              rect(index * 120, -200, 60, 1800, cloth) +
              rect(0, index * 120 - 200, 1800, 60, cloth),
          ),
        ),
      ),
      glow(636, 496, 480, INK),
      disc(600, 450, 340, '#fffaf0'),
      disc(600, 450, 322, darker(cloth, 0.2)),
      disc(600, 450, 314, '#efe5d2'),
      repeat(6, (index) =>
        one(600 + Math.cos(index * 1.05) * 185, 450 + Math.sin(index * 1.05) * 185),
      ),
      repeat(4, (index) =>
        leaf(
          { x: 600, y: 450, scale: 1.9, turn: index * 95 + random.below(50) },
          '#4a8040',
          '#23482a',
        ),
      ),
      one(600, 445),
    ];
  },
);
