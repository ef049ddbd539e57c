import type { Clock } from '@/device/system';

export const clock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  // Hermes' Date keeps the old zone after travel. A new formatter asks the system, and gives a name
  // that other formatters accept, which iOS's own name for the zone may not be.
  timeZone: () => new Intl.DateTimeFormat('en-US').resolvedOptions().timeZone,
};
