import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/ui/confirm-sheet';

interface Props {
  /** The latest writing is in no draft. */
  atRisk: boolean;
  /** It was saved or discarded after all. */
  isFinished: () => boolean;
}

/** Leaving Compose needs no question, except when the autosave has failed. */
export function LeaveGuard({ atRisk, isFinished }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(atRisk, ({ data }) =>
    isFinished() ? navigation.dispatch(data.action) : setWayOut(data.action),
  );

  if (!wayOut) return null;
  return (
    <ConfirmSheet
      title={t('compose.leaveTitle')}
      message={t('compose.leaveMessage')}
      confirmLabel={t('compose.leave')}
      onConfirm={() => navigation.dispatch(wayOut)}
      onClose={() => setWayOut(null)}
    />
  );
}
