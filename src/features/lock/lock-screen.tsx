import { useMutation } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthResult } from '@/device/authenticator';
import { authenticateOwner } from '@/journal/owner';
import { useDevice } from '@/state/device';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { PrivacyCover } from './privacy-cover';

const TEXT_KEYS_BY_STATUS = {
  initial: { message: 'lock.locked', action: 'lock.unlock' },
  cancel: { message: 'lock.locked', action: 'common.tryAgain' },
  failure: { message: 'lock.notRecognised', action: 'common.tryAgain' },
  noPasscode: { message: 'lock.noPasscode', action: 'lock.openAnyway' },
} as const;

/** Prompts automatically once per mount. `useLock` receives a success as a prompt event. */
export function LockScreen({ canPrompt }: { canPrompt: boolean }) {
  const { t } = useTranslation();
  const device = useDevice();
  const [status, setStatus] = useState<keyof typeof TEXT_KEYS_BY_STATUS>('initial');

  const { mutate: requestUnlock, isPending } = useMutation({
    async mutationFn(): Promise<AuthResult | 'noPasscode'> {
      // With no passcode `authenticateOwner` succeeds silently, so the warning is shown first.
      const hasPasscode = (await device.authenticator.enrolment()) !== 'none';
      if (!hasPasscode && status !== 'noPasscode') return 'noPasscode';
      return authenticateOwner(device, t('lock.unlockReason'));
    },
    onSuccess(result) {
      if (result !== 'success') setStatus(result);
    },
    onError: () => setStatus('failure'),
  });

  const hasPrompted = useRef(false);
  useEffect(() => {
    if (!canPrompt || hasPrompted.current) return;
    hasPrompted.current = true;
    requestUnlock();
  }, [canPrompt, requestUnlock]);

  const { message, action } = TEXT_KEYS_BY_STATUS[status];
  return (
    <PrivacyCover
      footer={
        <Button
          icon={LockOpen}
          label={t(action)}
          busy={isPending}
          onPress={() => requestUnlock()}
        />
      }
    >
      <Notice kind="status" centered>
        {t(message)}
      </Notice>
    </PrivacyCover>
  );
}
