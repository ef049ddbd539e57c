import type { Device } from '@/device/device';

/** Asks the phone whether its owner is there. A phone with no passcode has no way to object. */
export async function confirmOwner({ authenticator }: Device, reason: string): Promise<boolean> {
  if ((await authenticator.enrolment()) === 'none') return true;
  return (await authenticator.authenticate({ reason, allowPasscode: true })) === 'success';
}
