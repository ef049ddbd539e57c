import { noop } from 'es-toolkit/function/noop';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Enrolment } from '@/device/authenticator';
import { GRACE_PERIODS_SEC } from '@/domain/lock';
import { authenticateOwner, authenticateWithBiometrics } from '@/journal/owner';
import { updateSettings } from '@/journal/settings';
import { useAction } from '@/state/action';
import { useDevice, useOnStartAndReturn } from '@/state/device';
import { useSettings, useUpdateSettings } from '@/state/settings';
import { Row, Section, SwitchRow } from '@/ui/rows';
import { Segmented } from '@/ui/segmented';

const DETAIL_KEY_BY_ENROLMENT = {
  biometrics: 'lock.detail',
  passcode: 'lock.passcodeOnly',
  none: 'lock.noPasscode',
} as const;

export function LockSettings() {
  const { t } = useTranslation();
  const device = useDevice();
  const { lockEnabled, lockGraceSec } = useSettings();
  const saveSettings = useUpdateSettings();

  const [enrolment, setEnrolment] = useState<Enrolment>('biometrics');
  useOnStartAndReturn(() => void device.authenticator.enrolment().then(setEnrolment, noop));
  const isUnavailable = !lockEnabled && enrolment !== 'biometrics';

  const { mutate: setLockEnabled, isPending } = useAction(async (journal, enabled: boolean) => {
    const result = enabled
      ? await authenticateWithBiometrics(device, t('lock.turnOnReason'), t('common.cancel'))
      : await authenticateOwner(device, t('lock.turnOffReason'));
    if (result === 'success') await updateSettings(journal, { lockEnabled: enabled });
    if (result === 'failure')
      device.feedback.toast(t(enabled ? 'lock.stillOff' : 'lock.stillOn'), 'error');
  });

  const graceOptions = GRACE_PERIODS_SEC.map((seconds: number) => ({
    value: seconds,
    label: seconds === 0 ? t('lock.atOnce') : t('lock.minutes', { count: seconds / 60 }),
  }));

  return (
    <Section title={t('lock.section')}>
      <SwitchRow
        icon={LockKeyhole}
        label={t('lock.label')}
        detail={t(isUnavailable ? 'lock.needsBiometrics' : DETAIL_KEY_BY_ENROLMENT[enrolment])}
        value={lockEnabled}
        disabled={isUnavailable}
        onChange={(enabled) => {
          if (!isPending) setLockEnabled(enabled);
        }}
      />
      {lockEnabled && (
        <Row icon={Timer} label={t('lock.grace')}>
          <View style={styles.fullWidth}>
            <Segmented
              label={t('lock.grace')}
              options={graceOptions}
              value={lockGraceSec}
              onChange={(seconds) => saveSettings({ lockGraceSec: seconds })}
            />
          </View>
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
