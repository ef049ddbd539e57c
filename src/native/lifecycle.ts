import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, Lifecycle } from '@/device/system';

// iOS can say "unknown" while launching.
const toAppState = (status: AppStateStatus): AppState =>
  status === 'active' || status === 'background' ? status : 'inactive';

export const lifecycle: Lifecycle = {
  current: () => toAppState(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(toAppState(status)),
    );
    return () => subscription.remove();
  },
};
