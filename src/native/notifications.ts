import { Mutex } from 'es-toolkit/promise';
import * as Native from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '@/device/notifications';

const CHANNEL = 'reminder';

/** iOS rounds the time down to a second, and rejects one that has then passed. */
const LEAST_NOTICE_MS = 2000;

const replacing = new Mutex();
let lastTapped: string | undefined;

// On Android `granted` stays true when the user turns the app's notifications off.
const isGranted = ({ status }: Native.NotificationPermissionsStatus) => status === 'granted';

async function schedule({ at, title, body }: LocalNotification) {
  if (at < Date.now() + LEAST_NOTICE_MS) return;
  await Native.scheduleNotificationAsync({
    identifier: `${CHANNEL}-${at}`,
    content: { title, body, sound: true },
    trigger: { type: Native.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
  });
}

export const notifications: Notifications = {
  hasPermission: async () => isGranted(await Native.getPermissionsAsync()),

  async requestPermission(channelName) {
    if (Platform.OS === 'android') {
      await Native.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: Native.AndroidImportance.DEFAULT,
      });
    }
    return isGranted(
      await Native.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async replaceAll(upcoming) {
    await replacing.acquire();
    try {
      await Native.cancelAllScheduledNotificationsAsync();
      await Native.dismissAllNotificationsAsync();
      for (const notification of upcoming) await schedule(notification);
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
