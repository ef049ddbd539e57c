import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAllData } from '@/journal/backup/delete-all';
import { useAction } from '@/state/action';
import { useDevice } from '@/state/device';
import { Button } from '@/ui/button';
import { ActionRow, Section } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

import { Failure } from './failure';
import { useNotBackedUp } from './use-not-backed-up';
import { useOwnerCheck } from './use-owner-check';

/** The same in every language. */
const WORD = 'DELETE';

export function DeleteAllSetting() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Section>
      <ActionRow
        danger
        icon={Trash}
        label={t('backup.deleteAll.open')}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteAllSheet onClose={() => setAsking(false)} />}
    </Section>
  );
}

function DeleteAllSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const asOwner = useOwnerCheck();
  const count = useNotBackedUp();
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error } = useAction(deleteAllData, () => {
    feedback.toast(t('backup.deleteAll.done'), 'done');
    onClose();
  });

  return (
    <Sheet
      title={t('backup.deleteAll.title')}
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label={t('backup.deleteAll.confirm')}
          disabled={typed.normalize('NFKC').trim() !== WORD}
          busy={isPending}
          onPress={() => asOwner(() => mutate())}
        />
      }
    >
      <Text color="muted">{t('backup.deleteAll.message')}</Text>
      {count ? <Text strong>{t('backup.notBackedUp', { count })}</Text> : null}
      <TextField
        label={t('backup.deleteAll.typeWord', { word: WORD })}
        value={typed}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setTyped}
      />
      {error && <Failure error={error} />}
    </Sheet>
  );
}
