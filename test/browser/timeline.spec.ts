import type { Page } from '@playwright/test';

import { addDays } from '@/domain/days';

import { expect, test } from './support';
import {
  button,
  centreOf,
  dragFinger,
  finishEntry,
  rows,
  startEntry,
  tab,
} from './support/controls';

/** One entry a day, ending yesterday; "Day 1" is the newest. */
const days = (length: number) =>
  Array.from({ length }, (_, index) => ({
    dayKey: addDays('2026-06-02', -index),
    note: `Day ${index + 1}`,
    ...(index > 5 && { photoPath: null }),
  }));

const day = (page: Page, number: number) => button(page, new RegExp(`, Day ${number}$`));
const monthTitle = (page: Page) => button(page, 'Choose month');

/** The numbers of the rows in view, top to bottom. */
const daysInView = (page: Page) =>
  rows(page).evaluateAll((all) =>
    all
      .map((row) => ({
        top: row.getBoundingClientRect().top,
        number: Number(/\d+$/.exec(row.ariaLabel)),
      }))
      .filter(({ top }) => top > 0 && top < innerHeight)
      .sort((a, b) => a.top - b.top)
      .map(({ number }) => number),
  );

test('the month picker reaches a month eleven years back, and the tab returns to the top', async ({
  app,
  page,
}) => {
  await app.seed([...days(100), { dayKey: '2015-05-16', note: 'Long ago' }]);
  await monthTitle(page).click();
  await button(page, '2026').click();
  await button(page, '2015').click();
  await expect(button(page, 'April 2015')).toBeDisabled();
  await button(page, 'May 2015').click();
  await expect(button(page, '16 May 2015, Good, Long ago')).toBeInViewport();
  await expect(monthTitle(page)).toHaveText('May 2015');

  await tab(page, 'Timeline').click();
  await expect(day(page, 1)).toBeInViewport();
  await expect(monthTitle(page)).toHaveText('June 2026');
});

test('a jump to a recent month is not displaced by the cards above the newest entry', async ({
  app,
  page,
}) => {
  await app.seed(days(20));
  await monthTitle(page).click();
  await button(page, 'May 2026').click();

  await expect(day(page, 2)).toBeAttached();
  await expect(day(page, 2)).not.toBeInViewport({ ratio: 0.1 });
  await expect(monthTitle(page)).toHaveText('May 2026');
});

test('scrolling far down and back skips no entry and keeps few rows mounted', async ({
  app,
  page,
}) => {
  await app.seed(days(260));
  await day(page, 3).hover();

  for (const [direction, last] of [
    [1, 260],
    [-1, 1],
  ]) {
    let inView = await daysInView(page);
    while (!inView.includes(last)) {
      const before = inView[0];
      await page.mouse.wheel(0, direction * 900);
      await expect(async () => {
        inView = await daysInView(page);
        expect(inView.length).toBeGreaterThan(3);
        expect(inView[0] !== before || inView.includes(last)).toBe(true);
      }).toPass();
      expect(inView).toEqual(inView.map((_, index) => inView[0] + index));
      expect((inView[0] - before) * direction).toBeGreaterThanOrEqual(0);
      expect((inView[0] - before) * direction).toBeLessThan(25);
      expect(await rows(page).count()).toBeLessThan(40);
    }
  }
});

test('a new entry comes into view wherever the list stood', async ({ app, page }) => {
  await app.seed(days(100));
  await monthTitle(page).click();
  await button(page, 'March 2026').click();
  await expect(day(page, 64)).toBeInViewport();
  await expect(monthTitle(page)).toHaveText('March 2026');

  await startEntry(app);
  await finishEntry(page, 'New');
  await expect(button(page, /^Today, Good, New/)).toBeInViewport();
});

test('holding a photo and dragging down with a mouse adds to its day', async ({ app, page }) => {
  await app.seed(days(20));
  const { x, y } = await centreOf(day(page, 2).locator('img'));
  await app.pickPhoto(async () => {
    await page.mouse.move(x, y - 30);
    await page.mouse.down();
    await expect(button(page, 'Add another moment')).toBeVisible();
    await page.mouse.move(x, y + 30, { steps: 5 });
    await page.mouse.up();
  });
  await expect(button(page, 'Mon 1 June')).toBeVisible();
});

test.describe('under a finger', () => {
  test.use({ hasTouch: true, isMobile: true });
  test.beforeEach(({ app }) => app.seed(days(20)));

  test('holding a photo and dragging down adds to its day', async ({ app, page }) => {
    const plusShows = () => expect(button(page, 'Add another moment')).toBeVisible();
    await day(page, 7).scrollIntoViewIfNeeded();
    await app.pickPhoto(() => dragFinger(day(page, 6).locator('img'), { y: 90 }, plusShows));
    await expect(button(page, 'Thu 28 May')).toBeVisible();
    await finishEntry(page, 'Added');
    await expect(button(page, 'Thu 28 May, Good, Added')).toBeInViewport();
  });

  test('so does swiping down on it while its "+" shows', async ({ app, page }) => {
    const photo = day(page, 2).locator('img');
    await dragFinger(photo, {}, () => expect(button(page, 'Add another moment')).toBeVisible());
    await app.pickPhoto(() => dragFinger(photo, { y: 90 }));
    await expect(button(page, 'Mon 1 June')).toBeVisible();
  });

  test('an ordinary drag from a photo only scrolls', async ({ page }) => {
    await dragFinger(day(page, 1).locator('img'), { y: 200 });
    await dragFinger(day(page, 4).locator('img'), { y: -500 });
    await expect(day(page, 1)).not.toBeInViewport();
    await expect(monthTitle(page)).toBeVisible();
    await expect(button(page, 'Add another moment')).toBeHidden();
  });
});
