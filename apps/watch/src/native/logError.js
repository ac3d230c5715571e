/** Writes operation and error to logcat, under React Native's ReactNativeJS tag. */
export function logError(operation, error) {
  // eslint-disable-next-line no-console -- React Native forwards the console to logcat.
  console.error(operation, error);
}
