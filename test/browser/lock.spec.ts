import { drawPhoto } from '../support/photos';
import { expect, test } from './support';
import { button, cameraButton, noteBox, radio, tab, text } from './support/controls';

const ENTRIES = [{ dayKey: '2026-06-02', note: 'Secret swim', placeName: 'Hidden Cove', mood: 4 }];
const LOCK_ENABLED = { lockEnabled: true };
const NO_GRACE_PERIOD = { lockEnabled: true, lockGraceSec: 0 };

const getLockSwitch = (page) => page.getByRole('switch', { name: 'App lock' });
const getAuthPrompts = async (app) => (await app.observed()).authPrompts;

/** Launches and unlocks the app. Every later prompt is cancelled until `unlockApp` is called. */
async function openUnlockedApp(app, settings = LOCK_ENABLED) {
  const [entry] = await app.seed(ENTRIES, { settings });
  await expectTimeline(app.page);
  await app.standIns({ authResult: 'cancel' });
  return entry;
}

async function unlockApp(app) {
  await expect(button(app.page, 'Try again')).toBeVisible();
  await app.standIns({ authResult: 'success' });
  await button(app.page, 'Try again').click();
}

async function expectLocked(page, actionLabel = 'Try again') {
  await expect(button(page, actionLabel)).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(page.locator('img, textarea, [role=dialog]')).toHaveCount(0);
  expect(await page.content()).not.toMatch(/Secret|Hidden Cove|Arezzo/);
}

async function expectTimeline(page) {
  await expect(tab(page, 'Timeline')).toHaveAttribute('aria-selected', 'true');
  await expect(text(page, 'Secret swim')).toBeVisible();
  await expect(page).toHaveURL('/');
}

test.describe('locking', () => {
  for (const [scenario, wall, monotonic] of [
    ['two minutes in the background', 120, 120],
    ['two minutes with the clock set back ten minutes', -480, 120],
    ['two minutes with the clock set back 100 seconds', 20, 120],
    ['two hours of device sleep', 7200, 5],
  ]) {
    test(`${scenario} locks, and cancelling keeps the content hidden`, async ({ app, page }) => {
      await openUnlockedApp(app);
      await app.background({ wall, monotonic });
      await expectLocked(page);
    });
  }

  test('no content renders before the lock screen at launch', async ({ app, page }) => {
    await page.addInitScript(() => {
      new MutationObserver(() => {
        window.hasRenderedContent ||= Boolean(document.querySelector('#root :is(img, [role=tab])'));
      }).observe(document, { childList: true, subtree: true });
    });
    await app.seed(ENTRIES, { settings: LOCK_ENABLED, standIns: { authResult: 'hangs' } });
    await expectLocked(page, 'Unlock');
    expect(await page.evaluate(() => window.hasRenderedContent)).toBe(false);
  });

  test('after a failed prompt, leaving briefly does not unlock', async ({ app, page }) => {
    await app.seed(ENTRIES, { settings: LOCK_ENABLED, standIns: { authResult: 'failure' } });
    await expect(text(page, 'could not confirm')).toBeVisible();
    await app.background(1);
    await app.background(1);
    await expectLocked(page);
    expect(await getAuthPrompts(app)).toHaveLength(1);
  });

  test('Back reveals nothing while locked', async ({ app, page }) => {
    await openUnlockedApp(app);
    await text(page, 'Secret swim').click();
    await expect(page).toHaveURL(/entry/);
    await app.background(120);
    await page.goBack();
    await expectLocked(page);
  });

  test('a deep link reveals nothing while locked and is dropped on unlock', async ({
    app,
    page,
  }) => {
    const entry = await openUnlockedApp(app);
    let pickerCount = 0;
    page.on('filechooser', () => pickerCount++);
    for (const path of [`/entry/${entry.id}`, '/capture', '/import', '/settings']) {
      await app.open({ path, standIns: { authResult: 'cancel' } });
      await expectLocked(page);
      await unlockApp(app);
      await expectTimeline(page);
    }
    expect(pickerCount).toBe(0);
  });

  test('the lock hides an open sheet', async ({ app, page }) => {
    await openUnlockedApp(app);
    await button(page, 'Choose month').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await app.background(120);
    await expectLocked(page);
  });

  test('the lock dismisses system sheets', async ({ app, page }) => {
    await openUnlockedApp(app);
    await page.evaluate(() => {
      window.phone.device.display.dismissSystemSheets = async () =>
        (window.hasDismissedSheets = true);
    });
    await app.background(120);
    await expect.poll(() => page.evaluate(() => window.hasDismissedSheets)).toBe(true);
  });

  test('the app switcher shows only the cover', async ({ app, page }) => {
    await openUnlockedApp(app);
    await button(page, 'Choose month').click();
    await app.setAppState('inactive');
    await expect(page.getByRole('heading', { name: 'Photo Journal' })).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
    expect((await app.observed()).coveredInSwitcher).toBe(true);
  });

  test('an open sheet keeps its state within the grace period', async ({ app, page }) => {
    await openUnlockedApp(app);
    await button(page, 'Choose month').click();
    await button(page, '2026').click();
    await app.background(30);
    await expect(page.getByRole('button', { name: '2026', expanded: true })).toBeVisible();
  });
});

