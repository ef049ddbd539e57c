import { addDays } from '@/domain/days';

import { expect, test } from './support';
import { button, dragFinger, finishEntry, radio, startEntry, tab, text } from './support/controls';

const INSIGHTS_ROUTE = { path: '/insights' };

const ENTRIES = [
  { dayKey: '2025-12-01', mood: 1 },
  { dayKey: '2026-04-01', mood: 2 },
  { dayKey: '2026-05-19', mood: 1, note: 'An isolated day' },
  { dayKey: '2026-06-01', mood: 5 },
  { dayKey: '2026-06-02', mood: 3 },
  { dayKey: '2026-06-02', mood: 5 },
];

const getFigure = (page, name) => page.getByRole('img', { name, exact: true });
const getChart = (page) => getFigure(page, /^Mood chart/);

async function countShapes(page, testId: string) {
  const paths = await page
    .getByTestId(testId)
    .evaluateAll((nodes) => nodes.map((node) => node.getAttribute('d')));
  return paths.join('').split('M').length - 1;
}

test('shows the empty state with fewer than two logged days', async ({ app, page }) => {
  await app.seed([{ dayKey: '2026-06-03' }, { dayKey: '2026-06-03' }], INSIGHTS_ROUTE);
  await expect(text(page, 'Log a few days to see patterns')).toBeVisible();
  await expect(getChart(page)).toBeHidden();
});

test('shows the current and the longest streak', async ({ app, page }) => {
  const days = ['2026-01-01', '2026-01-02', '2026-01-03', '2026-06-02'];
  await app.seed(
    days.map((dayKey) => ({ dayKey })),
    INSIGHTS_ROUTE,
  );
  await expect(getFigure(page, 'Current streak: 1 day')).toBeVisible();
  await expect(getFigure(page, 'Longest streak: 3 days')).toBeVisible();
});

test('shows a pattern only for values with enough entries', async ({ app, page }) => {
  const visits = [
    ...Array(5).fill({ placeName: 'Oslo', mood: 5 }),
    ...Array(4).fill({ placeName: 'Leeds', mood: 2 }),
    ...Array(3).fill({ placeName: 'Lima', mood: 3 }),
  ];
  await app.seed(
    visits.map((visit, index) => ({ ...visit, dayKey: addDays('2026-06-03', -index) })),
    INSIGHTS_ROUTE,
  );
  await expect(getFigure(page, 'Oslo: Great, 5.0 out of 5, from 5 moments')).toBeVisible();
  await expect(getFigure(page, 'Leeds: Bad, 2.0 out of 5, from 4 moments')).toBeVisible();
  await expect(text(page, /Lima|Mood by weekday/)).toBeHidden();
});

test.describe('with entries over several months', () => {
  test.use({ hasTouch: true });
  test.beforeEach(async ({ app, page }) => {
    await app.seed(ENTRIES, INSIGHTS_ROUTE);
    await expect(page.getByTestId('daily-line')).toBeAttached();
  });

  test('the chart describes itself to screen readers', async ({ page }) => {
    await expect(getChart(page)).toHaveAccessibleName(
      'Mood chart from 5 May 2026 to 3 June 2026. 3 days have a mood. The average is Okay, 3.3 out of 5.',
    );
  });

  test('the line breaks at empty days', async ({ page }) => {
    expect(await countShapes(page, 'daily-line')).toBe(2);
  });

  test('each period has a dot for each of its days', async ({ page }) => {
    for (const [period, expectedCount] of [
      ['30 days', 3],
      ['90 days', 4],
      ['1 year', 5],
    ]) {
      await radio(page, period).click();
      await expect.poll(() => countShapes(page, 'day-dots')).toBe(expectedCount);
    }
  });

  test('mood counts count entries', async ({ page }) => {
    for (const label of ['Awful: 1 moment', 'Bad: 0 moments', 'Okay: 1 moment', 'Great: 2 moments'])
      await expect(getFigure(page, label)).toBeVisible();
  });

  test('a tap selects the nearest day and a second tap opens it', async ({ page }) => {
    await getChart(page).tap();
    await expect(button(page, '19 May 2026, Awful, 1 moment')).toBeVisible();
    await getChart(page).tap();
    await expect(text(page, 'An isolated day')).toBeVisible();
  });

  test('a horizontal drag selects the day under the finger', async ({ page }) => {
    await dragFinger(getChart(page), { x: -60 });
    await expect(button(page, '19 May 2026, Awful, 1 moment')).toBeVisible();
  });

  test('a day can be selected and opened without a gesture', async ({ page }) => {
    await button(page, 'Previous day').click();
    await button(page, 'Previous day').click();
    await button(page, '19 May 2026, Awful, 1 moment').click();
    await expect(text(page, 'An isolated day')).toBeVisible();
  });

  test('the year in pixels reaches earlier years', async ({ page }) => {
    await expect.poll(() => countShapes(page, 'mood-pixels')).toBe(4);
    await button(page, 'Previous year').click();
    await expect(getFigure(page, 'December 2025: 1 day logged, Awful on average')).toBeVisible();
    expect(await countShapes(page, 'mood-pixels')).toBe(1);
  });

  test('updates after a save', async ({ app, page }) => {
    await startEntry(app);
    await finishEntry(page);
    await tab(page, 'Insights').click();
    await expect(getFigure(page, 'Good: 1 moment')).toBeVisible();
    await expect(getFigure(page, 'Current streak: 3 days')).toBeVisible();
  });

  test('updates after an edit', async ({ page }) => {
    await button(page, /^2 June 2026/).click();
    await button(page, 'Edit').click();
    await radio(page, 'Bad').click();
    await button(page, 'Save').click();
    await button(page, 'Back').click();
    await expect(getFigure(page, 'Bad: 1 moment')).toBeVisible();
  });

  test('updates at midnight', async ({ page }) => {
    await page.clock.fastForward('10:01:00');
    await expect(getChart(page)).toHaveAccessibleName(/from 6 May 2026 to 4 June 2026/);
    await expect(getFigure(page, 'Current streak: 0 days')).toBeVisible();
  });
});
