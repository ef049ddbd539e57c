import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createNodeDevice } from '../support/node-device';
import { findLabel, findText, findTimelineRow, pressControl, renderApp } from './render-app';

async function saveFirstEntry() {
  renderApp(createNodeDevice());
  await findText('Your first moment starts here');
  await pressControl('button', 'Capture a moment');
  await pressControl('radio', 'Good');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Harbour walk');
  await pressControl('button', 'Save');
}

test('a saved entry appears on the Timeline with its context and a streak of 1', async () => {
  await saveFirstEntry();

  const row = await findTimelineRow('Today, Good, Harbour walk, Arezzo, 17°C · Partly cloudy');
  expect(row).toBeOnTheScreen();
  expect(await findLabel('1 day streak')).toBeOnTheScreen();
});

test('the "add" accessibility action adds a second entry to the day', async () => {
  await saveFirstEntry();

  const row = await findTimelineRow(/Harbour walk/);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'add' } });
  await pressControl('radio', 'Great');
  await pressControl('button', 'Save');

  expect(await findTimelineRow(/Today, Great/)).toBeOnTheScreen();
  expect(await findTimelineRow(/Today, Good/)).toBeOnTheScreen();
});

test("the camera button opens today's entry once there is one", async () => {
  await saveFirstEntry();

  await pressControl('button', 'Capture a moment');

  expect(await findText('2026 · 12:00 · Good')).toBeOnTheScreen();
});
