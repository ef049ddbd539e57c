import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { postponeBackupReminder } from '@/journal/backup/status';
import { useAction } from '@/state/action';
import { useSettings } from '@/state/settings';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { useNotBackedUp } from './use-not-backed-up';

export function BackupReminder() {
  const { t } = useTranslation();
  const count = useNotBackedUp() ?? 0;
  const { backupReminderAt } = useSettings();
  const postpone = useAction(postponeBackupReminder);
  if (count < backupReminderAt) return null;
  return (
    <Card style={styles.card}>
      <Text variant="label">{t('backup.reminder.title')}</Text>
      <Text variant="caption" color="muted">
        {t('backup.reminder.message', { count })}
      </Text>
      <View style={styles.actions}>
        <Button kind="quiet" label={t('backup.reminder.later')} onPress={() => postpone.mutate()} />
        <Button
          kind="quiet"
          label={t('backup.reminder.now')}
          onPress={() => router.navigate('/export')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: -space.sm,
  },
});
