import { beforeEach, expect, test, vi } from 'vitest';

import { minuteOfEntry } from '@/domain/entry';

import {
  newJournal,
  relaunch,
  seedEntries,
  startDraft,
  storedFiles,
  writeEntry,
  type TestJournal,
} from '../../../test/support/journal';
import { drawPhoto, inspectPhoto, UPRIGHT_CORNERS } from '../../../test/support/photos';
import { capturePhoto, recoverCapture } from './capture';
import { autosaveDraft, readNewDraft } from './drafts';

let journal: TestJournal;
let controls: TestJournal['device']['controls'];

beforeEach(async () => {
  journal = await newJournal();
  controls = journal.device.controls;
});

async function draftPictures() {
  const { photo, thumb } = await readNewDraft(journal);
  return Promise.all(
    [photo, thumb].map(async (file) => inspectPhoto(await journal.device.files.read(file))),
  );
}

/** Opens a camera that never answers, and restarts the app behind it. */
async function killBehindCamera(dayKey: string) {
  const pick = vi.spyOn(journal.device.camera, 'pick').mockReturnValueOnce(new Promise(() => {}));
  void capturePhoto(journal, 'camera', { dayKey });
  await vi.waitFor(() => expect(pick).toHaveBeenCalled());
  journal = await relaunch(journal);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'orientation %d is stored upright and without metadata',
  async (orientation) => {
    controls.photo = await drawPhoto({ orientation, gps: true });
    await startDraft(journal);
    const upright = { format: 'jpeg', corners: UPRIGHT_CORNERS, hasMetadata: false };
    expect(await draftPictures()).toEqual([
      { ...upright, width: 640, height: 480 },
      { ...upright, width: 400, height: 300 },
    ]);
  },
);

test('a large picture of any format becomes a 2048 px JPEG, and no temporary copy stays', async () => {
  controls.photo = await drawPhoto({ width: 3000, height: 4000, format: 'png' });
  await startDraft(journal);
  expect(await draftPictures()).toMatchObject([
    { format: 'jpeg', width: 1536, height: 2048 },
    { height: 400 },
  ]);
  expect(storedFiles(journal.device)).toHaveLength(2);
});

test('an entry keeps the day and time of the place where it was made', async () => {
  Object.assign(controls, { now: Date.parse('2026-03-10T23:30Z'), timeZone: 'Asia/Tokyo' });
  const entry = await writeEntry(journal);
  expect(entry.dayKey).toBe('2026-03-11');
  expect(minuteOfEntry(entry, 'America/Los_Angeles')).toBe(8 * 60 + 30);
  expect(minuteOfEntry({ ...entry, utcOffsetMin: null }, 'America/Los_Angeles')).toBe(16 * 60 + 30);
});

test.each([
  ['a future day', '2026-06-04', 'futureDay'],
  ['a full day', '2026-06-01', 'dayFull'],
])('%s is refused before the camera opens', async (_, dayKey, problem) => {
  await seedEntries(journal, Array(10).fill({ dayKey: '2026-06-01' }));
  const pick = vi.spyOn(journal.device.camera, 'pick');
  await expect(capturePhoto(journal, 'camera', { dayKey })).rejects.toMatchObject({ problem });
  expect(pick).not.toHaveBeenCalled();
});

test('a new capture never replaces the draft', async () => {
  const id = await startDraft(journal);
  expect(await capturePhoto(journal, 'camera')).toBe('draftExists');
  expect((await readNewDraft(journal)).id).toBe(id);
});

test('a double tap opens one camera', async () => {
  const pick = vi.spyOn(journal.device.camera, 'pick');
  const [first, second] = await Promise.all([
    capturePhoto(journal, 'camera'),
    capturePhoto(journal, 'camera'),
  ]);
  expect(pick).toHaveBeenCalledOnce();
  expect(second).toEqual(first);
});

test('a replaced photo takes the place of the old one, and the writing stays', async () => {
  const draftId = await startDraft(journal);
  await autosaveDraft(journal, draftId, { mood: 2, note: 'hello' });
  controls.photo = await drawPhoto({ width: 100, height: 100 });

  await capturePhoto(journal, 'gallery', { draftId });

  expect(await readNewDraft(journal)).toMatchObject({ mood: 2, note: 'hello' });
  expect(await draftPictures()).toMatchObject([{ width: 100 }, { width: 100 }]);
  expect(storedFiles(journal.device)).toHaveLength(2);
});

test.each([
  ['photoUnreadable', { photo: Buffer.from('a text file') }],
  ['cameraFailed', { photo: 'broken' }],
  ['storageFull', { storageFull: true, freeBytes: 0 }],
])('%s leaves the draft as it was', async (problem, trouble) => {
  const draftId = await startDraft(journal);
  const before = [await readNewDraft(journal), storedFiles(journal.device)];
  Object.assign(controls, trouble);

  await expect(capturePhoto(journal, 'camera', { draftId })).rejects.toMatchObject({ problem });

  expect([await readNewDraft(journal), storedFiles(journal.device)]).toEqual(before);
});

test('a photo taken after the system stopped the app becomes a draft for its day, once', async () => {
  await killBehindCamera('2026-06-02');
  controls.recoveredPhoto = await drawPhoto();

  const id = await recoverCapture(journal);

  expect(await readNewDraft(journal)).toMatchObject({ id, dayKey: '2026-06-02' });
  expect(await recoverCapture(journal)).toBeNull();
  expect(storedFiles(journal.device)).toHaveLength(2);
});

test('with no photo to recover, the next capture works as usual', async () => {
  await killBehindCamera('2026-06-02');
  expect(await recoverCapture(journal)).toBeNull();
  expect((await writeEntry(journal)).dayKey).toBe('2026-06-03');
});

test('a photo that could not be stored on a full disk becomes a draft once space is freed', async () => {
  const { camera } = journal.device;
  const originalPick = camera.pick;
  camera.pick = (...args) => originalPick(...args).finally(() => (controls.storageFull = true));
  await expect(capturePhoto(journal, 'camera')).rejects.toMatchObject({ problem: 'storageFull' });
  await expect(recoverCapture(journal)).rejects.toMatchObject({ problem: 'storageFull' });

  controls.storageFull = false;
  await recoverCapture(journal);

  expect(await draftPictures()).toMatchObject([{ width: 640 }, { width: 400 }]);
});
