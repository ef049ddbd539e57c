import { createRandom } from './random';
import { fields, forest, hills, snow } from './scenes/country';
import { blossom, flowers, leaves } from './scenes/plants';
import { balloons, night } from './scenes/sky';
import { rain, shutters, town } from './scenes/streets';
import { toSvg } from './scenes/svg';
import { coffee, fruit } from './scenes/table';
import { beach, lake, sea } from './scenes/water';

const SCENES = {
  hills,
  coffee,
  sea,
  shutters,
  flowers,
  town,
  forest,
  fruit,
  lake,
  blossom,
  night,
  fields,
  beach,
  leaves,
  balloons,
  snow,
  rain,
};

export type SceneName = keyof typeof SCENES;

/** Every scene in each of its palettes. An entry names its picture by an index into this list. */
export const PICTURES = Object.entries(SCENES)
  .flatMap(([name, drawings]) => drawings.map((draw) => ({ scene: name as SceneName, draw })))
  .map(({ scene, draw }, index) => ({ scene, svg: () => toSvg(draw(createRandom(index + 1))) }));
