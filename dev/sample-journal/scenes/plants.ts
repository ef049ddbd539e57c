import { bloom, bokeh, clouds, ground, leaf, skyline } from './parts';
import {
  darker,
  glow,
  HEIGHT,
  INK,
  lighter,
  line,
  mix,
  rect,
  repeat,
  scene,
  wash,
  WHITE,
  WIDTH,
} from './svg';

export const flowers = scene(
  [
    { sky: '#9cc8e0', petal: '#e5432d', heart: '#3a2026', petals: 5 },
    { sky: '#6fb0dc', petal: '#fffdf6', heart: '#efb024', petals: 14 },
    { sky: '#f0c4b0', petal: '#e877a6', heart: '#f4c542', petals: 8 },
  ],
  ({ sky, petal, heart, petals }, random) => [
    wash(0, 420, sky, '#fdf3d8'),
    clouds(random, 220, WHITE),
    ground(skyline(random, 330, 20), '#c3cf86', '#5f8c42', '#24482c'),
    repeat(5, (row) => {
      const count = [90, 44, 20, 10, 5][row]!;
      const blade = () =>
        line(
          `M${random.below(WIDTH)} ${440 + row * 135}q0 -50 ${random.between(-40, 40)} ${-random.between(50, 90 + row * 45)}`,
          mix('#b4c670', '#2f5e34', row * 0.15 + random.between(0, 0.4)),
          1.5 + row,
        );
      return (
        repeat(130, blade) +
        repeat(count, (index) => {
          const x = ((index + random.between(0.1, 0.9)) * WIDTH) / count;
          const y = 360 + row * 78 + random.between(-1, 1) * (25 + row * 42);
          const scale = (0.15 + row ** 1.6 * 0.17) * random.between(0.8, 1.15);
          return (
            line(`M${x} ${y}q${scale * 22} ${scale * 120} 0 ${scale * 300}`, '#4a7638', scale * 5) +
            bloom({ x, y, scale, turn: random.below(90) }, petals, petal, heart)
          );
        })
      );
    }),
  ],
);

export const blossom = scene(
  [
    { sky: '#6fb0dc', petal: '#ffe1e8' },
    { sky: '#7fb5a8', petal: '#fff8f0' },
  ],
  ({ sky, petal }, random) => {
    const blooms: string[] = [];
    function branch(x: number, y: number, angle: number, depth: number): string {
      if (depth === 0) return '';
      const length = 70 + depth * 48;
      const [dx, dy] = [Math.cos(angle) * length, Math.sin(angle) * length];
      blooms.push(
        repeat(depth > 4 ? 1 : 3, () => {
          const along = random.between(0.2, 1);
          const spot = {
            x: x + dx * along + random.between(-30, 30),
            y: y + dy * along + random.between(-30, 30),
            scale: random.between(0.45, 1),
            turn: random.below(72),
          };
          return bloom(spot, 5, mix(petal, '#f29ab4', random.between(0, 0.4)), '#d9587f');
        }),
      );
      return (
        line(`M${x} ${y}q${dx / 2} ${dy / 2 + 22} ${dx} ${dy}`, '#54382f', depth ** 1.5 * 2.6) +
        repeat(2, (side) =>
          branch(x + dx, y + dy, angle + (side ? 1 : -1) * random.between(0.15, 0.55), depth - 1),
        )
      );
    }
    return [
      wash(0, HEIGHT, sky, lighter(sky, 0.65)),
      bokeh(random, 60, 0, [WHITE, petal]),
      branch(-40, 760, -0.45, 5),
      ...blooms,
    ];
  },
);

export const leaves = scene(
  [
    { earth: '#3a241c', colours: ['#d9622b', '#eda12f', '#b23a26', '#f2c14a'] },
    { earth: '#2c2c1c', colours: ['#e9b62f', '#c98a26', '#8f9a3a', '#f4d468'] },
  ],
  ({ earth, colours }, random) => [
    rect(0, 0, WIDTH, HEIGHT, earth),
    repeat(230, (index) => {
      const colour = mix(earth, random.pick(colours), 0.2 + (index / 230) ** 2 * 0.75);
      return leaf(
        {
          x: random.between(-60, WIDTH + 60),
          y: random.between(-60, HEIGHT + 60),
          scale: random.between(1.5, 2.5),
          turn: random.below(360),
        },
        colour,
        darker(colour, 0.5),
      );
    }),
    glow(620, 470, 330, INK),
    leaf({ x: 490, y: 640, scale: 4.8, turn: 28 }, '#f8c845', '#b4551f'),
  ],
);
