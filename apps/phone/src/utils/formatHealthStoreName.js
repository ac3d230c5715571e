import { Platform } from 'react-native';

/** Returns the name of this platform's health store. App Review rejects naming the other one. */
export function formatHealthStoreName(t) {
  return Platform.OS === 'android' ? t('settings:health.androidStore') : t('settings:health.appleStore');
}
