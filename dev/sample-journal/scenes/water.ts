import { birds, clouds, ground, pine, skyline } from './parts';
import {
  at,
  darker,
  disc,
  faded,
  glow,
  HEIGHT,
  INK,
  lighter,
  mirrored,
  mix,
  oval,
  rect,
  repeat,
  scene,
  shaded,
  shape,
  wash,
  WHITE,
  WIDTH,
  type Spot,
} from './svg';

export const sea = scene(
  [
    { sky: '#4b4a8f', blush: '#e9807a', gold: '#ffd08a', water: '#232c5c' },
    { sky: '#2f7f9c', blush: '#f2b58a', gold: '#ffe6a8', water: '#0f4257' },
    { sky: '#a2466a', blush: '#f2784b', gold: '#ffc562', water: '#3d2147' },
  ],
  ({ sky, blush, gold, water }, random) => {
    const sun = random.between(450, 580);
    return [
      wash(0, 520, sky, blush, gold),
      clouds(random, 300, blush),
      clouds(random, 440, gold),
      glow(sun, 470, 380, '#fff0c4', 280),
      disc(sun, 465, 74, '#fff8e0'),
      wash(520, HEIGHT, mix(blush, sky, 0.4), mix(sky, water, 0.55), water),
      faded(0.55, glow(sun, 620, 200, gold, 220)),
      repeat(260, () => {
        const near = random.between(0, 1) ** 1.6;
        return faded(
          0.25,
          oval(
            random.below(WIDTH),
            524 + near * 380,
            20 + near * 90,
            0.8 + near * 3,
            random.pick([blush, water]),
          ),
        );
      }),
      repeat(130, () => {
        const near = random.between(0, 1) ** 1.7;
        return faded(
          0.9 - near * 0.5,
          oval(
            sun + random.between(-1, 1) * (45 + near * 120),
            523 + near * 360,
            random.between(10, 46),
            1 + near * 2.4,
            lighter(gold, 0.4),
          ),
        );
      }),
      at(
        { x: 810, y: 600, scale: 1.3 },
        shape(
          'M-52 0H56L38 17H-40ZM2 -5V-140Q-18 -60 -46 -5ZM8 -5V-120Q44 -60 50 -5Z',
          darker(water, 0.3),
        ),
      ),
      birds(random, 680, 240, darker(sky, 0.4)),
    ];
  },
);

export const lake = scene(
  [
    { sky: '#5b9fd4', haze: '#e4f1f2', rock: '#58749c', water: '#14626e' },
    { sky: '#7d7fc0', haze: '#ffd3bd', rock: '#77608f', water: '#2b3563' },
    { sky: '#6aa7ad', haze: '#fbeac0', rock: '#66787d', water: '#1d4a47' },
  ],
  ({ sky, haze, rock, water }, random) => {
    const peak = (x: number, scale: number, colour: string) =>
      at(
        { x: x + random.between(-60, 60), y: 540, scale },
        shaded(
          'M-130 0L-72 -48L-58 -44L-24 -82L-14 -84L0 -100L22 -76L34 -72L62 -40L76 -38L130 0Z',
          colour,
          mix(colour, haze, 0.55),
        ),
        shape(
          'M-40 -64L-24 -82L-14 -84L0 -100L22 -76L34 -72L46 -58L28 -63L20 -52L8 -66L-6 -55L-14 -68L-28 -59L-27 -68Z',
          lighter(haze, 0.7),
        ),
        faded(
          0.28,
          shape(
            'M0 -100L22 -76L34 -72L62 -40L76 -38L130 0H26L6 -28L14 -46L-3 -70Z',
            darker(rock, 0.3),
          ),
        ),
      );
    const shore = [
      peak(130, 2.5, mix(rock, haze, 0.4)),
      peak(1060, 2.6, mix(rock, haze, 0.4)),
      peak(820, 3, mix(rock, haze, 0.2)),
      peak(480, 3.9, rock),
      repeat(130, () => {
        const x = random.below(WIDTH);
        return pine(
          { x, y: 544, scale: (0.3 + ((x - 620) / 520) ** 2) * random.between(0.8, 1.4) },
          darker(water, random.between(0.2, 0.5)),
        );
      }),
    ].join('');
    return [
      wash(0, 540, sky, haze),
      clouds(random, 320, WHITE),
      shore,
      wash(540, HEIGHT, haze, sky),
      mirrored(540, shore),
      faded(0.55, wash(540, HEIGHT, lighter(water, 0.25), water)),
      repeat(70, () =>
        faded(
          0.25,
          oval(
            random.below(WIDTH),
            random.between(546, HEIGHT),
            random.between(30, 120),
            1.4,
            haze,
          ),
        ),
      ),
      at(
        { x: 700, y: 720 },
        oval(4, -14, 9, 18, '#f6e7c8'),
        disc(4, -39, 7, '#3a2a24'),
        shape('M-80 -10Q0 4 80 -10Q66 16 40 16H-40Q-66 16 -80 -10Z', '#d2492a'),
      ),
    ];
  },
);

const parasol = (spot: Spot, colour: string) =>
  at(
    spot,
    at(
      { x: 70, y: 10, turn: 14 },
      rect(0, 0, 64, 130, WHITE, 4),
      repeat(4, (stripe) => rect(0, 12 + stripe * 30, 64, 14, lighter(colour, 0.3))),
    ),
    faded(0.16, disc(-26, 24, 84, INK)),
    repeat(10, (panel) =>
      at(
        { x: 0, y: 0, turn: panel * 36 },
        shape('M0 0L-28 -86Q0 -82 28 -86Z', panel % 2 ? '#fffaf0' : colour),
      ),
    ),
    disc(0, 0, 6, darker(colour, 0.3)),
  );

export const beach = scene(
  [
    { sand: '#f3dcb2', shallows: '#7fdccb', deep: '#0b7d9c', shade: '#e4573d' },
    { sand: '#f0cfb0', shallows: '#8ad3dc', deep: '#1c5d9e', shade: '#eda82a' },
  ],
  ({ sand, shallows, deep, shade }, random) => {
    const edge = skyline(random, 590, 24, 4);
    const tide = (out: number) => {
      const ripple = skyline(random, out, 9, 3);
      return (x: number) => edge(x) + ripple(x * 4) - x * 0.17;
    };
    return [
      wash(0, HEIGHT, lighter(sand, 0.3), sand, sand),
      faded(
        0.25,
        repeat(500, () => disc(random.below(WIDTH), random.below(620), 1.6, darker(sand, 0.4))),
      ),
      ground(tide(-44), darker(sand, 0.08), sand),
      ground(tide(-8), WHITE, WHITE),
      ground(tide(16), lighter(shallows, 0.4), shallows, deep),
      repeat(
        3,
        (wave) =>
          faded(0.6 - wave * 0.18, ground(tide(90 + wave * 95), WHITE, shallows)) +
          ground(tide(106 + wave * 95), mix(shallows, deep, 0.1 + wave * 0.28), deep),
      ),
      parasol({ x: 380, y: 270, scale: 1.25, turn: random.between(-20, 10) }, shade),
      parasol({ x: 790, y: 180, turn: random.between(-20, 10) }, deep),
    ];
  },
);
