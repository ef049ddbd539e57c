import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRefusal } from '@/journal/import/refusal';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { DamagedBackup } from './damaged-backup';
import { Failure } from './failure';
import { FlowScreen } from './flow-screen';
import { ImportDone } from './import-done';
import { ImportPassword } from './import-password';
import { ImportSummary } from './import-summary';
import { useImport } from './use-import';
import { Working } from './working';

/** Opens the file picker at once, and stands behind it for a second try. */
export function ImportScreen() {
  const { t } = useTranslation();
  const { step, percent, chooseFile, cancel } = useImport();
  const onOpen = useEffectEvent(chooseFile);
  useEffect(() => onOpen(), []);

  const picking = step.name === 'reading' && percent === null;
  const chooseButton = (
    <Button label={t('backup.import.choose')} busy={picking} onPress={chooseFile} />
  );

  if (step.name === 'start' || picking) {
    return (
      <FlowScreen
        icon={ArchiveRestore}
        title={t('backup.import.title')}
        message={t('backup.import.message')}
        footer={chooseButton}
      />
    );
  }

  switch (step.name) {
    case 'reading':
    case 'writing':
      return (
        <Working
          icon={ArchiveRestore}
          title={t(`backup.import.${step.name}`)}
          percent={percent ?? 0}
          onCancel={cancel}
        />
      );
    case 'password':
      return <ImportPassword lastWasWrong={step.lastWasWrong} onAnswer={step.answer} />;
    case 'summary':
      return step.prepared.damage ? (
        <DamagedBackup
          damage={step.prepared.damage}
          intact={step.summary.entries}
          onChoose={step.answer}
        />
      ) : (
        <ImportSummary prepared={step.prepared} summary={step.summary} onChoose={step.answer} />
      );
    case 'done':
      return <ImportDone {...step.result} />;
    case 'failed':
      return (
        <FlowScreen
          icon={FileX}
          title={t(
            step.error instanceof ImportRefusal ? 'backup.import.invalid' : 'backup.import.failed',
          )}
          footer={chooseButton}
        >
          <Failure error={step.error} />
          <Text color="muted" centered>
            {t('backup.import.unchanged')}
          </Text>
        </FlowScreen>
      );
  }
}
