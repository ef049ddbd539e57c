import { noop } from 'es-toolkit/function/noop';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpenSettingsButton } from '@/features/common/open-settings-button';
import { useFormat } from '@/i18n/locale';
import { enableReminder } from '@/journal/reminder';
import { useAction } from '@/state/action';
import { useDevice, useOnStartAndReturn } from '@/state/device';
import { useSettings, useUpdateSettings } from '@/state/settings';
import { Notice } from '@/ui/notice';
import { ActionRow, SwitchRow } from '@/ui/rows';
import { space } from '@/ui/theme';

import { TimePickerSheet } from './time-picker-sheet';

export function ReminderSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { notifications } = useDevice();
  const { reminderEnabled, reminderMinute } = useSettings();
  const saveSettings = useUpdateSettings();
  const [hasPermission, setHasPermission] = useState(true);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const enableAction = useAction(
    (journal) => enableReminder(journal, t('reminder.label')),
    setHasPermission,
  );
  const wasRequestDenied = enableAction.data === false;

  async function refreshPermission() {
    const isGranted = await notifications.hasPermission();
    setHasPermission(isGranted);
    // The user granted the permission in the system settings, so the denied request is retried.
    if (isGranted && wasRequestDenied) enableAction.mutate();
  }
  useOnStartAndReturn(() => void refreshPermission().catch(noop));

  return (
    <>
      <SwitchRow
        icon={Bell}
        label={t('reminder.label')}
        detail={t('reminder.detail')}
        value={reminderEnabled}
        onChange={(enabled) =>
          enabled ? enableAction.mutate() : saveSettings({ reminderEnabled: false })
        }
      />
      {!hasPermission && (reminderEnabled || wasRequestDenied) && (
        <View style={styles.permissionNotice}>
          <Notice variant="caption" centered>
            {t('reminder.permissionDenied')}
          </Notice>
          <OpenSettingsButton />
        </View>
      )}
      {reminderEnabled && (
        <ActionRow
          icon={Clock}
          label={t('reminder.time')}
          detail={t('reminder.around', { time: format.time(reminderMinute) })}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <TimePickerSheet
          initialMinuteOfDay={reminderMinute}
          onSelect={(minuteOfDay) => saveSettings({ reminderMinute: minuteOfDay })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  permissionNotice: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
