import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { button, centreOf, dragFinger, noteBox, radio, rows, text } from './support/controls';

const heading = (page: Page, name: string) => page.getByRole('heading', { name });

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an entry from Tokyo shows Tokyo’s day and time, and all its facts', async ({
    app,
    page,
  }) => {
    const tokyo = { createdAt: '2026-03-10T23:30:00.000Z', utcOffsetMin: 540, placeName: 'Tokyo' };
    await app.seed([
      { dayKey: '2026-03-11', note: '<b>Early</b>\ntrain', tempC: 0, weatherCode: 'fog', ...tokyo },
    ]);
    await rows(page).click();
    await expect(heading(page, 'Wednesday 11 March')).toBeVisible();
    for (const fact of ['2026 · 08:30 · Good', '<b>Early</b> train', 'Tokyo', '0°C · Fog']) {
      await expect(text(page, fact)).toBeVisible();
    }
  });
});

test('an unsaved edit is offered again, and changes the entry only on Save', async ({
  app,
  page,
}) => {
  await app.seed([{ dayKey: '2026-06-01', note: 'First words', placeName: 'Oslo' }]);
  await rows(page).click();
  await button(page, 'Edit').click();
  await radio(page, 'Great').click();
  await noteBox(page).fill('Better words');
  await button(page, 'Close').click();
  await expect(button(page, 'Continue editing')).toBeVisible();
  await expect.poll(() => app.storedDraftNotes()).toEqual(['Better words']);

  await app.open();
  await button(page, 'Mon 1 June, Good, First words, Oslo').click();
  await button(page, 'Continue editing').click();
  await expect(noteBox(page)).toHaveValue('Better words');
  await button(page, 'Save').click();
  await expect(text(page, /Great$/)).toBeVisible();
  await expect(button(page, 'Continue editing')).toBeHidden();

  await button(page, 'Back').click();
  await expect(rows(page)).toHaveAccessibleName('Mon 1 June, Great, Better words, Oslo');
});

test.describe('under a finger', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('swipes and buttons lead to the neighbouring entries', async ({ app, page }) => {
    await app.seed([
      { dayKey: '2026-05-20', note: 'Oldest' },
      { dayKey: '2026-06-02', note: 'Morning' },
      { dayKey: '2026-06-02', note: 'Evening' },
    ]);
    await button(page, /Evening/).click();
    const photo = button(page, 'View photo full screen');

    await dragFinger(photo, { x: 160 });
    await expect(text(page, 'Morning')).toBeVisible();
    await button(page, 'Earlier moment').click();
    await expect(heading(page, 'Wednesday 20 May')).toBeVisible();
    await expect(button(page, 'Earlier moment')).toBeHidden();

    await dragFinger(photo, { x: -160 });
    await page.getByRole('tab', { name: 'Moment 2 of 2' }).click();
    await expect(text(page, 'Evening')).toBeVisible();
    await button(page, 'Back').click();
    await expect(rows(page)).toHaveCount(3);
  });

  test('the photo opens full screen, zooms, and can be saved', async ({ app, page, context }) => {
    const [entry] = await app.seed([{ dayKey: '2026-06-02' }]);
    await rows(page).click();
    await button(page, 'View photo full screen').click();
    const photo = page.getByAltText('Photo of 2 June 2026');
    const zoom = () => expect.poll(async () => (await photo.boundingBox()).width / 390);
    const { x, y } = await centreOf(photo);

    await page.mouse.dblclick(x, y);
    await zoom().toBeCloseTo(2.5);
    await button(page, 'Zoom out').click();
    await zoom().toBe(1);

    const chromium = await context.newCDPSession(page);
    const fingers = (type, gap?: number) =>
      chromium.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: gap
          ? [
              { x: x - gap, y, id: 0 },
              { x: x + gap, y, id: 1 },
            ]
          : [],
      });
    await fingers('touchStart', 30);
    for (const gap of [45, 60, 90, 120, 150]) await fingers('touchMove', gap);
    await fingers('touchEnd');
    await zoom().toBeGreaterThan(1.5);

    const copy = await app.download(button(page, 'Save a copy'));
    expect(copy.name).toBe('journal-2026-06-02.jpg');
    expect(
      readFileSync(copy.path).equals(await app.readFile(`data/journal/media/${entry.photoPath}`)),
    ).toBe(true);
  });
});
