import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { monthsOfYear, yearOf, type MonthKey } from '@/domain/days';
import { useFormat } from '@/i18n/locale';

import { Button } from './button';
import { Choice, Choices } from './choice';
import { Sheet } from './sheet';
import { Stepper } from './stepper';

interface Props {
  current: MonthKey;
  /** The months that can be chosen, newest first. */
  months: readonly MonthKey[];
  onChoose: (month: MonthKey) => void;
  onClose: () => void;
}

export function MonthPicker({ current, months, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(yearOf(current));
  const [choosingYear, setChoosingYear] = useState(false);

  const years = [...new Set(months.map(yearOf))];
  const stepTo = (target?: number) => (target === undefined ? undefined : () => setYear(target));

  return (
    <Sheet title={t('common.chooseMonth')} onClose={onClose}>
      <Stepper
        unit="year"
        onPrevious={stepTo(years.find((each) => each < year))}
        onNext={stepTo(years.findLast((each) => each > year))}
      >
        <Button
          kind="quiet"
          label={String(year)}
          accessibilityHint={t('common.chooseYear')}
          aria-expanded={choosingYear}
          onPress={() => setChoosingYear(!choosingYear)}
        />
      </Stepper>
      <Choices>
        {choosingYear
          ? years.map((each) => (
              <Choice
                key={each}
                label={String(each)}
                chosen={each === year}
                style={styles.third}
                onPress={() => {
                  setYear(each);
                  setChoosingYear(false);
                }}
              />
            ))
          : monthsOfYear(year).map((month) => (
              <Choice
                key={month}
                label={format.month(month, 'short')}
                aria-label={format.month(month, 'withYear')}
                chosen={month === current}
                disabled={!months.includes(month)}
                style={styles.third}
                onPress={() => {
                  onChoose(month);
                  onClose();
                }}
              />
            ))}
      </Choices>
    </Sheet>
  );
}

const styles = StyleSheet.create({ third: { flexGrow: 1, minWidth: '30%', minHeight: 48 } });
