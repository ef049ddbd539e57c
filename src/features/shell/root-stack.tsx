import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { use } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { LockableRoute } from '@/features/lock/lockable-route';
import { Concealed } from '@/ui/concealed';
import { useColors } from '@/ui/theme';

export function RootStack() {
  const { background } = useColors();
  const isConcealed = use(Concealed);
  // The routes that an unlock pops are empty, so they must not animate.
  const disableAnimation = useReducedMotion() || isConcealed;
  // These rise like modals but are ordinary cards: iOS would draw a real modal above the lock.
  const rising = {
    animation: disableAnimation ? 'none' : 'slide_from_bottom',
    animationDuration: 220,
  } as const;
  const fading = { animation: disableAnimation ? 'none' : 'fade', animationDuration: 180 } as const;

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack
        screenOptions={{ headerShown: false, animation: disableAnimation ? 'none' : 'default' }}
        screenLayout={({ route, children }) => (
          <LockableRoute routeKey={route.key}>{children}</LockableRoute>
        )}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="capture" options={fading} />
        <Stack.Screen
          name="compose"
          options={{ ...rising, gestureEnabled: false }}
          dangerouslySingular
        />
        <Stack.Screen name="entry/[id]" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="photo/[id]" options={{ ...fading, gestureEnabled: false }} />
      </Stack>
    </ThemeProvider>
  );
}
