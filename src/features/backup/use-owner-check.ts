import { useTranslation } from 'react-i18next';

import { confirmOwner } from '@/journal/owner';
import { useAction } from '@/state/action';
import { useSettings } from '@/state/settings';

/** With the lock on, asks the phone for its owner again before going on. */
export function useOwnerCheck() {
  const { t } = useTranslation();
  const { lockEnabled } = useSettings();
  return useAction((journal, goOn: () => void) =>
    journal.once('owner check', async () => {
      const { device } = journal;
      if (!lockEnabled || (await confirmOwner(device, t('recovery.checkReason')))) goOn();
      else device.feedback.toast(t('recovery.checkFailed'), 'error');
    }),
  ).mutate;
}
