import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/state/device';
import { useSettings, useTempUnit, useUpdateSettings } from '@/state/settings';
import { Row, Section, SwitchRow } from '@/ui/rows';
import { Segmented } from '@/ui/segmented';

const UNITS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

export function ContextSettings() {
  const { t } = useTranslation();
  const { autoLocation, autoWeather } = useSettings();
  const update = useUpdateSettings();
  const unit = useTempUnit();
  const provider = useDevice().weather;
  const weather = !provider ? 'noProvider' : autoLocation ? 'available' : 'needsLocation';

  return (
    <Section title={t('settings.placeAndWeather')}>
      <SwitchRow
        icon={MapPin}
        label={t('settings.autoLocation')}
        detail={t('settings.autoLocationDetail')}
        value={autoLocation}
        onChange={(on) => update({ autoLocation: on })}
      />
      <SwitchRow
        icon={CloudSun}
        label={t('settings.autoWeather')}
        detail={t(`settings.autoWeatherDetail.${weather}`)}
        value={autoWeather && weather === 'available'}
        disabled={weather !== 'available'}
        onChange={(on) => update({ autoWeather: on })}
      />
      <Row icon={Thermometer} label={t('settings.tempUnit')}>
        <View style={styles.unitControl}>
          <Segmented
            label={t('settings.tempUnit')}
            options={UNITS}
            value={unit}
            onChange={(tempUnit) => update({ tempUnit })}
          />
        </View>
      </Row>
    </Section>
  );
}

// Without a fixed width, Yoga stretches a row of growing children across its whole parent.
const styles = StyleSheet.create({ unitControl: { width: 124 } });
