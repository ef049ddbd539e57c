import { expect, test } from './support';
import { noteBox, startEntry, text } from './support/controls';
import { installRenderCounter } from './support/render-counter';

test('typing a note re-renders neither the photo nor the Timeline', async ({ app, page }) => {
  const note = 'Typed across several autosaves';
  await page.addInitScript(installRenderCounter);
  await app.seed({ days: 10, end: '2026-06-02' });
  await startEntry(app);
  await expect(text(page, '17°C')).toBeVisible();
  await noteBox(page).focus();
  const countsBefore = await page.evaluate(() => window.renderCounts);

  await noteBox(page).pressSequentially(note, { delay: 50 });
  await expect.poll(() => app.storedDraftNotes()).toEqual([note]);

  const countsAfter = await page.evaluate(() => window.renderCounts);
  expect(countsBefore.withImage).toBeGreaterThan(0);
  expect(countsAfter.total).toBeGreaterThan(countsBefore.total);
  expect(countsAfter.withImage).toBe(countsBefore.withImage);
});
