import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Context } from '@/domain/entry';
import { parseTemperature, PLAUSIBLE_TEMP_C, wholeDegrees } from '@/domain/temperature';
import { COMMON_WEATHER_CODES, skyOf } from '@/domain/weather';
import { useFormat } from '@/i18n/locale';
import { setWeather } from '@/journal/context/by-hand';
import { useAction } from '@/state/action';
import { useTempUnit } from '@/state/settings';
import { Button } from '@/ui/button';
import { Choice, Choices } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { WeatherIcon } from '@/ui/weather-icon';

/** iOS's number pads have no minus sign. */
const SIGNED_NUMBER_KEYS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  draftId: string;
  context: Context;
  onClose: () => void;
}

export function WeatherSheet({ draftId, context, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useTempUnit();
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  const [typed, setTyped] = useState<string | null>(null);
  const [invalid, setInvalid] = useState(false);

  const weatherCode = chosenCode ?? context.weatherCode;
  const change = useAction(
    (journal, tempC: number | null) => setWeather(journal, draftId, { weatherCode, tempC }),
    onClose,
  );

  function finish() {
    if (chosenCode === null && typed === null) return onClose();
    const tempC = typed === null ? context.tempC : parseTemperature(typed, unit);
    if (tempC === 'invalid') setInvalid(true);
    else change.mutate(tempC);
  }

  const range = {
    min: format.temperature(PLAUSIBLE_TEMP_C.min, unit),
    max: format.temperature(PLAUSIBLE_TEMP_C.max, unit),
  };
  return (
    <Sheet
      title={t('context.weather')}
      onClose={finish}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <Choices label={t('context.skies')}>
        {COMMON_WEATHER_CODES.map((code) => {
          const chosen = skyOf(code) === skyOf(weatherCode);
          return (
            <Choice
              key={code}
              role="radio"
              label={format.sky(code)}
              icon={<WeatherIcon code={code} size={20} color={chosen ? 'accent' : 'text'} />}
              chosen={chosen}
              onPress={() => setChosenCode(code)}
            />
          );
        })}
      </Choices>
      <TextField
        label={t('context.temperature', { unit })}
        value={typed ?? (context.tempC === null ? '' : String(wholeDegrees(context.tempC, unit)))}
        onChangeText={(text) => {
          setTyped(text);
          setInvalid(false);
        }}
        onSubmitEditing={finish}
        keyboardType={SIGNED_NUMBER_KEYS}
        returnKeyType="done"
        selectTextOnFocus
        error={invalid ? t('context.temperatureInvalid', range) : undefined}
      />
    </Sheet>
  );
}
