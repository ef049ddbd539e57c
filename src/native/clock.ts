import { getCalendars } from 'expo-localization';

import type { Clock } from '@/device/system';

export const clock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  // Hermes' Date keeps the old zone after travel, so ask the system.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
