import coaching from './en/coaching.js';
import terms from './en/terms.js';

/** i18next resources that both apps load, by language and namespace. */
export const CORE_TRANSLATIONS = { en: { coaching, terms } };
