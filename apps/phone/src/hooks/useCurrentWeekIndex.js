import { getWeekIndex } from '@tinless/core';
import moment from 'moment';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getCurrentWeekIndex() {
  const now = moment();
  return getWeekIndex(now.valueOf(), now.utcOffset());
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the phone's current week, read on each render and on return to the foreground. */
export function useCurrentWeekIndex() {
  return useSyncExternalStore(subscribeToAppState, getCurrentWeekIndex);
}
