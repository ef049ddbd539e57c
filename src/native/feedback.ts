import { toast } from 'burnt';
import { noop } from 'es-toolkit/function/noop';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Feedback } from '@/device/system';

const SECONDS = { done: 2.5, error: 5 };

// Burnt multiplies its duration by 1000 and passes it where Android expects LENGTH_LONG, which is 1.
const ANDROID_LONG = 0.001;

// An iOS toast cuts its text after two short lines, and has room for more without its icon.
const FITS_BESIDE_ICON = 36;

function playHaptic(kind: 'selection' | 'success') {
  if (Platform.OS === 'android') {
    // Unlike the other calls, this one obeys the phone's touch-feedback setting.
    const { Clock_Tick, Confirm } = Haptics.AndroidHaptics;
    return Haptics.performAndroidHapticsAsync(kind === 'selection' ? Clock_Tick : Confirm);
  }
  return kind === 'selection'
    ? Haptics.selectionAsync()
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export const feedback: Feedback = {
  toast(title, kind) {
    const duration = Platform.OS === 'android' ? ANDROID_LONG : SECONDS[kind];
    const crowded = Platform.OS === 'ios' && title.length > FITS_BESIDE_ICON;
    toast({ title, preset: crowded ? 'none' : kind, duration });
    // TalkBack announces a system toast by itself; Burnt's iOS view posts no announcement.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
  },
  haptic(kind) {
    // A phone that lacks the effect rejects.
    playHaptic(kind).catch(noop);
  },
};
