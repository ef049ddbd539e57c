import { getLocales } from 'expo-localization';
import type { Display, System } from '@/device/system';
import { feedback } from '@/native/feedback';
import { observed } from './state';

/** Firefox has no `getWeekInfo`. */
type WeekLocale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export const system: System = {
  region() {
    const week = (new Intl.Locale(navigator.language) as WeekLocale).getWeekInfo?.();
    return {
      locales: navigator.languages,
      firstWeekday: (week?.firstDay ?? 1) % 7,
      uses24HourClock: null,
      tempUnit: getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    };
  },
  newId: () => crypto.randomUUID(),
  async openSettings() {
    observed.set({ settingsOpened: observed.get().settingsOpened + 1 });
    feedback.toast('In a browser, permissions are in the panel beside the app', 'done');
  },
};

export const display: Display = {
  keepAwake: async (keptAwake) => observed.set({ keptAwake }),
  coverInSwitcher: async (coveredInSwitcher) => observed.set({ coveredInSwitcher }),
  // Sharing is a download here, so there is no sheet to dismiss.
  dismissSystemSheets: async () => {},
};
