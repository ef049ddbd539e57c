import { expect, test } from './support';
import { button, noteBox, startEntry } from './support/controls';

test.use({ viewport: { width: 320, height: 568 } });

/** A keyboard shrinks the layout through `KeyboardAvoidingView`; a smaller viewport does the same. */
async function expectVisibleAboveKeyboard(field, submitButton) {
  await field.focus();
  await field.page().setViewportSize({ width: 320, height: 315 });
  await expect(field).toBeInViewport({ ratio: 0.99 });
  await expect(submitButton).toBeInViewport({ ratio: 0.99 });
}

test('the keyboard hides neither the note nor Save', async ({ app, page }) => {
  await app.open();
  await startEntry(app);
  await expectVisibleAboveKeyboard(noteBox(page), button(page, 'Save'));
});

test("the keyboard hides neither a sheet's field nor its button", async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await button(page, 'Delete all data').click();
  await expectVisibleAboveKeyboard(
    page.getByLabel('Type DELETE to confirm'),
    button(page, 'Delete everything'),
  );
});
