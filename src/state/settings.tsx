import { createContext, use, type ReactNode } from 'react';

import type { Settings } from '@/domain/settings';
import type { TempUnit } from '@/domain/temperature';
import { useFormat } from '@/i18n/locale';
import { readSettings, updateSettings } from '@/journal/settings';

import { useAction } from './action';
import { useJournalQuery } from './journal';

const SettingsContext = createContext<Settings | null>(null);

/** Draws nothing until the settings are known, so that no screen has to guess about the lock. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const settings = useJournalQuery(['settings'], readSettings);
  return settings ? <SettingsContext value={settings}>{children}</SettingsContext> : null;
}

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('The journal is not open');
  return settings;
}

export const useUpdateSettings = () => useAction(updateSettings).mutate;

export function useTempUnit(): TempUnit {
  const { defaultTempUnit } = useFormat();
  return useSettings().tempUnit ?? defaultTempUnit;
}