test.describe('unlocking', () => {
  test('returns to the Timeline from an entry', async ({ app, page }) => {
    await openUnlockedApp(app);
    await text(page, 'Secret swim').click();
    await expect(button(page, 'Edit')).toBeVisible();
    await app.background(120);
    await expectLocked(page);
    await unlockApp(app);
    await expectTimeline(page);
  });

  test('resumes Compose, even when the autosave failed', async ({ app, page }) => {
    await openUnlockedApp(app);
    await app.pickPhoto(cameraButton(page));
    await expect(text(page, 'Arezzo')).toBeVisible();
    await app.standIns({ storage: 'full' });
    await radio(page, 'Great').click();
    await noteBox(page).fill('Secret plans');
    await expect(page.getByRole('alert')).toBeVisible();

    await app.background(120);
    await expectLocked(page);
    await unlockApp(app);

    await expect(noteBox(page)).toHaveValue('Secret plans');
    await expect(radio(page, 'Great')).toBeChecked();
  });

  test('resumes an edit, and Save returns to its entry', async ({ app, page }) => {
    await openUnlockedApp(app);
    await text(page, 'Secret swim').click();
    await button(page, 'Edit').click();
    await noteBox(page).fill('Secret swim at dawn');

    await app.background(120);
    await expectLocked(page);
    await unlockApp(app);
    await button(page, 'Save').click();

    await expect(button(page, 'Edit')).toBeVisible();
    await expect(text(page, 'Secret swim at dawn')).toHaveCount(1);
  });

  test('opens Compose with a photo that arrived while locked', async ({ app, page }) => {
    await openUnlockedApp(app, NO_GRACE_PERIOD);
    const [picker] = await Promise.all([
      page.waitForEvent('filechooser'),
      cameraButton(page).click(),
    ]);
    await app.background(5);
    await picker.setFiles({
      name: 'photo.jpg',
      mimeType: '',
      buffer: Buffer.from(await drawPhoto()),
    });
    await expect(page).toHaveURL(/compose/);
    await expectLocked(page);
    await unlockApp(app);
    await expect(noteBox(page)).toBeVisible();
  });

  test('opens Compose with a photo that was recovered at launch', async ({ app, page }) => {
    await openUnlockedApp(app);
    await app.killBehindCamera(cameraButton(page));
    await expect(page).toHaveURL(/compose/);
    await expectLocked(page);
    await unlockApp(app);
    await expect(noteBox(page)).toBeVisible();
  });

  test('accepts the passcode after biometrics were removed', async ({ app, page }) => {
    await app.seed(ENTRIES, { settings: LOCK_ENABLED, standIns: { enrolment: 'passcode' } });
    await expectTimeline(page);
    expect(await getAuthPrompts(app)).toMatchObject([{ allowPasscode: true }]);
  });

  test('shows a notice, then opens, after the passcode was removed', async ({ app, page }) => {
    await app.seed(ENTRIES, { settings: LOCK_ENABLED, standIns: { enrolment: 'none' } });
    await expect(text(page, 'This phone has no passcode')).toBeVisible();
    await button(page, 'Open journal').click();
    await expectTimeline(page);
  });
});

test.describe('the lock setting', () => {
  test('is disabled, with an explanation, when no biometrics are enrolled', async ({
    app,
    page,
  }) => {
    await app.open({ path: '/settings', standIns: { enrolment: 'passcode' } });
    await expect(getLockSwitch(page)).toBeDisabled();
    await expect(getLockSwitch(page)).toContainText('First set up a face or fingerprint');
  });

  test('turns on after a biometric prompt, with a grace period of 1 minute', async ({
    app,
    page,
  }) => {
    await app.open({ path: '/settings' });
    await getLockSwitch(page).click();
    await expect(radio(page, '1 minute')).toBeChecked();
    expect(await getAuthPrompts(app)).toMatchObject([{ allowPasscode: false }]);
  });

  test('stays off after a failed prompt', async ({ app, page }) => {
    await app.open({ path: '/settings', standIns: { authResult: 'failure' } });
    await getLockSwitch(page).click();
    await expect(text(page, 'The lock is still off')).toBeVisible();
    await expect(getLockSwitch(page)).not.toBeChecked();
  });

  test('stays on after a failed prompt', async ({ app, page }) => {
    await openUnlockedApp(app);
    await tab(page, 'Settings').click();
    await app.standIns({ authResult: 'failure' });
    await getLockSwitch(page).click();
    await expect(text(page, 'The lock is still on')).toBeVisible();
    await expect(getLockSwitch(page)).toBeChecked();
  });

  test('turns off with the passcode', async ({ app, page }) => {
    await app.seed(ENTRIES, { settings: LOCK_ENABLED, standIns: { enrolment: 'passcode' } });
    await tab(page, 'Settings').click();
    await getLockSwitch(page).click();
    await expect(getLockSwitch(page)).not.toBeChecked();
    expect((await app.observed()).coveredInSwitcher).toBe(false);
  });

  test('applies a longer grace period', async ({ app, page }) => {
    await openUnlockedApp(app);
    await tab(page, 'Settings').click();
    await radio(page, '5 minutes').click();
    await expect(radio(page, '5 minutes')).toBeChecked();
    await app.background(240);
    await expect(getLockSwitch(page)).toBeVisible();
  });

  test('does not lock the app when its own prompt backgrounds it', async ({ app, page }) => {
    await openUnlockedApp(app, NO_GRACE_PERIOD);
    await tab(page, 'Settings').click();
    await app.standIns({ authResult: 'hangs' });
    await getLockSwitch(page).click();
    await expect(getLockSwitch(page)).toBeHidden();
    await app.background(20);
    await app.standIns({ authResult: 'cancel' });
    await expect(getLockSwitch(page)).toBeChecked();
  });
});
