import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasWeather, type Entry } from '@/domain/entry';
import { firstLine } from '@/domain/note';
import { useFormat } from '@/i18n/locale';
import { useDevice } from '@/state/device';
import { useTempUnit } from '@/state/settings';
import { useToday } from '@/state/today';
import { MoodFace } from '@/ui/mood-face';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/touchable';
import { WeatherIcon } from '@/ui/weather-icon';

import { openEntry } from './navigation';
import { Thumbnail } from './thumbnail';

export const THUMB_SIZE = 104;
const ROW_PADDING = 6;
export const ROW_HEIGHT = THUMB_SIZE + 2 * ROW_PADDING;

/** More than a row can show. An imported paragraph would be slow to lay out and to hear. */
const LONGEST_LINE = 280;

interface Props extends TouchableProps {
  entry: Entry;
  /** The note's first line, unless given. */
  line?: string;
  onPhotoTouch?: () => void;
}

/** An entry in a list. Tapping opens it. */
export function EntryRow({ entry, line, onPhotoTouch, ...props }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useTempUnit();
  const day = format.relativeDay(entry.dayKey, useToday());
  const words = (line ?? firstLine(entry.note)).slice(0, LONGEST_LINE);
  const place = format.place(entry);
  const hasWeatherProvider = useDevice().weather !== null;
  const pending = hasWeatherProvider && entry.contextStatus === 'pending' && !hasWeather(entry);
  const weather = pending ? t('context.weatherPending') : format.weather(entry, unit);

  return (
    <Touchable
      aria-label={[day, entry.mood && format.mood(entry.mood), words, place, weather]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openEntry(entry.id)}
      {...props}
      style={styles.row}
    >
      <View
        onStartShouldSetResponder={() => {
          onPhotoTouch?.();
          return false;
        }}
      >
        <Thumbnail entry={entry} style={styles.thumb} />
      </View>
      <View style={styles.text}>
        <Text variant="label" style={styles.day}>
          {day}
        </Text>
        {words ? <Text numberOfLines={2}>{words}</Text> : null}
        {place || weather ? (
          <View style={styles.context}>
            {place ? (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {weather ? `${place} ·` : place}
              </Text>
            ) : null}
            {hasWeather(entry) && <WeatherIcon code={entry.weatherCode} size={14} color="muted" />}
            <Text variant="caption" color="muted">
              {pending ? weather : entry.tempC !== null && format.degrees(entry.tempC, unit)}
            </Text>
          </View>
        ) : null}
      </View>
      {entry.mood && <MoodFace mood={entry.mood} size={30} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.page,
    paddingVertical: ROW_PADDING,
    userSelect: 'none',
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.md },
  text: { flex: 1, gap: 3 },
  day: { fontSize: 15 },
  context: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
});
