import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasWeather, type Context } from '@/domain/entry';
import { useFormat } from '@/i18n/locale';
import { removeContext } from '@/journal/context/by-hand';
import { lookUpContext } from '@/journal/context/look-up';
import { useAction } from '@/state/action';
import { useTempUnit } from '@/state/settings';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { WeatherIcon } from '@/ui/weather-icon';

import { PlaceSheet } from './place-sheet';
import { WeatherSheet } from './weather-sheet';

interface Props {
  draftId: string;
  isNew: boolean;
  context: Context;
}

/** Fills in place and weather by itself; each half can be tapped to correct it. */
export function ContextChip({ draftId, isNew, context }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const unit = useTempUnit();
  const [sheet, setSheet] = useState<'place' | 'weather' | null>(null);
  const remove = useAction(removeContext);

  const { contextStatus, tempC, weatherCode } = context;
  const { mutate: lookUp, isIdle, isPending } = useAction(lookUpContext);
  const wanted = isNew && contextStatus === 'pending';
  useEffect(() => {
    if (wanted) lookUp(draftId);
  }, [wanted, lookUp, draftId]);

  const fetching = wanted && (isIdle || isPending);
  const located = context.lat !== null;
  const removed = contextStatus === 'removed';

  function placeText() {
    if (removed) return t('context.addPlace');
    return format.place(context) ?? t(fetching ? 'context.fetching' : 'context.noLocation');
  }

  function weatherText() {
    if (tempC !== null) return format.temperature(tempC, unit);
    if (weatherCode !== null) return format.sky(weatherCode);
    if (!located || contextStatus === 'done') return null;
    return t(fetching ? 'context.fetching' : 'context.weatherUnavailable');
  }

  const sheetProps = { draftId, context, onClose: () => setSheet(null) };
  return (
    <View style={styles.chip}>
      <View style={styles.halves}>
        <Touchable
          accessibilityHint={t('context.changePlace')}
          onPress={() => setSheet('place')}
          style={styles.half}
        >
          <Icon glyph={MapPin} size={16} />
          <Text style={styles.text}>{placeText()}</Text>
        </Touchable>
        <Touchable
          aria-label={format.weather(context, unit) ?? undefined}
          accessibilityHint={t('context.changeWeather')}
          onPress={() => setSheet('weather')}
          style={[styles.half, removed && styles.last]}
        >
          {hasWeather(context) && <WeatherIcon code={weatherCode} size={16} />}
          {!weatherText() && <Icon glyph={Plus} size={16} />}
          <Text style={styles.text}>{weatherText() ?? t('context.addWeather')}</Text>
        </Touchable>
      </View>
      {!removed && (
        <IconButton
          label={t('context.remove')}
          icon={X}
          size={16}
          onPress={() => remove.mutate(draftId)}
        />
      )}
      {sheet === 'place' && <PlaceSheet {...sheetProps} />}
      {sheet === 'weather' && <WeatherSheet {...sheetProps} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  halves: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  half: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: space.md,
  },
  last: { paddingRight: space.lg },
  text: { fontSize: 14 },
}));
