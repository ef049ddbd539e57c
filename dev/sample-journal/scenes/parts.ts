import { sumBy } from 'es-toolkit/math';
import type { Random } from '../random';
import {
  at,
  disc,
  faded,
  glow,
  HEIGHT,
  line,
  mix,
  oval,
  repeat,
  shaded,
  shape,
  WHITE,
  WIDTH,
  type Spot,
} from './svg';

type Skyline = (x: number) => number;

/** A rolling line around `y`. More octaves make it rougher. */
export function skyline(random: Random, y: number, swing: number, octaves = 2): Skyline {
  const waves = Array.from({ length: octaves }, (_, octave) => ({
    height: swing / 2.3 ** octave,
    pace: (random.between(0.8, 1.2) * 2.1 ** octave) / 210,
    phase: random.between(0, 7),
  }));
  return (x) => y + sumBy(waves, ({ height, pace, phase }) => height * Math.sin(x * pace + phase));
}

/** Everything below a line. */
export const ground = (top: Skyline, ...colours: string[]) =>
  shaded(
    `M0 ${HEIGHT}${repeat(WIDTH / 6 + 1, (step) => `L${step * 6} ${top(step * 6).toFixed(1)}`)}V${HEIGHT}Z`,
    ...colours,
  );

/** 100 tall, standing on its spot. */
export const pine = (spot: Spot, colour: string) =>
  at(
    spot,
    line('M0 2V-30', colour, 3),
    repeat(8, (tier) => {
      const reach = 5 + tier * 2.6;
      return shape(
        `M0 ${tier * 10 - 100}q${reach / 3} 14 ${reach} 20q${-reach} -3 ${-2 * reach} 0q${reach / 1.5} -6 ${reach} -20`,
        colour,
      );
    }),
  );

export const cypress = (spot: Spot, colour: string) =>
  at(spot, shape('M-4 6C-17 -20 -8 -70 0 -100C8 -70 17 -20 4 6Z', colour));

/** 100 long, growing upwards from its spot. */
export const leaf = (spot: Spot, colour: string, vein: string) =>
  at(
    spot,
    shape('M0 0C-42 -22 -30 -72 0 -100C30 -72 42 -22 0 0Z', colour),
    faded(0.22, shape('M0 0V-100C30 -72 42 -22 0 0Z', vein)),
    faded(
      0.6,
      line(
        `M0 14V-88${repeat(4, (rib) => `M${rib * 3 - 19} ${-30 - rib * 14}L0 ${-14 - rib * 16}L${19 - rib * 3} ${-30 - rib * 14}`)}`,
        vein,
        1.3,
      ),
    ),
  );

/** About 100 across. */
export const bloom = (spot: Spot, petals: number, colour: string, heart: string) =>
  at(
    spot,
    repeat(petals, (index) =>
      at(
        { x: 0, y: 0, turn: (index * 360) / petals },
        oval(0, -27, 105 / petals, 25, mix(colour, heart, (index % 3) * 0.07)),
      ),
    ),
    disc(0, 0, 11, heart),
    repeat(9, (index) => disc(Math.cos(index * 0.7) * 14, Math.sin(index * 0.7) * 14, 1.8, heart)),
  );

export const clouds = (random: Random, lowest: number, colour: string) =>
  repeat(14, () =>
    faded(
      random.between(0.3, 0.7),
      glow(
        random.below(WIDTH),
        random.between(30, lowest),
        random.between(160, 380),
        colour,
        random.between(12, 34),
      ),
    ),
  );

export const stars = (random: Random, count: number, lowest: number) =>
  repeat(count, () =>
    faded(
      random.between(0.25, 1),
      disc(random.below(WIDTH), random.below(lowest), random.between(0.9, 1.6) ** 2, WHITE),
    ),
  );

export const birds = (random: Random, x: number, y: number, colour: string) =>
  repeat(5, (index) =>
    at(
      {
        x: x + index * 42,
        y: y + random.between(-40, 40),
        scale: random.between(0.6, 1.1),
        turn: random.between(-15, 15),
      },
      line('M-16 -3Q-7 -10 0 0Q7 -10 16 -3', colour, 2.6),
    ),
  );

/** Lights out of focus. */
export const bokeh = (random: Random, count: number, top: number, colours: string[]) =>
  repeat(count, () =>
    faded(
      random.between(0.1, 0.4),
      disc(
        random.below(WIDTH),
        random.between(top, HEIGHT),
        random.between(18, 70),
        random.pick(colours),
      ),
    ),
  );
