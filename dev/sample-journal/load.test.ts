import { meanBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readDay } from '@/journal/entries/entries';
import { openJournal } from '@/journal/open';
import { mediaFile } from '@/journal/storage/paths';
import { createNodeDevice } from '../../test/support/node-device';
import { inspectPhoto } from '../../test/support/photos';
import { seedJournal } from '../../test/support/seed-journal';
import { generateEntries } from './generate';

const end = '2026-06-03';

test('a seed fixes the journal, whatever its length', () => {
  const year = generateEntries({ days: 365, end, seed: 7 });
  expect(generateEntries({ days: 7, end, seed: 7 })).toEqual(year.slice(-7));
  expect(generateEntries({ days: 7, end, seed: 8 })).not.toEqual(year.slice(-7));
});

test('ten years have gaps, every mood, and summers warmer than winters', () => {
  const entries = generateEntries({ days: 3650, gaps: 0.2, end });
  const meanTempIn = (month: string) =>
    meanBy(
      entries.filter(({ dayKey }) => dayKey.slice(5, 7) === month),
      ({ tempC }) => tempC,
    );
  expect(entries.length / 3650).toBeCloseTo(0.8, 1);
  expect(uniq(entries.map(({ mood }) => mood)).sort()).toEqual([1, 2, 3, 4, 5]);
  expect(meanTempIn('07')).toBeGreaterThan(meanTempIn('01') + 15);
});

test('a generated journal fills only empty days, each entry with its own files', async () => {
  const device = createNodeDevice();
  const journal = await openJournal(device);
  const own = await seedJournal(journal, [{ dayKey: end, note: 'Mine', photoPath: null }]);
  await seedJournal(journal, { days: 3, perDay: 2 });

  expect(await readDay(journal, end)).toEqual(own);
  const day = await readDay(journal, '2026-06-01');
  expect(day.map(({ sequence }) => sequence)).toEqual([1, 2]);
  expect(await device.files.list(mediaFile('photos'))).toHaveLength(4);
  const thumbnail = await inspectPhoto(await device.files.read(mediaFile(day[0].thumbPath)));
  expect(thumbnail).toMatchObject({ format: 'jpeg', width: 400, hasMetadata: false });
});
