import 'intl-pluralrules';

import { createInstance } from 'i18next';

import de from './catalogues/de.json';
import en from './catalogues/en.json';
import es from './catalogues/es.json';
import ja from './catalogues/ja.json';

/** German, Spanish and Japanese are model-translated. */
export const CATALOGUES = { de, en, es, ja };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const languageOf = (locale: string) => locale.replace(/-.*/, '');

const isTranslated = (language: string): language is keyof typeof CATALOGUES =>
  language in CATALOGUES;

/** The first of the phone's locales that the app speaks. Failing that, dates still follow the phone. */
export const chooseLocale = (locales: readonly string[]): string =>
  locales.find((locale) => isTranslated(languageOf(locale))) ?? locales[0] ?? 'en';

export function createTranslator(locale: string) {
  const wanted = languageOf(locale);
  const language = isTranslated(wanted) ? wanted : 'en';
  const translator = createInstance();
  void translator.init({
    lng: language === wanted ? locale : language,
    fallbackLng: language,
    resources: { [language]: { translation: CATALOGUES[language] } },
    initAsync: false,
    // React draws strings as text; whatever writes HTML escapes for itself.
    interpolation: { escapeValue: false },
  });
  return translator;
}
