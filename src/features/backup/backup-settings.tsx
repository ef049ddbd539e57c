import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { ActionRow, Section } from '@/ui/rows';

export function BackupSettings() {
  const { t } = useTranslation();
  return (
    <Section title={t('backup.settings.title')}>
      <ActionRow
        icon={ArchiveRestore}
        label={t('backup.settings.import')}
        onPress={() => router.navigate('/import')}
      />
    </Section>
  );
}
