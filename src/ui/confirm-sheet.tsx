import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button kind="danger" label={confirmLabel} onPress={handleConfirm} />
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}
