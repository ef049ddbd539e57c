import { isEqual } from 'es-toolkit/predicate/isEqual';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Locale } from '@/i18n/locale';
import { useDevice, useOnAppState } from '@/state/device';
import { Theme, useColors } from '@/ui/theme';

/** What every screen needs, even one that has no journal: language, colours and gestures. */
export function Surroundings({ children }: { children: ReactNode }) {
  const { system } = useDevice();
  const [region, setRegion] = useState(() => system.region());
  // Android changes language and region without restarting the app.
  useOnAppState(() => {
    const present = system.region();
    if (!isEqual(present, region)) setRegion(present);
  });

  return (
    <Locale region={region}>
      <Theme>
        <StatusBar style="auto" />
        <Backdrop>{children}</Backdrop>
      </Theme>
    </Locale>
  );
}

function Backdrop({ children }: { children: ReactNode }) {
  const { background } = useColors();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      {children}
    </GestureHandlerRootView>
  );
}
