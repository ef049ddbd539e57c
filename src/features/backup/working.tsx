import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeaveGuard } from '@/features/common/leave-guard';
import { Button } from '@/ui/button';
import type { Glyph } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

import { FlowScreen } from './flow-screen';
import { useKeepAwake } from './use-keep-awake';

interface Props {
  icon: Glyph;
  title: string;
  percent: number;
  onCancel: () => void;
}

/** Shows long work, and keeps the screen awake for as long as it does. */
export function Working({ icon, title, percent, onCancel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [stopping, setStopping] = useState(false);
  useKeepAwake(true);

  function stop() {
    setStopping(true);
    onCancel();
  }

  return (
    <FlowScreen
      icon={icon}
      title={title}
      message={t('backup.keepOpen')}
      footer={<Button kind="secondary" label={t('common.cancel')} busy={stopping} onPress={stop} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text aria-hidden variant="caption" color="muted" centered>
        {t('backup.percent', { percent })}
      </Text>
      <LeaveGuard
        title={t('backup.leave.runningTitle')}
        message={t('backup.leave.runningMessage')}
        confirmLabel={t('backup.leave.confirm')}
      />
    </FlowScreen>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 8,
    marginTop: space.md,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  done: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
