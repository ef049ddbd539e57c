import { useLocalSearchParams } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportGuide } from '@/features/other-apps/export-guide';
import { MoodMappingForm } from '@/features/other-apps/mood-mapping-form';
import { ImportRefusal, isOtherAppCause } from '@/journal/import/refusal';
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

function getFailureTitleKey(error: unknown, isFromOtherApp: boolean) {
  if (!(error instanceof ImportRefusal)) return 'backup.import.failed';
  return isFromOtherApp || isOtherAppCause(error.reason)
    ? 'otherApps.invalid'
    : 'backup.import.invalid';
}

const isUnknownFormatError = (error: unknown) =>
  error instanceof ImportRefusal && ['notZip', 'noManifest'].includes(error.reason);

/** Opens the file picker on mount. With `source=otherApp` it shows the export guide first. */
export function ImportScreen() {
  const { t } = useTranslation();
  const { step, percent, chooseFile, cancel } = useImport();
  const isFromOtherApp = useLocalSearchParams().source === 'otherApp';
  const onMount = useEffectEvent(() => {
    if (!isFromOtherApp) chooseFile();
  });
  useEffect(() => onMount(), []);

  const picking = step.name === 'reading' && percent === null;
  const chooseButton = (
    <Button label={t('backup.import.choose')} busy={picking} onPress={chooseFile} />
  );

  if (isFromOtherApp && step.name === 'failed' && isUnknownFormatError(step.error))
    return <ExportGuide showFormatError footer={chooseButton} />;

  if (step.name === 'start' || picking) {
    if (isFromOtherApp) return <ExportGuide footer={chooseButton} />;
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
    case 'moodMapping':
      return <MoodMappingForm customMoods={step.customMoods} onSubmit={step.answer} />;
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
          title={t(getFailureTitleKey(step.error, isFromOtherApp))}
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
