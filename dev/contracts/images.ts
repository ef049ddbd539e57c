import { assertEqual, assertRejects, AWKWARD_NAME, bytes, type Contract } from './contract';
import { describeJpeg, jpegWithOrientation, PNG } from './test-picture';

/** The test picture once EXIF orientations 1 to 8 are applied. */
const UPRIGHT = [
  ...['RG/BW', 'GR/WB', 'WB/GR', 'BW/RG'].map((quarters) => `64x32 ${quarters}`),
  ...['RB/GW', 'BR/WG', 'WG/BR', 'GW/RB'].map((quarters) => `32x64 ${quarters}`),
];

const turns =
  (picture: Uint8Array, longEdge: number, expected: string): Contract[string] =>
  async ({ files, images }, at) => {
    const source = at(`in/${AWKWARD_NAME}`);
    await files.write(source, picture);
    assertEqual(describeJpeg(await images.toJpeg(source, { longEdge, quality: 0.8 })), expected);
    assertEqual(await files.list(at('in')), [AWKWARD_NAME]);
    assertEqual(await files.read(source), picture);
  };

export const imagesContract: Contract = {
  'shrinks a wide picture': turns(jpegWithOrientation(1), 32, '32x16 RG/BW'),
  'shrinks a tall picture': turns(jpegWithOrientation(6), 32, '16x32 BR/WG'),
  'makes a JPEG of a smaller PNG, without enlarging it': turns(PNG, 2048, '64x32 RG/BW'),
  ...Object.fromEntries(
    UPRIGHT.map((expected, index) => [
      `turns orientation ${index + 1} upright`,
      turns(jpegWithOrientation(index + 1), 400, expected),
    ]),
  ),

  async 'rejects what is missing or no picture'({ files, images }, at) {
    const convert = () => images.toJpeg(at('photo.jpg'), { longEdge: 400, quality: 0.8 });
    await assertRejects(convert());
    for (const content of [bytes(0), bytes(1000), jpegWithOrientation(1).slice(0, 60)]) {
      await files.write(at('photo.jpg'), content);
      await assertRejects(convert());
    }
  },
};
