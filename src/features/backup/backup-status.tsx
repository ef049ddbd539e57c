import { noop } from 'es-toolkit/function/noop';
import { useIsFocused } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dayIn } from '@/domain/zones';
import { useFormat } from '@/i18n/locale';
import { bytesUsed } from '@/journal/backup/status';
import { useDevice } from '@/state/device';
import { useIsEmpty } from '@/state/queries';
import { useSettings } from '@/state/settings';
import { useToday } from '@/state/today';
import { Row } from '@/ui/rows';
import { Text } from '@/ui/text';

import { useNotBackedUp } from './use-not-backed-up';

export function LastBackupRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { clock } = useDevice();
  const { lastBackupAt } = useSettings();
  const isEmpty = useIsEmpty();
  const count = useNotBackedUp();
  const detail = count ? t('backup.notBackedUp', { count }) : t('backup.settings.allBackedUp');
  return (
    <Row
      icon={Clock}
      label={t('backup.settings.last')}
      detail={isEmpty || count === undefined ? undefined : detail}
    >
      <Text color="muted">
        {lastBackupAt
          ? format.relativeDay(dayIn(clock.timeZone(), Date.parse(lastBackupAt)), today)
          : t('backup.settings.never')}
      </Text>
    </Row>
  );
}

export function SpaceUsedRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const focused = useIsFocused();
  const isEmpty = useIsEmpty();
  const [bytes, setBytes] = useState<number>();
  // Measuring visits every photo, so it waits until Settings is in view.
  useEffect(() => {
    if (focused && isEmpty !== undefined) bytesUsed(device).then(setBytes, noop);
  }, [device, focused, isEmpty]);

  return (
    <Row icon={HardDrive} label={t('backup.settings.space')}>
      <Text color="muted">{bytes === undefined ? '…' : format.bytes(bytes)}</Text>
    </Row>
  );
}
