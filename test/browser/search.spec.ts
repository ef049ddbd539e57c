import { expect, test } from './support';
import { button, noteBox, rows, text } from './support/controls';

test.beforeEach(async ({ app, page }) => {
  await app.seed([
    { dayKey: '2026-06-01', note: 'Café by the harbour', mood: 5 },
    { dayKey: '2026-05-01', note: '雨の日', placeName: 'Cafayate', mood: 2 },
    ...Array(40).fill({ dayKey: '2020-01-01', note: 'Gave 100%', photoPath: null }),
  ]);
  await button(page, 'Search').click();
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('notes and places are searched as one types, and by mood', async ({ page }) => {
  await page.keyboard.type('caf');
  await expect(rows(page)).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Bad' }).click();
  await expect(rows(page)).toHaveText([/雨の日/]);
  await page.getByRole('textbox').fill('cafe');
  await expect(text(page, 'Nothing found')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Bad' }).click();
  await button(page, 'Clear search').click();
  await expect(text(page, 'Find a moment')).toBeVisible();
});

test('more results load on scrolling', async ({ page }) => {
  await page.keyboard.type('%');
  await expect(text(page, 'More than 30 moments')).toBeVisible();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, '40 moments')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('results follow an edit at once', async ({ page }) => {
  await page.keyboard.type('caf');
  await button(page, /harbour/).click();
  await button(page, 'Edit').click();
  await noteBox(page).fill('Tea by the harbour');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/雨の日/]);
});
