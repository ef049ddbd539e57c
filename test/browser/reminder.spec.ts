import { expect, test } from './support';
import { button, finishEntry, noteBox, radio, rows, startEntry, text } from './support/controls';

const REMINDER_ENABLED = { reminderEnabled: true };

const getReminderSwitch = (page) => page.getByRole('switch', { name: 'Daily reminder' });
const getPermissionNotice = (page) => text(page, 'Notifications are turned off');
const getSchedule = async (app) => (await app.observed()).scheduled;
const selectOption = (page, group, name) =>
  radio(page.getByRole('radiogroup', { name: group }), name).click();

const expectNextReminder = (app, time: string) =>
  expect.poll(async () => (await getSchedule(app))[0]?.at).toBe(Date.parse(time));

test.describe('scheduling', () => {
  test('the reminder is off until enabled, then defaults to 20:00', async ({ app, page }) => {
    await app.open({ path: '/settings' });
    await expect(getReminderSwitch(page)).not.toBeChecked();
    await getReminderSwitch(page).click();
    await expectNextReminder(app, '2026-06-03T20:00+02:00');
  });

  test('disabling it clears the schedule', async ({ app, page }) => {
    await app.open({ path: '/settings', settings: REMINDER_ENABLED });
    await expectNextReminder(app, '2026-06-03T20:00+02:00');
    await getReminderSwitch(page).click();
    await expect.poll(() => getSchedule(app)).toEqual([]);
  });

  test('it follows the selected time', async ({ app, page }) => {
    await app.open({ path: '/settings', settings: REMINDER_ENABLED });
    await button(page, 'Reminder time').click();
    await selectOption(page, 'Hour', '07');
    await selectOption(page, 'Minute', '35');
    await button(page, 'Remind me at 07:35').click();
    await expectNextReminder(app, '2026-06-04T07:35+02:00');
  });

  test("saving an entry cancels today's reminder", async ({ app, page }) => {
    await app.open({ settings: REMINDER_ENABLED });
    await expectNextReminder(app, '2026-06-03T20:00+02:00');
    await startEntry(app);
    await finishEntry(page);
    await expectNextReminder(app, '2026-06-04T20:00+02:00');
  });

  test("deleting today's only entry restores its reminder", async ({ app, page }) => {
    await app.seed([{ dayKey: '2026-06-03' }], { settings: REMINDER_ENABLED });
    await expectNextReminder(app, '2026-06-04T20:00+02:00');
    await rows(page).click();
    await button(page, 'Delete').click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await expectNextReminder(app, '2026-06-03T20:00+02:00');
  });

  test('notifications contain no journal content', async ({ app }) => {
    const entry = { dayKey: '2026-06-02', note: 'Secret swim', placeName: 'Hidden Cove' };
    await app.seed([entry], { settings: REMINDER_ENABLED });
    await expectNextReminder(app, '2026-06-03T20:00+02:00');
    expect(JSON.stringify(await getSchedule(app))).not.toMatch(/Secret|Hidden/);
  });

  test('the schedule advances at midnight', async ({ app, page }) => {
    await app.open({ settings: REMINDER_ENABLED });
    await expectNextReminder(app, '2026-06-03T20:00+02:00');
    await page.clock.fastForward('10:00:00');
    await expectNextReminder(app, '2026-06-04T20:00+02:00');
    expect(await getSchedule(app)).toHaveLength(60);
  });

  test('the schedule follows a time zone change', async ({ app, page }) => {
    await app.open({ settings: REMINDER_ENABLED });
    await expectNextReminder(app, '2026-06-03T20:00+02:00');
    await page.evaluate(() => {
      window.phone.device.clock.timeZone = () => 'Asia/Tokyo';
    });
    await app.background(1);
    await expectNextReminder(app, '2026-06-04T20:00+09:00');
  });
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('12 AM is midnight', async ({ app, page }) => {
    await app.open({ path: '/settings', settings: REMINDER_ENABLED });
    await button(page, 'Reminder time').click();
    await selectOption(page, 'Hour', '12');
    await selectOption(page, 'noon', 'AM');
    await button(page, /Remind me at 12:00\sAM/).click();
    await expectNextReminder(app, '2026-06-04T00:00+02:00');
  });
});

test.describe('the notification permission', () => {
  async function denyPermission(app) {
    await app.open({ path: '/settings', standIns: { notifications: 'refused' } });
    await getReminderSwitch(app.page).click();
    await expect(getPermissionNotice(app.page)).toBeVisible();
  }

  test('a denial is explained and leaves the reminder off', async ({ app, page }) => {
    await denyPermission(app);
    await expect(getReminderSwitch(page)).not.toBeChecked();
  });

  test('granting it in the system settings enables the reminder', async ({ app, page }) => {
    await denyPermission(app);
    await button(page, 'Open settings').click();
    await expect.poll(async () => (await app.observed()).settingsOpened).toBe(1);
    await app.standIns({ notifications: 'allowed' });
    await app.background(10);
    await expect(getReminderSwitch(page)).toBeChecked();
    await expect(getPermissionNotice(page)).toBeHidden();
  });

  test('revoking it later is explained', async ({ app, page }) => {
    await app.open({ path: '/settings', settings: REMINDER_ENABLED });
    await app.standIns({ notifications: 'refused' });
    await app.background(10);
    await expect(getPermissionNotice(page)).toBeVisible();
  });
});

test.describe('tapping a notification', () => {
  const LOCKED_LAUNCH = { settings: { ...REMINDER_ENABLED, lockEnabled: true } };

  async function expectCameraAfterUnlock(app) {
    await expect(button(app.page, 'Try again')).toBeVisible();
    await expect(app.page).toHaveURL('/');
    await app.standIns({ authResult: 'success' });
    await app.pickPhoto(button(app.page, 'Try again'));
    await expect(noteBox(app.page)).toBeVisible();
  }

  test('opens the camera after unlocking, from a cold start', async ({ app }) => {
    await app.open({
      ...LOCKED_LAUNCH,
      standIns: { authResult: 'cancel' },
      fromNotification: true,
    });
    await expectCameraAfterUnlock(app);
  });

  test('opens the camera after unlocking, from the background', async ({ app, page }) => {
    await app.open(LOCKED_LAUNCH);
    await expect(text(page, 'Your first moment starts here')).toBeVisible();
    await app.standIns({ authResult: 'cancel' });
    await app.setAppState('background');
    await app.tapNotification();
    await app.background(3600);
    await expectCameraAfterUnlock(app);
  });

  test('hides an open sheet', async ({ app, page }) => {
    await app.open({ path: '/settings', settings: REMINDER_ENABLED });
    await button(page, 'Reminder time').click();
    await app.pickPhoto(() => app.tapNotification());
    await expect(noteBox(page)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('does not interrupt Compose', async ({ app, page }) => {
    await app.open({ settings: REMINDER_ENABLED });
    await startEntry(app);
    await noteBox(page).fill('Half a thought');
    await app.tapNotification();
    await radio(page, 'Good').click();
    await expect(noteBox(page)).toHaveValue('Half a thought');
  });
});
