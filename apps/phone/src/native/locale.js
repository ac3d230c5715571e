import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';

/** Returns `{ languageTag, is24Hour }`. On iOS the region is a setting apart from the language. */
export function getDeviceLocale() {
  const [{ languageCode }] = getLocales();
  return { languageTag: `${languageCode}-${getCountry()}`, is24Hour: uses24HourClock() };
}
