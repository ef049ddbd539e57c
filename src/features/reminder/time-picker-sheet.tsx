import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n/locale';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

const formatTwoDigits = (value: number) => String(value).padStart(2, '0');
const format12Hour = (hour: number) => String(hour % 12 || 12);

interface Props {
  initialMinuteOfDay: number;
  onSelect: (minuteOfDay: number) => void;
  onClose: () => void;
}

export function TimePickerSheet({ initialMinuteOfDay, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [hour, setHour] = useState(Math.floor(initialMinuteOfDay / 60));
  const [minute, setMinute] = useState(initialMinuteOfDay % 60);
  const minuteOfDay = hour * 60 + minute;
  const periodStartHour = hour < 12 ? 0 : 12;

  function confirmTime() {
    onSelect(minuteOfDay);
    onClose();
  }

  return (
    <Sheet
      title={t('reminder.time')}
      onClose={onClose}
      footer={
        <Button
          label={t('reminder.confirm', { time: format.time(minuteOfDay) })}
          onPress={confirmTime}
        />
      }
    >
      {!format.uses24HourClock && (
        <Segmented
          label={t('reminder.dayPeriod')}
          options={[
            { value: 0, label: t('reminder.am') },
            { value: 12, label: t('reminder.pm') },
          ]}
          value={periodStartHour}
          onChange={(startHour) => setHour(startHour + (hour % 12))}
        />
      )}
      <NumberGrid
        label={t('reminder.hour')}
        values={format.uses24HourClock ? range(24) : range(periodStartHour, periodStartHour + 12)}
        formatValue={format.uses24HourClock ? formatTwoDigits : format12Hour}
        selectedValue={hour}
        onSelect={setHour}
      />
      <NumberGrid
        label={t('reminder.minute')}
        values={range(0, 60, 5)}
        formatValue={formatTwoDigits}
        selectedValue={minute}
        onSelect={setMinute}
      />
    </Sheet>
  );
}

interface NumberGridProps {
  label: string;
  values: number[];
  formatValue: (value: number) => string;
  selectedValue: number;
  onSelect: (value: number) => void;
}

function NumberGrid({ label, values, formatValue, selectedValue, onSelect }: NumberGridProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="caption" color="muted" aria-hidden>
        {label}
      </Text>
      <View style={styles.card}>
        <View role="radiogroup" aria-label={label} style={styles.grid}>
          {values.map((value) => (
            <Choice
              key={value}
              role="radio"
              label={formatValue(value)}
              accessibilityHint={label}
              chosen={value === selectedValue}
              style={styles.cell}
              onPress={() => onSelect(value)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  // The grid has no padding of its own, because Yoga ignores it in a percentage `minWidth`.
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { padding: space.xs, borderRadius: radius.md, backgroundColor: colors.card },
  cell: { minWidth: '16.6%', paddingHorizontal: 6 },
}));
