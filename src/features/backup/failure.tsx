import { mapValues } from 'es-toolkit/object/mapValues';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/locale';
import { NoRoomError } from '@/journal/import/job';
import { ImportRefusal } from '@/journal/import/refusal';
import { describeError } from '@/state/action';
import { Notice } from '@/ui/notice';

/** Why an export or an import did not happen. */
export function Failure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const format = useFormat();

  function describe() {
    if (error instanceof NoRoomError)
      return t('backup.noRoom', { size: format.bytes(error.lackingBytes) });
    if (!(error instanceof ImportRefusal)) return describeError(t, error);
    const replace = mapValues(error.details, (value) =>
      typeof value === 'number' ? format.number(value) : value,
    );
    return t(`backup.refusal.${error.reason}`, { replace });
  }

  return <Notice centered>{describe()}</Notice>;
}
