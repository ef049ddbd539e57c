import { flattenObject } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { CATALOGUES, chooseLocale, createTranslator } from './translator';

const ENGLISH_STRINGS = flattenObject(CATALOGUES.en);

const getPlaceholders = (text: string) =>
  [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name).sort();

describe.each(Object.keys(CATALOGUES))('the %s catalogue', (language) => {
  const strings = flattenObject(CATALOGUES[language]);

  test('has every English key, in the plural forms of its language, and no other', () => {
    const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
    const expectedKeys = Object.keys(ENGLISH_STRINGS).filter(
      (key) => hasSingular || !key.endsWith('_one'),
    );
    expect(Object.keys(strings).sort()).toEqual(expectedKeys.sort());
  });

  test('has no empty string', () => {
    expect(Object.keys(strings).filter((key) => strings[key].trim() === '')).toEqual([]);
  });

  test('uses the same placeholders as English', () => {
    for (const [key, text] of Object.entries(strings))
      expect(getPlaceholders(text), key).toEqual(getPlaceholders(ENGLISH_STRINGS[key]));
  });
});

test.each([
  [['de-AT'], 'Speichern'],
  [['es-419', 'en-US'], 'Guardar'],
  [['fr-FR', 'ja-JP'], '保存'],
  [['fr-FR'], 'Save'],
])('the preferred locales %j translate "Save" as %s', (locales, expected) => {
  expect(createTranslator(chooseLocale(locales)).t('compose.save')).toBe(expected);
});
