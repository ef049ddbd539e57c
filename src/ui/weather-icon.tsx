import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudMoonRain from 'lucide-react-native/icons/cloud-moon-rain';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ComponentProps } from 'react';

import { isNight, skyOf, type Sky } from '@/domain/weather';

import { Icon, type Glyph } from './icon';

const GLYPHS: Record<Sky, [day: Glyph, night?: Glyph]> = {
  clear: [Sun, Moon],
  fair: [SunMedium, Moon],
  partlyCloudy: [CloudSun, CloudMoon],
  cloudy: [Cloud],
  fog: [CloudFog],
  lightRain: [CloudDrizzle],
  rain: [CloudRain],
  heavyRain: [CloudRainWind],
  showers: [CloudSunRain, CloudMoonRain],
  sleet: [CloudHail],
  lightSnow: [CloudSnow],
  snow: [Snowflake],
  heavySnow: [Snowflake],
  thunder: [CloudLightning],
  unknown: [Thermometer],
};

type Props = { code: string | null } & Omit<ComponentProps<typeof Icon>, 'glyph'>;

export function WeatherIcon({ code, ...props }: Props) {
  const [day, night] = GLYPHS[skyOf(code)];
  return <Icon {...props} glyph={(isNight(code) && night) || day} />;
}
