import { useTranslation } from 'react-i18next';

import { BackupSettings } from '@/features/backup/backup-settings';
import { DeleteAllSetting } from '@/features/backup/delete-all-setting';
import { LockSettings } from '@/features/lock/lock-settings';
import { MemoriesSetting } from '@/features/memories/memories-setting';
import { ReminderSettings } from '@/features/reminder/reminder-settings';
import { TitleBar } from '@/ui/headers';
import { Section } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { ContextSettings } from './context-settings';

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  return (
    <Screen aboveTabBar header={<TitleBar title={t('common.tabs.settings')} />}>
      <BackupSettings />
      <Section title={t('settings.everyDay')}>
        <ReminderSettings />
        <MemoriesSetting />
      </Section>
      <LockSettings />
      <ContextSettings />
      <DeleteAllSetting />
      <Text variant="caption" color="muted" centered>
        {t('settings.promise')}
      </Text>
      <Text variant="caption" color="muted" centered>
        {t('settings.credit')}
      </Text>
      {i18n.resolvedLanguage !== 'en' && (
        <Text variant="caption" color="muted" centered>
          {t('settings.translationCredit')}
        </Text>
      )}
    </Screen>
  );
}
