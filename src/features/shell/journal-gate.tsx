import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { RecoveryScreen } from '@/features/recovery/recovery-screen';
import { OpenError, type OpenProblem } from '@/journal/open';
import { useDevice } from '@/state/device';
import { JournalContext } from '@/state/journal';
import { openWithCache, type OpenedJournal } from '@/state/open-with-cache';
import { SettingsProvider } from '@/state/settings';
import { TodayProvider } from '@/state/today';
import { FONTS } from '@/ui/text';

/** Shows its children only while the journal is open and can be read. */
export function JournalGate({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [opened, setOpened] = useState<OpenedJournal | null>(null);
  const [problem, setProblem] = useState<OpenProblem | null>(null);

  useEffect(() => {
    if (problem) return;
    const opening = openWithCache(device, () => setProblem('unreadable'));
    opening.then(setOpened, (error) =>
      setProblem(error instanceof OpenError ? error.problem : 'unreadable'),
    );
    return () => {
      setOpened(null);
      opening.then(({ close }) => close()).catch(() => {});
    };
  }, [device, problem]);

  const ready = Boolean((fontsLoaded || fontError) && (opened || problem));
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (ready && problem)
    return <RecoveryScreen problem={problem} onRetry={() => setProblem(null)} />;
  if (!ready || !opened) return null;
  return (
    <JournalContext value={opened.journal}>
      <QueryClientProvider client={opened.queries}>
        <SettingsProvider>
          <TodayProvider>{children}</TodayProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </JournalContext>
  );
}
