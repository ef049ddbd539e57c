import { expect, test } from './support';
import { button, rows, tab } from './support/controls';

test('earlier years come back on their date, and change at midnight', async ({ app, page }) => {
  await app.seed(
    [
      { dayKey: '2025-02-27', note: 'Snowdrops' },
      { dayKey: '2024-02-29', note: 'An extra day' },
    ],
    { now: '2026-02-27T23:50+01:00' },
  );
  await expect(button(page, 'One year ago')).toContainText('Snowdrops');

  await page.clock.fastForward('11:00');
  await expect(button(page, 'One year ago')).toBeHidden();
  await button(page, '2 years ago').click();
  await expect(page.getByRole('heading', { name: 'Thursday 29 February' })).toBeVisible();
});

test('a young journal looks a month back, unless that is turned off', async ({ app, page }) => {
  await app.seed([{ dayKey: '2026-05-03' }]);
  await expect(button(page, 'One month ago')).toBeVisible();

  await tab(page, 'Settings').click();
  await page.getByRole('switch', { name: 'On this day' }).click();
  await tab(page, 'Timeline').click();
  await expect(rows(page)).toHaveCount(1);
  await expect(button(page, 'One month ago')).toBeHidden();
});
