import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support';

const panelOf = (page) => page.getByRole('complementary', { name: 'Stand-in phone' });

test('a phone-sized window shows only the app', async ({ app, page }) => {
  await app.open();
  await expect(panelOf(page)).toBeHidden();
  expect(await page.locator('body').boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel loads a sample, and works beside a sheet that stays in the frame', async ({
    app,
    page,
  }) => {
    await app.open();
    await panelOf(page).getByRole('button', { name: 'A week' }).click();
    await expect(page.getByLabel('7 day streak')).toBeVisible();

    await page.getByRole('button', { name: 'Choose month' }).click();
    const frame = await page.locator('body').boundingBox();
    expect(frame).toMatchObject({ width: 390, height: 844 });
    await expect.poll(() => page.getByRole('dialog').first().boundingBox()).toEqual(frame);

    const camera = panelOf(page).getByLabel('Camera access');
    await camera.focus();
    await page.keyboard.press('ArrowDown');
    await expect(camera).toBeFocused();
    await app.reload();
    await expect(camera).toHaveValue('refused');
  });

  for (const colorScheme of ['light', 'dark'] as const) {
    test(`the panel is accessible in ${colorScheme}`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme });
      await app.open();
      await expect(panelOf(page)).toBeVisible();
      expect((await new AxeBuilder({ page }).include('#panel').analyze()).violations).toEqual([]);
    });
  }
});
