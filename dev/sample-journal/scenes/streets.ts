import { bloom, bokeh, clouds, ground, leaf, skyline, stars } from './parts';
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
  shaded,
  shape,
  wash,
  WHITE,
  WIDTH,
} from './svg';

const LAMPLIGHT = '#ffd489';

export const town = scene(
  [
    { sky: '#27305f', blush: '#b5688a', haze: '#ffbf8a', wall: '#3a2947' },
    { sky: '#16455c', blush: '#6f9a9c', haze: '#fbd79c', wall: '#22303f' },
    { sky: '#6a5a9c', blush: '#e88f86', haze: '#ffd9a0', wall: '#6b3537' },
  ],
  ({ sky, blush, haze, wall }, random) => {
    function house(x: number, y: number, scale: number, colour: string) {
      const window = (index: number) =>
        rect(
          -33 + (index % 3) * 27,
          16 + Math.floor(index / 3) * 32,
          12,
          18,
          random.chance(0.4) ? LAMPLIGHT : darker(colour, 0.25),
          2,
        );
      const roof = random.pick(['M-57 2L0 -28L57 2Z', 'M-57 2L-36 -20H36L57 2Z']);
      return at(
        { x, y, scale },
        rect(20, -32, 9, 30, colour),
        rect(-50, 0, 100, 400, colour),
        shape(roof, darker(mix(colour, '#b4451f', 0.25), 0.15)),
        repeat(9, window),
      );
    }
    const stone = mix(wall, blush, 0.42);
    return [
      wash(0, 640, sky, blush, haze),
      stars(random, 60, 240),
      clouds(random, 480, blush),
      faded(0.4, glow(830, 170, 140, '#fff3d6')),
      disc(830, 170, 34, '#fff3d6'),
      ground(skyline(random, 545, 26, 3), mix(blush, haze, 0.3), wall),
      at(
        { x: random.between(400, 560), y: 310 },
        shape('M-42 400V0H-50V-12H-40L0 -110L40 -12H50V0H42V400Z', stone),
        rect(-25, 20, 18, 50, LAMPLIGHT, 9),
        rect(7, 20, 18, 50, LAMPLIGHT, 9),
        disc(0, 122, 21, '#fff3d6'),
        line('M0 108V122L9 128', stone, 3),
      ),
      repeat(3, (row) => {
        const scale = 0.85 + row * 0.42;
        return repeat(Math.ceil(13 / scale) + 1, (index) =>
          house(
            index * 96 * scale,
            570 + row * 108 + random.between(-38, 38),
            scale,
            mix(wall, blush, 0.36 - row * 0.18 + random.between(0, 0.1)),
          ),
        );
      }),
    ];
  },
);

export const shutters = scene(
  [
    { wall: '#eab765', paint: '#3e7466', petal: '#d9382f' },
    { wall: '#e5a08c', paint: '#57799c', petal: '#fff6ea' },
    { wall: '#f3e9d8', paint: '#2f66a8', petal: '#dc4a8c' },
  ],
  ({ wall, paint, petal }, random) => {
    const shutter = (x: number) =>
      faded(0.2, rect(x + 14, 186, 140, 460, INK)) +
      rect(x, 170, 140, 460, paint, 4) +
      repeat(20, (slat) =>
        slat === 10 ? '' : rect(x + 18, 190 + slat * 21.5, 104, 8, darker(paint, 0.35), 2),
      );
    return [
      wash(0, HEIGHT, lighter(wall, 0.2), darker(wall, 0.08)),
      repeat(50, () =>
        faded(
          0.2,
          glow(
            random.below(WIDTH),
            random.below(HEIGHT),
            random.between(60, 220),
            random.pick([WHITE, darker(wall, 0.25)]),
            70,
          ),
        ),
      ),
      faded(
        0.2,
        repeat(46, () =>
          rect(random.below(30) * 40, random.below(30) * 32, 72, 24, mix(wall, '#8a3f22', 0.5), 4),
        ),
      ),
      rect(432, 140, 336, 510, '#faf1e0', 4),
      shaded('M460 170H740V630H460Z', '#6f94ad', '#222c3c'),
      faded(
        0.75,
        shape(
          'M460 170H585Q570 400 480 470L495 630H460ZM740 170H615Q630 400 720 470L705 630H740Z',
          '#fffaf0',
        ),
      ),
      line('M600 170V630M460 320H740M460 470H740', '#faf1e0', 12),
      shutter(290),
      shutter(770),
      faded(0.45, glow(630, 750, 280, INK, 60)),
      shaded('M410 650H790L770 745H430Z', '#c4683c', '#9c4829'),
      repeat(90, () =>
        leaf(
          {
            x: random.between(420, 780),
            y: random.between(600, 665),
            scale: random.between(0.35, 0.65),
            turn: random.between(-170, 170),
          },
          mix('#2c5a34', '#7aa64a', random.between(0, 1)),
          '#1f4026',
        ),
      ),
      repeat(46, () =>
        bloom(
          {
            x: random.between(405, 795),
            y: random.between(555, 660),
            scale: random.between(0.26, 0.44),
            turn: random.below(72),
          },
          5,
          petal,
          '#f2c14a',
        ),
      ),
    ];
  },
);

export const rain = scene(
  [
    { dusk: '#1c3347', lights: ['#ffc46b', '#ff8a5c', '#7fd0dc'] },
    { dusk: '#33264a', lights: ['#ffb3a0', '#ffd98a', '#9aa6f2'] },
  ],
  ({ dusk, lights }, random) => [
    wash(0, HEIGHT, lighter(dusk, 0.25), dusk, darker(dusk, 0.4)),
    repeat(12, () =>
      faded(
        0.45,
        glow(
          random.below(WIDTH),
          random.between(380, 760),
          random.between(120, 280),
          random.pick(lights),
        ),
      ),
    ),
    bokeh(random, 90, 280, lights),
    faded(
      0.14,
      repeat(22, () =>
        line(
          `M${random.below(WIDTH)} ${random.between(-100, 500)}q7 50 0 100t0 100t2 ${random.below(140)}`,
          WHITE,
          4,
        ),
      ),
    ),
    repeat(230, () =>
      at(
        { x: random.below(WIDTH), y: random.below(HEIGHT), scale: random.between(0.55, 1.2) ** 2 },
        faded(0.35, oval(0, 0, 7, 9, INK)),
        faded(0.55, shape('M-6 3Q0 14 6 3Q0 8 -6 3Z', WHITE), disc(-2, -4, 1.5, WHITE)),
      ),
    ),
  ],
);
