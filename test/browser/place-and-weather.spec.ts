import { expect, test } from './support';
import { button, finishEntry, radio, rows, startEntry, tab, text } from './support/controls';

test('Save does not wait for the place, which reaches the entry later', async ({ app, page }) => {
  await app.open({ standIns: { location: 'hangs' } });
  await startEntry(app);
  await expect(text(page, 'Fetching…')).toBeVisible();
  await finishEntry(page);
  await app.standIns({ location: 'allowed' });
  await expect(rows(page)).toContainText('Arezzo ·17°');
});

test('pending weather is asked for again on returning to the app', async ({ app, page }) => {
  await app.open({ standIns: { weather: 'fails' } });
  await startEntry(app);
  await expect(text(page, 'Weather unavailable')).toBeVisible();
  await finishEntry(page);
  await app.standIns({ weather: 'works' });
  await app.background(5);
  await expect(rows(page)).toContainText('17°');
});

test.describe('at the Eiffel Tower', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 48.8584, longitude: 2.2945 } });

  test('the place can be changed to a nearby town or a typed name', async ({ app, page }) => {
    await app.open();
    await startEntry(app);
    await button(page, 'Paris').click();
    await radio(page, 'Neuilly-sur-Seine').click();
    await button(page, 'Neuilly-sur-Seine').click();
    await page.getByRole('textbox', { name: 'Place name' }).fill('Under the tower');
    await button(page, 'Done').click();
    await finishEntry(page);

    await expect(rows(page)).toContainText('Under the tower');
    expect((await app.observed()).weatherRequests).toMatchObject([{ lat: 48.86, lon: 2.29 }]);
  });
});

test('a removed place stays removed in the draft and the entry', async ({ app, page }) => {
  await app.open();
  await startEntry(app);
  await expect(button(page, 'Arezzo')).toBeVisible();
  await button(page, 'Remove place and weather').click();
  await expect(button(page, 'Add place')).toBeVisible();

  await app.reload();
  await expect(button(page, 'Add place')).toBeVisible();
  await finishEntry(page);
  await expect(rows(page)).toHaveAccessibleName('Today, Good');
});

test('with no provider, weather is added by hand and its setting says why', async ({
  app,
  page,
}) => {
  await app.open({ standIns: { weather: 'none' } });
  await startEntry(app);
  await button(page, 'Add weather').click();
  await radio(page, 'Snow').click();
  const temperature = page.getByRole('textbox', { name: /^Temperature/ });
  await temperature.fill('cold');
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('Enter a number');
  await temperature.fill('0');
  await button(page, 'Done').click();
  await finishEntry(page);
  await expect(rows(page)).toHaveAccessibleName('Today, Good, Arezzo, 0°C · Snow');

  await tab(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'Automatic weather' })).toBeDisabled();
  await expect(text(page, 'contacts no weather service')).toBeVisible();
});

for (const [setting, row] of [
  ['Automatic location', 'Today, Good'],
  ['Automatic weather', 'Today, Good, Arezzo'],
]) {
  test(`"${setting}" can be turned off`, async ({ app, page }) => {
    await app.open({ path: '/settings' });
    await page.getByRole('switch', { name: setting }).click();
    await expect(page.getByRole('switch', { name: setting })).not.toBeChecked();
    await startEntry(app);
    await finishEntry(page);
    await expect(rows(page)).toHaveAccessibleName(row);
    expect((await app.observed()).weatherRequests).toEqual([]);
  });
}

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('temperatures are in Fahrenheit until Celsius is chosen', async ({ app, page }) => {
    await app.seed([{ dayKey: '2026-06-03', tempC: 17.4, weatherCode: 'fog' }]);
    await expect(rows(page)).toContainText('63°');
    await tab(page, 'Settings').click();
    await radio(page, '°C').click();
    await tab(page, 'Timeline').click();
    await expect(rows(page)).toContainText('17°');
  });
});
