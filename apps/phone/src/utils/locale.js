/** The text is English, so digits are Latin whatever the region's own are. */
const LATIN_DIGITS_EXTENSION = '-u-nu-latn';

function resolveLocale({ languageTag, is24Hour }) {
  const datePartTypes = new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'numeric' })
    .formatToParts(0)
    .map((part) => part.type);
  const numberLanguageTag = `${languageTag}${LATIN_DIGITS_EXTENSION}`;
  return {
    is24Hour,
    isMonthFirst: datePartTypes.indexOf('month') < datePartTypes.indexOf('day'),
    numberLanguageTag,
    numberFormat: new Intl.NumberFormat(numberLanguageTag),
  };
}

/** Applies until setLocale is called. */
export const DEFAULT_LOCALE = { languageTag: 'en-GB', is24Hour: true };

let currentLocale = null;

/** Sets the locale of every date, time and number. locale is `{ languageTag, is24Hour }`. */
export function setLocale(locale) {
  currentLocale = resolveLocale(locale);
}

/** Returns `{ is24Hour, isMonthFirst, numberLanguageTag, numberFormat }`. */
export function getLocale() {
  currentLocale ??= resolveLocale(DEFAULT_LOCALE);
  return currentLocale;
}
