import { expect, test } from 'vitest';

import { createNodeDevice } from '../../test/support/node-device';
import { checks, runChecks } from './checks';

for (const { name, run } of checks) test(`Node's ${name}`, () => run(createNodeDevice()));

test('a run names what a faulty device gets wrong, and leaves its journal alone', async () => {
  const device = createNodeDevice();
  await device.files.write('data/journal/journal.db', 'ten years');
  device.files.freeBytes = async () => -1;

  const failed = (await runChecks(device)).filter(({ failure }) => failure);

  expect(failed.map(({ name }) => name)).toEqual(['files: reports free space, or that it cannot']);
  expect(await device.files.readText('data/journal/journal.db')).toBe('ten years');
  expect(await device.files.list('temp/')).toEqual([]);
});
