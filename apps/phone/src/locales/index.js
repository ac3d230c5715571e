// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { CORE_TRANSLATIONS } from '@tinless/core';
import { createInstance } from 'i18next';
import { getLocale } from '../utils/locale.js';
import common from './en/common.js';
import compare from './en/compare.js';
import data from './en/data.js';
import focus from './en/focus.js';
import history from './en/history.js';
import pro from './en/pro.js';
import profiles from './en/profiles.js';
import session from './en/session.js';
import settings from './en/settings.js';
import share from './en/share.js';
import trends from './en/trends.js';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: {
    en: {
      ...CORE_TRANSLATIONS.en,
      common,
      compare,
      data,
      focus,
      history,
      pro,
      profiles,
      session,
      settings,
      share,
      trends,
    },
  },
});

// Replaces i18next's number format, which follows the language and not the phone's region.
i18n.services.formatter.add('number', (value) => getLocale().numberFormat.format(value));
