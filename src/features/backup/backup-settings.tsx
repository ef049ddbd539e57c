import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Import from 'lucide-react-native/icons/import';
import { useTranslation } from 'react-i18next';

import { openOtherAppImport } from '@/features/common/navigation';
import { useIsEmpty } from '@/state/queries';
import { ActionRow, Section } from '@/ui/rows';

import { LastBackupRow, SpaceUsedRow } from './backup-status';

export function BackupSettings() {
  const { t } = useTranslation();
  const isEmpty = useIsEmpty();
  return (
    <Section title={t('backup.settings.title')}>
      <LastBackupRow />
      <ActionRow
        icon={Archive}
        label={t('backup.settings.export')}
        detail={isEmpty ? t('backup.settings.nothingToExport') : undefined}
        disabled={isEmpty}
        onPress={() => router.navigate('/export')}
      />
      <ActionRow
        icon={ArchiveRestore}
        label={t('backup.settings.import')}
        onPress={() => router.navigate('/import')}
      />
      <ActionRow
        icon={Import}
        label={t('otherApps.title')}
        detail={t('otherApps.apps')}
        onPress={openOtherAppImport}
      />
      <SpaceUsedRow />
    </Section>
  );
}
