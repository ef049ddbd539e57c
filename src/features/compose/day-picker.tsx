import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addMonths, getDayOfMonth, monthOf, type DayKey } from '@/domain/days';
import { useFormat } from '@/i18n/locale';
import { MonthGrid } from '@/ui/month-grid';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { radius, TARGET, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  chosen: DayKey;
  latest: DayKey;
  onChoose: (day: DayKey) => void;
  onClose: () => void;
}

export function DayPicker({ chosen, latest, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(chosen));

  return (
    <Sheet title={t('compose.chooseDay')} onClose={onClose}>
      <Stepper
        unit="month"
        onPrevious={() => setMonth(addMonths(month, -1))}
        onNext={month < monthOf(latest) ? () => setMonth(addMonths(month, 1)) : undefined}
      >
        <Text variant="label" centered>
          {format.month(month, 'withYear')}
        </Text>
      </Stepper>
      <View style={styles.sixWeeks}>
        <MonthGrid
          month={month}
          renderDay={(day) => (
            <Touchable
              aria-label={format.day(day, 'withYear')}
              disabled={day > latest}
              onPress={() => onChoose(day)}
              style={[styles.day, day === chosen && styles.chosen]}
            >
              <Text
                color={day === chosen ? 'onAccent' : 'text'}
                strong={day === chosen}
                maxFontSizeMultiplier={1.6}
                style={styles.number}
              >
                {format.number(getDayOfMonth(day))}
              </Text>
            </Touchable>
          )}
        />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  // The arrows stay under the thumb from one month to the next.
  sixWeeks: { minHeight: 7 * TARGET },
  day: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colors.accent },
  number: { fontSize: 15 },
}));
