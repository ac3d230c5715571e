import { DAYS_PER_WEEK, getDayIndex } from '@tinless/core';
import moment from 'moment';
import { useSyncExternalStore } from 'react';
import { subscribeToForeground } from '../utils/subscribeToForeground.js';

/** Polling also notices a change of the phone's clock or time zone. */
const POLL_INTERVAL_MS = 30000;

function getCurrentDayIndex() {
  const now = moment();
  return getDayIndex(now.valueOf(), now.utcOffset());
}

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromForeground();
  };
}

/** Returns the phone's current day, and renders again when it changes. */
export function useCurrentDayIndex() {
  return useSyncExternalStore(subscribeToClock, getCurrentDayIndex);
}

export function useCurrentWeekIndex() {
  return Math.floor(useCurrentDayIndex() / DAYS_PER_WEEK);
}
