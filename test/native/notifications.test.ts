import { expect, test, vi } from 'vitest';

import { loadAdapter } from './phone';

const load = async (library) =>
  (await loadAdapter('notifications', 'android', { 'expo-notifications': library })).notifications;

test('of two overlapping schedules the later stands, less what is already due', async () => {
  const scheduled = [];
  const notifications = await load({
    AndroidImportance: { DEFAULT: 5 },
    setNotificationChannelAsync: async () => {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    cancelAllScheduledNotificationsAsync: async () => scheduled.splice(0),
    dismissAllNotificationsAsync: async () => {},
    scheduleNotificationAsync: async ({ content }) => scheduled.push(content.title),
  });
  const inHours = (hours) => ({ at: Date.now() + hours * 3_600_000, title: `${hours}`, body: '' });
  await Promise.all([
    notifications.replaceAll([1, 2].map(inHours)),
    notifications.replaceAll([0, 3].map(inHours)),
  ]);
  expect(scheduled).toEqual(['3']);
});

test('each tap is reported once, and a plain launch not at all', async () => {
  const response = (identifier) => ({ notification: { request: { identifier } } });
  const addListener = vi.fn();
  const notifications = await load({
    addNotificationResponseReceivedListener: addListener,
    getLastNotificationResponse: () => response('reminder-1'),
    clearLastNotificationResponse: () => {},
  });
  const tapped = vi.fn();
  notifications.onTap(tapped);
  expect(tapped).toHaveBeenCalledTimes(1);
  for (const id of ['reminder-1', null, 'reminder-2']) addListener.mock.lastCall[0](response(id));
  expect(tapped).toHaveBeenCalledTimes(2);
});

test("notifications that are off in Android's settings count as refused", async () => {
  const notifications = await load({
    getPermissionsAsync: async () => ({ granted: true, status: 'denied' }),
  });
  expect(await notifications.hasPermission()).toBe(false);
});

const REMINDER_TIME = Date.parse('2099-12-31T23:30Z');

async function getScheduledTrigger(os) {
  const scheduleNotificationAsync = vi.fn();
  const { notifications } = await loadAdapter('notifications', os, {
    '@/native/clock': { clock: { timeZone: () => 'Asia/Tokyo' } },
    'expo-notifications': {
      AndroidImportance: { DEFAULT: 5 },
      setNotificationChannelAsync: async () => {},
      SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
      cancelAllScheduledNotificationsAsync: async () => {},
      dismissAllNotificationsAsync: async () => {},
      scheduleNotificationAsync,
    },
  });
  await notifications.replaceAll([{ at: REMINDER_TIME, title: '', body: '' }]);
  return scheduleNotificationAsync.mock.lastCall[0].trigger;
}

test('iOS receives a local date and time without a time zone', async () => {
  const expected = { type: 'calendar', year: 2100, month: 1, day: 1, hour: 8, minute: 30 };
  expect(await getScheduledTrigger('ios')).toEqual(expected);
});

test('Android receives a fixed instant', async () => {
  expect(await getScheduledTrigger('android')).toMatchObject({ type: 'date', date: REMINDER_TIME });
});
