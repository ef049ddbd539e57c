import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentProps } from 'react';

import { IconButton } from './button';
import { ConfirmSheet } from './confirm-sheet';

type Props = { label: string } & Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'>;

/** A bin that asks before anything goes into it. */
export function TrashButton({ label, ...question }: Props) {
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <IconButton label={label} icon={Trash} size={20} onPress={() => setConfirming(true)} />
      {confirming && <ConfirmSheet {...question} onClose={() => setConfirming(false)} />}
    </>
  );
}
