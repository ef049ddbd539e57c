import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { WeatherRefusedError } from '@/device/weather';
import { HOUR_MS } from '@/domain/days';
import { NO_CONTEXT } from '@/domain/entry';

import {
  allEntries,
  newJournal,
  startDraft,
  type TestJournal,
} from '../../../test/support/journal';
import { readDraft, setDraftDay } from '../drafts/drafts';
import { startEdit } from '../drafts/edits';
import { saveDraft } from '../drafts/save';
import { deleteEntry, readEntry } from '../entries/entries';
import { FROM_NEWEST } from '../entries/pages';
import { searchEntries } from '../entries/search';
import { updateSettings } from '../settings';
import { removeContext, setPlace, setWeather } from './by-hand';
import { lookUpContext, settlePendingEntries } from './look-up';

const FIX = { lat: 51.4779, lon: -0.0015 };
const PLACE = { lat: 51.48, lon: 0, placeName: 'London' };
const WEATHER = { tempC: 0, weatherCode: 'fog' };
const BY_HAND = { tempC: null, weatherCode: 'rain' };
const never = () => new Promise<never>(() => {});

let journal: TestJournal;
let id: string;
const getWeather = vi.fn();
const currentPosition = vi.fn();

beforeEach(async () => {
  journal = await newJournal();
  journal.device.weather = {
    getWeather: getWeather.mockReset().mockResolvedValue({ time: '', ...WEATHER }),
  };
  journal.device.location.currentPosition = currentPosition.mockReset().mockResolvedValue(FIX);
  id = await startDraft(journal);
});
afterEach(() => void vi.useRealTimers());

async function save(note = '') {
  await saveDraft(journal, id, { mood: 4, note });
  return readEntry(journal, id);
}

async function lookUpAndSave() {
  await lookUpContext(journal, id);
  return save();
}

test('only rounded coordinates are stored or passed on, and zero counts as a value', async () => {
  expect(await lookUpAndSave()).toMatchObject({ ...PLACE, ...WEATHER, contextStatus: 'done' });
  expect(getWeather.mock.calls).toEqual([[51.48, 0, '2026-06-03T12:00:00.000Z']]);
});

test.each([
  ['permission is refused', () => void (journal.device.controls.locationAllowed = false)],
  ['automatic location is off', () => updateSettings(journal, { autoLocation: false })],
  ['the entry is for a past day', () => setDraftDay(journal, id, '2026-06-01')],
  ['the draft is resumed on a later day', () => void (journal.device.controls.now += 20 * HOUR_MS)],
])('no fix is taken when %s', async (_, arrange) => {
  await arrange();
  expect(await lookUpAndSave()).toMatchObject(NO_CONTEXT);
  expect(currentPosition).not.toHaveBeenCalled();
});

test.each([
  ['there is no provider', () => void (journal.device.weather = null)],
  ['automatic weather is off', () => updateSettings(journal, { autoWeather: false })],
])('an entry has its place and is not left pending when %s', async (_, arrange) => {
  await arrange();
  expect(await lookUpAndSave()).toMatchObject({
    ...PLACE,
    weatherCode: null,
    contextStatus: 'done',
  });
  expect(getWeather).not.toHaveBeenCalled();
});

test.each([
  ['a fix', currentPosition, 10_000, 1, 'unavailable'],
  ['the weather', getWeather, 16_000, 2, 'pending'],
])('waiting for %s ends in time', async (_, hanging, totalMs, calls, contextStatus) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const asked = new Promise((resolve) =>
    hanging.mockImplementation(() => (resolve(null), never())),
  );
  const ended = vi.fn();
  const lookUp = lookUpContext(journal, id).then(ended);
  await asked;

  await vi.advanceTimersByTimeAsync(totalMs - 1);
  expect(ended).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await lookUp;

  expect(hanging).toHaveBeenCalledTimes(calls);
  expect(await save()).toMatchObject({ contextStatus });
});

describe('a weather failure', () => {
  test('is retried once', async () => {
    getWeather.mockRejectedValueOnce(new Error('busy'));
    expect(await lookUpAndSave()).toMatchObject(WEATHER);
  });

  test('that is final keeps the place and is not retried', async () => {
    getWeather.mockRejectedValue(new WeatherRefusedError());
    expect(await lookUpAndSave()).toMatchObject({ ...PLACE, contextStatus: 'unavailable' });
    expect(getWeather).toHaveBeenCalledOnce();
  });

  test.each([
    [47, { ...WEATHER, contextStatus: 'done' }],
    [48, { weatherCode: null, contextStatus: 'unavailable' }],
  ])(
    'while offline is settled %d hours later, for the time of capture',
    async (hours, expected) => {
      getWeather
        .mockRejectedValueOnce(new Error('offline'))
        .mockRejectedValueOnce(new Error('offline'));
      expect(await lookUpAndSave()).toMatchObject({ ...PLACE, contextStatus: 'pending' });

      journal.device.controls.now += hours * HOUR_MS;
      await settlePendingEntries(journal);

      expect(await readEntry(journal, id)).toMatchObject({ ...PLACE, ...expected });
      expect(getWeather).toHaveBeenLastCalledWith(51.48, 0, '2026-06-03T12:00:00.000Z');
    },
  );
});

describe('a late answer', () => {
  let answer: () => Promise<void>;

  beforeEach(async () => {
    let giveFix;
    currentPosition.mockReturnValue(new Promise((resolve) => (giveFix = resolve)));
    const lookUp = lookUpContext(journal, id);
    await vi.waitFor(() => expect(currentPosition).toHaveBeenCalled());
    answer = () => (giveFix(FIX), lookUp);
  });

  test('completes the saved entry, which search then finds by its place', async () => {
    expect(await save()).toMatchObject({ placeName: null, contextStatus: 'pending' });
    await Promise.all([settlePendingEntries(journal), answer()]);
    const { entries } = await searchEntries(journal, { terms: ['london'], moods: [] }, FROM_NEWEST);
    expect(entries).toMatchObject([{ ...PLACE, ...WEATHER, contextStatus: 'done' }]);
  });

  test('and an edit that is under way both survive', async () => {
    await save();
    await startEdit(journal, id);
    await answer();
    expect(await save('Edited')).toMatchObject({ ...PLACE, ...WEATHER, note: 'Edited' });
  });

  test('does not undo a removal, even once weather is added by hand', async () => {
    await removeContext(journal, id);
    await setWeather(journal, id, BY_HAND);
    await answer();
    expect(await save()).toMatchObject({ ...NO_CONTEXT, ...BY_HAND, contextStatus: 'done' });
    expect(getWeather).not.toHaveBeenCalled();
  });

  test('does not undo corrections', async () => {
    await setPlace(journal, id, ' The observatory ');
    await setWeather(journal, id, BY_HAND);
    await answer();
    expect(await save()).toMatchObject({
      ...BY_HAND,
      placeName: 'The observatory',
      contextStatus: 'done',
    });
  });

  test('does not undo a deletion', async () => {
    await save();
    await deleteEntry(journal, id);
    await answer();
    expect(await allEntries(journal)).toEqual([]);
  });
});

test('moving a draft to a past day drops what was automatic, and moving it back restores that', async () => {
  await lookUpContext(journal, id);
  await setWeather(journal, id, BY_HAND);

  await setDraftDay(journal, id, '2026-06-02');
  expect((await readDraft(journal, id)).context).toEqual({
    ...NO_CONTEXT,
    ...BY_HAND,
    contextStatus: 'done',
  });

  await setDraftDay(journal, id, '2026-06-03');
  expect(await save()).toMatchObject({ ...PLACE, ...BY_HAND });
});
