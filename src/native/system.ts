import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Linking } from 'react-native';

import type { System } from '@/device/system';

export const system: System = {
  region() {
    const locales = getLocales();
    const [{ languageTag, temperatureUnit }] = locales;
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    // Android keeps the user's own choice of unit in the tag, as in "en-US-u-mu-celsius".
    const unit = /-u-.*\bmu-(\w+)/.exec(languageTag)?.[1] ?? temperatureUnit;
    return {
      locales: locales.map((locale) => locale.languageTag.replace(/-u-.*/, '')),
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      uses24HourClock: uses24hourClock,
      tempUnit: unit?.startsWith('fahrenhe') ? 'F' : 'C',
    };
  },
  newId: () => randomUUID(),
  openSettings: () => Linking.openSettings(),
};
