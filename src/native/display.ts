import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Display } from '@/device/system';

import { ios } from './ios';

const FULL_BLUR = 1;

const secureKeys: string[] = [];

async function secureWindow(on: boolean) {
  if (on) {
    // The library skips a key that it knows, even if Android has made a new window since.
    const key = `cover-${secureKeys.length}`;
    secureKeys.push(key);
    await ScreenCapture.preventScreenCaptureAsync(key);
  } else {
    await Promise.all(
      secureKeys.splice(0).map((key) => ScreenCapture.allowScreenCaptureAsync(key)),
    );
  }
}

const blurWhenInactive = (on: boolean) =>
  on
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
    : ScreenCapture.disableAppSwitcherProtectionAsync();

export const display: Display = {
  keepAwake: (on) => (on ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  coverInSwitcher: Platform.OS === 'ios' ? blurWhenInactive : secureWindow,
  dismissSystemSheets: async () => ios?.dismissSystemSheets(),
};
