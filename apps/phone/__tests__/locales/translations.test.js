import path from 'node:path';
import { CORE_TRANSLATIONS } from '@tinless/core';
import { i18n } from '../../src/locales/index.js';
import { findTranslationKeys } from '../support/findTranslationKeys.js';

const PLURAL_OR_CONTEXT_SUFFIX = /_\w+$/;

function listKeys(entries, prefix) {
  return Object.entries(entries).flatMap(([name, value]) => {
    const isGroup = typeof value === 'object' && !Array.isArray(value);
    if (isGroup) return listKeys(value, `${prefix}${name}.`);
    return prefix + name.replace(PLURAL_OR_CONTEXT_SUFFIX, '');
  });
}

function createKeyPattern(usedKey) {
  return new RegExp(`^${usedKey.replaceAll('.', '\\.').replaceAll('*', '[^.]+')}$`);
}

const resources = i18n.getDataByLanguage('en');
const namespaces = Object.keys(resources);
const listNamespaceKeys = (namespace) => listKeys(resources[namespace], `${namespace}:`);
const usedKeys = findTranslationKeys(path.join(__dirname, '../../src'), namespaces);

it('defines every key that the source uses', () => {
  const definedKeys = namespaces.flatMap(listNamespaceKeys);

  const missingKeys = usedKeys.filter((usedKey) => {
    const pattern = createKeyPattern(usedKey);
    return !definedKeys.some((key) => pattern.test(key));
  });

  expect(missingKeys).toEqual([]);
});

it('uses every key that the phone defines', () => {
  const patterns = usedKeys.map(createKeyPattern);
  const phoneKeys = namespaces
    .filter((namespace) => !(namespace in CORE_TRANSLATIONS.en))
    .flatMap(listNamespaceKeys);

  const unusedKeys = phoneKeys.filter((key) => !patterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

it('does not escape HTML characters in an interpolated value', () => {
  expect(i18n.t('matchAgainst', { opponentName: "O'Neil & <Co>" })).toBe("Match v O'Neil & <Co>");
});
