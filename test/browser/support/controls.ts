import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './app-driver';

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const cameraButton = (page: Page) => button(page, 'Capture a moment');
export const noteBox = (page: Page) => page.getByRole('textbox', { name: 'Note', exact: true });
export const streak = (page: Page, days: number) =>
  page.getByRole('img', { name: `${days} day streak`, exact: true });
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

/** The entries of the Timeline or of a search, which say their day and then their mood. */
export const rows = (page: Page) =>
  page.getByRole('button', { name: /, (Awful|Bad|Okay|Good|Great)(,|$)/ });

/** From the Timeline to Compose. */
export async function startEntry(app: AppDriver, photo?: string | Uint8Array) {
  await app.pickPhoto(cameraButton(app.page), photo);
  await expect(noteBox(app.page)).toBeVisible();
}

/** From Compose back to the Timeline. */
export async function finishEntry(page: Page, note = '') {
  await radio(page, 'Good').click();
  await noteBox(page).fill(note);
  await button(page, 'Save').click();
  await expect(cameraButton(page)).toBeVisible();
}

export async function centreOf(locator: Locator) {
  await expect(locator).toBeInViewport();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real finger, which scrolls what a mouse would not. Needs `hasTouch`. */
export async function dragFinger(
  locator: Locator,
  by: { x?: number; y?: number },
  whileHeld?: () => Promise<unknown>,
) {
  const page = locator.page();
  const { x, y } = await centreOf(locator);
  const chromium = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    chromium.send('Input.dispatchTouchEvent', { type, touchPoints });
  const moves = Array.from(
    { length: 5 },
    (_, step) => () =>
      touch('touchMove', {
        x: x + ((by.x ?? 0) * (step + 1)) / 5,
        y: y + ((by.y ?? 0) * (step + 1)) / 5,
      }),
  );
  // Sent together, so that a busy machine cannot turn a drag into a long press.
  await Promise.all([touch('touchStart', { x, y }), (whileHeld ?? moves.shift())()]);
  for (const move of moves) await move();
  await touch('touchEnd');
}
