import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/ui/theme';

export function RootStack() {
  const { background } = useColors();
  const still = useReducedMotion();
  // These rise like modals but are ordinary cards: iOS would draw a real modal above the lock.
  const rising = {
    animation: still ? 'none' : 'slide_from_bottom',
    animationDuration: 220,
  } as const;
  const fading = { animation: still ? 'none' : 'fade', animationDuration: 180 } as const;

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}>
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
