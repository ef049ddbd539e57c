import { expect, test } from './support';
import { button, centreOf, dragFinger, noteBox, radio, tab, text } from './support/controls';

const CALENDAR_ROUTE = { path: '/calendar' };

const getMonthTitle = (page) => button(page, 'Choose month');

test.describe('with entries', () => {
  test.use({ hasTouch: true, isMobile: true });
  test.beforeEach(({ app }) =>
    app.seed(
      [
        { dayKey: '2015-05-16', mood: 2 },
        { dayKey: '2026-05-20', mood: 5 },
        { dayKey: '2026-06-01', mood: 3, note: 'Morning' },
        { dayKey: '2026-06-01', mood: 5, note: 'Evening' },
      ],
      CALENDAR_ROUTE,
    ),
  );

  test('a logged day opens its entries', async ({ page }) => {
    await button(page, '1 June 2026, Good, 2 moments').click();
    await expect(text(page, 'Morning')).toBeVisible();
    await tab(page, 'Moment 2 of 2').click();
    await expect(text(page, 'Evening')).toBeVisible();
  });

  test('an empty past day starts an entry, and Save returns to the calendar', async ({
    app,
    page,
  }) => {
    await app.pickPhoto(button(page, '2 June 2026, add a moment'));
    await expect(noteBox(page)).toBeVisible();
    await radio(page, 'Great').click();
    await button(page, 'Save').click();
    await expect(button(page, '2 June 2026, Great, 1 moment')).toBeVisible();
  });

  test('future days are not interactive', async ({ page }) => {
    await expect(button(page, /^\d+ June 2026/)).toHaveCount(3);
    await expect(button(page, 'Next month')).toBeDisabled();
  });

  test('a swipe changes the month', async ({ page }) => {
    await dragFinger(button(page, /^2 June 2026/), { x: 200 });
    await expect(getMonthTitle(page)).toHaveText('May 2026');
    await expect(button(page, '20 May 2026, Great, 1 moment')).toBeVisible();
  });

  test('the arrows change the month', async ({ page }) => {
    await button(page, 'Previous month').click();
    await expect(text(page, '1 of 31 days')).toBeVisible();
  });

  test('the month picker reaches the oldest month', async ({ page }) => {
    await getMonthTitle(page).click();
    await button(page, '2026').click();
    await button(page, '2015').click();
    await button(page, 'May 2015').click();
    await expect(button(page, '16 May 2015, Bad, 1 moment')).toBeVisible();
  });

  test('updates after a delete', async ({ page }) => {
    await button(page, 'Previous month').click();
    await button(page, /^20 May 2026, Great/).click();
    await button(page, 'Delete').click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await expect(button(page, '20 May 2026, add a moment')).toBeVisible();
  });

  test('updates at midnight', async ({ page }) => {
    await page.clock.fastForward('10:01:00');
    await expect(button(page, '4 June 2026, add a moment')).toBeVisible();
  });
});

for (const [locale, firstDayLabel, expectedColumn] of [
  ['de-DE', /^1\. Februar 2026/, 7],
  ['en-US', /^February 1, 2026/, 1],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test(`1 February 2026 is in column ${expectedColumn}`, async ({ app, page }) => {
      await app.open({ ...CALENDAR_ROUTE, now: '2026-02-20T12:00:00Z' });
      const { x } = await centreOf(button(page, firstDayLabel));
      expect(Math.ceil((7 * x) / page.viewportSize().width)).toBe(expectedColumn);
    });
  });
}
