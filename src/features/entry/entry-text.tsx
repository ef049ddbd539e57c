import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { yearOf } from '@/domain/days';
import { minuteOfEntry, type Entry } from '@/domain/entry';
import { useFormat } from '@/i18n/locale';
import { useDevice } from '@/state/device';
import { useTempUnit } from '@/state/settings';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { MoodFace } from '@/ui/mood-face';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { WeatherIcon } from '@/ui/weather-icon';

export function EntryText({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useTempUnit();
  const device = useDevice();
  const minute = minuteOfEntry(entry, device.clock.timeZone());
  const facts = [
    yearOf(entry.dayKey),
    minute !== null && format.time(minute),
    entry.mood && format.mood(entry.mood),
  ];
  // Only a photo of the moment could have had a location, so only there is its lack worth a word.
  const lacksLocation =
    entry.contextStatus === 'unavailable' && entry.photoPath && !entry.backfilled;
  const place = format.place(entry) ?? (lacksLocation ? t('context.noLocation') : null);
  const weather =
    format.weather(entry, unit) ??
    (device.weather && entry.contextStatus === 'pending' ? t('context.weatherPending') : null);

  return (
    <>
      <View style={styles.line}>
        <View style={styles.date}>
          <Text variant="heading" role="heading">
            {format.day(entry.dayKey, 'weekday')}
          </Text>
          <Text variant="caption" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {entry.mood && <MoodFace mood={entry.mood} size={46} />}
      </View>
      {entry.note.trim() ? (
        <Text variant="note" selectable>
          {entry.note.trim()}
        </Text>
      ) : null}
      {place || weather ? (
        <Card style={styles.context}>
          {place ? (
            <View style={styles.line}>
              <Icon glyph={MapPin} size={18} />
              <Text>{place}</Text>
            </View>
          ) : null}
          {weather ? (
            <View style={styles.line}>
              <WeatherIcon code={entry.weatherCode} size={18} />
              <Text>{weather}</Text>
            </View>
          ) : null}
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { flex: 1, gap: space.xs },
  context: { gap: space.sm },
});
