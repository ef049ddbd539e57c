import { Mutex } from 'es-toolkit/promise/mutex';
import * as Native from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '@/device/notifications';
import { MINUTE_MS } from '@/domain/days';
import { utcOffsetIn } from '@/domain/zones';

import { clock } from './clock';

const CHANNEL = 'reminder';

/** iOS rounds the time down to a second, and rejects one that has then passed. */
const LEAST_NOTICE_MS = 2000;

const replacing = new Mutex();
let lastTapped: string | undefined;

// On Android `granted` stays true when the user turns the app's notifications off.
const isGranted = ({ status }: Native.NotificationPermissionsStatus) => status === 'granted';

async function ensureChannel(name: string) {
  if (Platform.OS !== 'android') return;
  await Native.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Native.AndroidImportance.DEFAULT,
  });
}

function createTrigger(time: number, timeZone: string): Native.NotificationTriggerInput {
  const { CALENDAR, DATE } = Native.SchedulableTriggerInputTypes;
  // On Android the library converts every trigger to a fixed instant.
  if (Platform.OS === 'android') return { type: DATE, date: time, channelId: CHANNEL };
  // A calendar trigger without `timezone` fires at this local time in whichever zone is current.
  const localTime = new Date(time + utcOffsetIn(timeZone, time) * MINUTE_MS);
  return {
    type: CALENDAR,
    year: localTime.getUTCFullYear(),
    month: localTime.getUTCMonth() + 1,
    day: localTime.getUTCDate(),
    hour: localTime.getUTCHours(),
    minute: localTime.getUTCMinutes(),
  };
}

async function scheduleNotification({ at, title, body }: LocalNotification, timeZone: string) {
  if (at < Date.now() + LEAST_NOTICE_MS) return;
  await Native.scheduleNotificationAsync({
    identifier: `${CHANNEL}-${at}`,
    content: { title, body, sound: true },
    trigger: createTrigger(at, timeZone),
  });
}

export const notifications: Notifications = {
  hasPermission: async () => isGranted(await Native.getPermissionsAsync()),

  async requestPermission(channelName) {
    await ensureChannel(channelName);
    return isGranted(
      await Native.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async replaceAll(upcoming, channelName) {
    await replacing.acquire();
    try {
      await Native.cancelAllScheduledNotificationsAsync();
      await Native.dismissAllNotificationsAsync();
      // A transfer to a new phone restores the reminder setting without the channel.
      if (upcoming.length > 0) await ensureChannel(channelName);
      const timeZone = clock.timeZone();
      for (const notification of upcoming) await scheduleNotification(notification, timeZone);
    } finally {
      replacing.release();
    }
  },

  onTap(listener) {
    const report = (response: Native.NotificationResponse | null) => {
      const id = response?.notification.request.identifier;
      // The launching tap can arrive both ways, and Android makes a response of any launch extras.
      if (!id?.startsWith(CHANNEL) || id === lastTapped) return;
      lastTapped = id;
      Native.clearLastNotificationResponse();
      listener();
    };
    const subscription = Native.addNotificationResponseReceivedListener(report);
    report(Native.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
