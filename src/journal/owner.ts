import type { AuthOptions, AuthResult } from '@/device/authenticator';
import type { Device } from '@/device/device';
import type { PromptEvent } from '@/domain/lock';

type PromptListener = (event: PromptEvent) => void;

const promptListeners = new Set<PromptListener>();

function emitPromptEvent(event: PromptEvent) {
  for (const listener of promptListeners) listener(event);
}

/** Returns a function that unsubscribes `listener`. */
export function subscribeToPrompts(listener: PromptListener): () => void {
  promptListeners.add(listener);
  return () => promptListeners.delete(listener);
}

/** A system prompt can background the app. These events keep the lock from treating that as leaving. */
export async function trackPrompt<T>(showPrompt: () => Promise<T>): Promise<T> {
  emitPromptEvent('promptOpened');
  try {
    return await showPrompt();
  } finally {
    emitPromptEvent('promptClosed');
  }
}

function showAuthPrompt(device: Device, options: AuthOptions) {
  return trackPrompt(async () => {
    const result = await device.authenticator.authenticate(options);
    if (result === 'success') emitPromptEvent('authenticated');
    return result;
  });
}

export const authenticateWithBiometrics = (
  device: Device,
  reason: string,
  cancelLabel: string,
): Promise<AuthResult> => showAuthPrompt(device, { reason, cancelLabel, allowPasscode: false });

/** Accepts biometrics or the passcode. Succeeds without a prompt if the phone has no passcode. */
export async function authenticateOwner(device: Device, reason: string): Promise<AuthResult> {
  if ((await device.authenticator.enrolment()) === 'none') {
    emitPromptEvent('authenticated');
    return 'success';
  }
  return showAuthPrompt(device, { reason, allowPasscode: true });
}

export const confirmOwner = async (device: Device, reason: string): Promise<boolean> =>
  (await authenticateOwner(device, reason)) === 'success';
