import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraButton } from '@/features/capture/camera-button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export const TABS = [
  { route: 'index', name: 'timeline', icon: GalleryVerticalEnd },
  { route: 'calendar', name: 'calendar', icon: CalendarDays },
  { route: 'insights', name: 'insights', icon: ChartLine },
  { route: 'settings', name: 'settings', icon: Settings },
] as const;

const LEFT_OF_CAMERA = Math.ceil(TABS.length / 2);

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const tabs = TABS.map(({ route, name, icon }, index) => {
    const selected = index === state.index;
    const open = () => {
      navigation.emit({
        type: 'tabPress',
        target: state.routes[index]?.key,
        canPreventDefault: true,
      });
      navigation.navigate(route);
    };
    return (
      <Touchable key={route} role="tab" aria-selected={selected} onPress={open} style={styles.tab}>
        <Icon glyph={icon} color={selected ? 'text' : 'muted'} />
        <Text
          variant="tiny"
          color={selected ? 'text' : 'muted'}
          strong={selected}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(`common.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      <View role="tablist" style={styles.side}>
        {tabs.slice(0, LEFT_OF_CAMERA)}
      </View>
      <CameraButton />
      <View role="tablist" style={styles.side}>
        {tabs.slice(LEFT_OF_CAMERA)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingHorizontal: space.xs,
    gap: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: space.xs },
}));
