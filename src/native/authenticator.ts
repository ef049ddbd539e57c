import * as Auth from 'expo-local-authentication';

import type { Authenticator } from '@/device/authenticator';

const CANCELS: Auth.LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export const authenticator: Authenticator = {
  async enrolment() {
    // Asked first because the level drops to "passcode" while iOS has biometrics locked out.
    if (await Auth.isEnrolledAsync()) return 'biometrics';
    return (await Auth.getEnrolledLevelAsync()) === Auth.SecurityLevel.NONE ? 'none' : 'passcode';
  },

  async authenticate({ reason, allowPasscode, cancelLabel }) {
    try {
      // The security level stays at its default: Android 9 and 10 crash on "strong" with a passcode.
      const result = await Auth.authenticateAsync({
        promptMessage: reason,
        cancelLabel,
        disableDeviceFallback: !allowPasscode,
        // An empty label hides a passcode button that would do nothing.
        ...(!allowPasscode && { fallbackLabel: '' }),
      });
      if (result.success) return 'success';
      return CANCELS.includes(result.error) ? 'cancel' : 'failure';
    } catch {
      return 'failure';
    }
  },
};
