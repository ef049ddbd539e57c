import { preventAutoHideAsync } from 'expo-splash-screen';

export { RootLayout as default } from '@/features/shell/root-layout';
export { CrashScreen as ErrorBoundary } from '@/features/recovery/crash-screen';

/** A link to any screen has the Timeline beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();
