import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/domain/entry';
import { useFormat } from '@/i18n/locale';
import { exportBackup, type Backup } from '@/journal/backup/export';
import { discardBackup } from '@/journal/backup/hand-over';
import { useJournal } from '@/state/journal';
import { useTempUnit } from '@/state/settings';

import { renderAlbum } from './album/album';
import { useJob } from './use-job';

type ExportStep =
  { name: 'start'; error?: unknown } | { name: 'packing' } | { name: 'ready'; backup: Backup };

export function useExport() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const tempUnit = useTempUnit();
  const journal = useJournal();
  const { percent, start, cancel } = useJob();
  const [step, setStep] = useState<ExportStep>({ name: 'start' });

  function album(entries: readonly Entry[]) {
    const timeZone = journal.device.clock.timeZone();
    return renderAlbum(entries, { t, language: i18n.language, format, tempUnit, timeZone });
  }

  function pack(password?: string) {
    const job = start();
    setStep({ name: 'packing' });
    exportBackup(journal, { ...job, password, renderAlbum: album }).then(
      (backup) => {
        job.signal.addEventListener('abort', () => void discardBackup(journal, backup));
        setStep({ name: 'ready', backup });
      },
      (error: unknown) => setStep({ name: 'start', error: job.signal.aborted ? undefined : error }),
    );
  }

  return { step, percent, pack, cancel };
}
