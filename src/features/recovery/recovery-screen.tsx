import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenProblem } from '@/journal/open';
import { confirmOwner } from '@/journal/owner';
import { savePhotosOut, setJournalAside } from '@/journal/rescue';
import { describeError } from '@/state/action';
import { useDevice } from '@/state/device';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Emblem, EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

export function RecoveryScreen({
  problem,
  onRetry,
}: {
  problem: OpenProblem;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const device = useDevice();
  const [busy, setBusy] = useState(false);
  const [confirming, setConfirming] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  /** The lock setting cannot be read, so the lock counts as on. */
  function asOwner(rescue: () => Promise<void>) {
    setFailure(null);
    setBusy(true);
    confirmOwner(device, t('recovery.checkReason'))
      .then((confirmed) => (confirmed ? rescue() : setFailure(t('recovery.checkFailed'))))
      .catch((error: unknown) => setFailure(describeError(t, error)))
      .finally(() => setBusy(false));
  }

  async function savePhotos() {
    if ((await savePhotosOut(device)) === 'saved')
      device.feedback.toast(t('recovery.photosSaved'), 'done');
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.tryAgain')} disabled={busy} onPress={onRetry} />
          <Button
            kind="secondary"
            label={t('recovery.savePhotos')}
            busy={busy}
            onPress={() => asOwner(savePhotos)}
          />
          <Button
            kind="quiet"
            label={t('recovery.startAfresh')}
            disabled={busy}
            onPress={() => setConfirming(true)}
          />
        </>
      }
    >
      <EmptyState
        picture={<Emblem icon={LifeBuoy} />}
        title={t(`recovery.${problem}.title`)}
        message={t(`recovery.${problem}.message`)}
      >
        {failure ? <Notice centered>{failure}</Notice> : null}
      </EmptyState>
      {confirming && (
        <ConfirmSheet
          title={t('recovery.startAfreshTitle')}
          message={t('recovery.startAfreshMessage')}
          confirmLabel={t('recovery.startAfresh')}
          onConfirm={() => asOwner(() => setJournalAside(device).then(onRetry))}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
