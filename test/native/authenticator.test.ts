import { expect, test } from 'vitest';

import { loadAdapter } from './phone';

const load = async (library) =>
  (await loadAdapter('authenticator', 'ios', { 'expo-local-authentication': library }))
    .authenticator;

test.each([
  ['success', async () => ({ success: true })],
  ['cancel', async () => ({ success: false, error: 'system_cancel' })],
  ['failure', async () => ({ success: false, error: 'unknown: -1004' })],
  ['failure', () => Promise.reject(new Error('No activity'))],
])('a prompt ends in %s', async (expected, authenticateAsync) => {
  const authenticator = await load({ authenticateAsync });
  expect(await authenticator.authenticate({ reason: 'Unlock', allowPasscode: true })).toBe(
    expected,
  );
});

test.each([
  [true, 1, 'biometrics'],
  [false, 1, 'passcode'],
  [false, 0, 'none'],
])('enrolled: %s at level %i is "%s"', async (enrolled, level, expected) => {
  const authenticator = await load({
    SecurityLevel: { NONE: 0 },
    isEnrolledAsync: async () => enrolled,
    getEnrolledLevelAsync: async () => level,
  });
  expect(await authenticator.enrolment()).toBe(expected);
});
