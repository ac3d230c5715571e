import { CORE_TRANSLATIONS } from '@tinless/core';
import { createInstance } from 'i18next';
import drill from './en/drill.js';
import privacy from './en/privacy.js';
import watch from './en/watch.js';

const MAX_CACHED_TEXT_COUNT = 2000;

/** Returns i18next's `t` with a cache, because each view model repeats most of the last one. */
export function createTranslator() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'watch',
    resources: {
      en: {
        ...CORE_TRANSLATIONS.en, drill, privacy, watch,
      },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const textCache = new Map();

  function cacheText(cacheKey, text) {
    if (textCache.size >= MAX_CACHED_TEXT_COUNT) textCache.clear();
    textCache.set(cacheKey, text);
    return text;
  }

  return function translateKey(key, options) {
    const cacheKey = options ? `${key}${JSON.stringify(options)}` : key;
    return textCache.get(cacheKey) ?? cacheText(cacheKey, i18n.t(key, options));
  };
}
