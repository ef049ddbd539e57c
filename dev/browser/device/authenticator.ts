import type { Authenticator } from '@/device/authenticator';
import { answerOf, observed, standIns } from './state';
import { lifecycle, setAppState } from './time';

export const authenticator: Authenticator = {
  enrolment: async () => standIns.get().enrolment,

  async authenticate(prompt) {
    observed.set({ authPrompts: [...observed.get().authPrompts, prompt] });
    const enrolment = await authenticator.enrolment();
    if (enrolment === 'none') return 'failure';
    if (enrolment === 'passcode' && !prompt.allowPasscode) return 'failure';

    // As on iOS, the app is inactive behind the prompt until just after the answer.
    if (lifecycle.current() === 'active') setAppState('inactive');
    const result = await answerOf('authResult');
    setTimeout(() => lifecycle.current() === 'inactive' && setAppState('active'));
    return result;
  },
};
