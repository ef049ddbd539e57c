import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Region } from '@/device/system';

import { createFormat, type Format } from './format';
import { chooseLocale, createTranslator } from './translator';

const FormatContext = createContext<Format | null>(null);

export function Locale({ region, children }: { region: Region; children: ReactNode }) {
  const locale = chooseLocale(region.locales);
  const translator = useMemo(() => createTranslator(locale), [locale]);
  const format = useMemo(
    () => createFormat(locale, region, translator.t),
    [locale, region, translator],
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs a Locale above it');
  return format;
}
