import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from '@/ui/confirm-sheet';

interface Props {
  enabled?: boolean;
  /** Checked at navigation time, which can precede the render that would clear `enabled`. */
  isFinished?: () => boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks for confirmation before a button, Back or a swipe removes the screen. */
export function LeaveGuard({ enabled = true, isFinished, ...sheetProps }: Props) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(enabled, ({ data }) => {
    if (isFinished?.()) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  return (
    <ConfirmSheet
      {...sheetProps}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
