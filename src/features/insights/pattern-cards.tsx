import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_PATTERN_ENTRY_COUNT } from '@/domain/patterns';
import { useFormat } from '@/i18n/locale';
import type { Insights } from '@/journal/insights/insights';
import { Card } from '@/ui/card';
import { SplitRow } from '@/ui/split-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { WeatherIcon } from '@/ui/weather-icon';

import { PatternBar } from './pattern-bar';

const PATTERN_KINDS = ['weekday', 'weather', 'place'] as const;

export function PatternCards({ period, patterns }: Pick<Insights, 'period' | 'patterns'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const orderedWeekdayRows = format.weekdays.flatMap((weekday) =>
    patterns.weekday.filter((row) => row.key === weekday),
  );
  const barsByKind = {
    weekday: orderedWeekdayRows.map((row) => (
      <PatternBar key={row.key} row={row} name={format.weekday(row.key, 'long')} />
    )),
    weather: patterns.weather.map((row) => (
      <PatternBar
        key={row.key}
        row={row}
        name={format.sky(row.key)}
        icon={<WeatherIcon code={row.key} color="muted" />}
      />
    )),
    place: patterns.place.map((row) => <PatternBar key={row.key} row={row} name={row.key} />),
  };
  const visibleKinds = PATTERN_KINDS.filter((kind) => patterns[kind].length > 0);

  return (
    <>
      {visibleKinds.map((kind) => (
        <Card key={kind}>
          <SplitRow>
            <Text variant="label" role="heading">
              {t(`insights.patterns.${kind}`)}
            </Text>
            <Text variant="caption" color="muted">
              {t(`insights.periods.${period}`)}
            </Text>
          </SplitRow>
          {barsByKind[kind]}
        </Card>
      ))}
      <View style={styles.footnotes}>
        {visibleKinds.length > 0 && (
          <Text variant="caption" color="muted" centered>
            {t('insights.patterns.noCause')}
          </Text>
        )}
        <Text variant="caption" color="muted" centered>
          {t('insights.patterns.threshold', { count: MIN_PATTERN_ENTRY_COUNT })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footnotes: { gap: space.xs, paddingHorizontal: space.md } });
