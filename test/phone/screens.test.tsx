import { expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import { updateSettings } from '@/journal/settings';

import { newJournal, seedEntries } from '../support/journal';
import { findLabel, findText, pressControl, renderApp } from './render-app';

async function createSeededDevice({ lockEnabled = false } = {}) {
  const journal = await newJournal();
  await seedEntries(journal, [
    { dayKey: '2026-06-01', mood: 5 },
    { dayKey: '2026-06-02', mood: 3 },
    { dayKey: '2026-06-02', mood: null, photoPath: null },
  ]);
  await updateSettings(journal, { lockEnabled });
  await journal.close();
  return journal.device;
}

test.each([
  ['Calendar', '2 June 2026, Okay, 2 moments'],
  ['Insights', /^Mood chart from 5 May 2026/],
  ['Settings', 'Export backup'],
])('the %s tab renders', async (tabName, expectedLabel) => {
  renderApp(await createSeededDevice());

  await pressControl('tab', tabName);

  expect(await findLabel(expectedLabel)).toBeOnTheScreen();
});

test('a locked app mounts no screen', async () => {
  const device = await createSeededDevice({ lockEnabled: true });
  device.controls.authResult = 'cancel';

  renderApp(device);

  expect(await findText('Try again')).toBeOnTheScreen();
  expect(screen.queryByText('Timeline', { includeHiddenElements: true })).toBeNull();
});
