import { MAX_PLAY_INTERVAL_COUNT } from '@tinless/core';

/** A gap this long between two activities (swings, score changes, Start, Resume) is not play. */
export const IDLE_TIMEOUT_MS = 15 * 60000;

/** A session that waits this long for a tap is closed automatically. */
export const UNATTENDED_TIMEOUT_MS = 60 * 60000;

/** The longest rest between games. */
const MAX_REST_MS = 2 * 60000;

/** Returns false when play produces no entry: motion is off, and no point has been scored. */
export function canDetectPlay({ isMotionOn, matchState }) {
  return isMotionOn || Boolean(matchState?.lastPoint);
}

/**
 * Returns the end of play in a session that the player left. Undetectable play is taken to last
 * until the idle prompt, and beyond it while the heart rate shows exertion.
 */
function getLastPlayMs(data) {
  if (canDetectPlay(data)) return data.lastActivityAt;
  return Math.max(data.lastActivityAt + IDLE_TIMEOUT_MS, data.lastExertionAt);
}

/** Returns whether play has stopped between data.lastActivityAt and timeMs. */
export function isIdleAt(data, timeMs) {
  const timeoutMs = canDetectPlay(data) ? IDLE_TIMEOUT_MS : UNATTENDED_TIMEOUT_MS;
  return timeMs - getLastPlayMs(data) >= timeoutMs;
}

/** Returns the time from which a session in play counts as waiting for a tap. */
export function getUnattendedStartMs(data) {
  return Math.max(data.lastActivityAt + IDLE_TIMEOUT_MS, getLastPlayMs(data));
}

/**
 * Returns the activity times that a swing at timeMs adds. The first swing after a break may be an
 * arm movement, so it becomes an activity only with the next swing.
 */
export function listSwingActivityTimes({ swings, lastActivityAt }, timeMs) {
  const previousSwingMs = swings.at(-1)?.t;
  if (previousSwingMs > lastActivityAt) return [previousSwingMs, timeMs];
  return timeMs - lastActivityAt > MAX_REST_MS ? [] : [timeMs];
}

/** Returns whether timeMs is in one of playIntervals, or at most delayMs after its end. */
export function isDuringPlay(playIntervals, timeMs, delayMs = 0) {
  return playIntervals.some(([startMs, endMs]) => timeMs >= startMs && timeMs <= endMs + delayMs);
}

/** Returns the time at which play ended, for a session that is paused or ended at timeMs. */
export function getPlayEndMs(data, timeMs) {
  if (data.endedAt !== null) return data.endedAt;
  if (data.matchState?.winner) return data.lastActivityAt;
  return isIdleAt(data, timeMs) ? getLastPlayMs(data) : timeMs;
}

function removeEmptyIntervals(intervals) {
  return intervals.filter(([startMs, endMs]) => endMs > startMs);
}

function extendLastInterval(intervals, timeMs) {
  const [startMs, endMs] = intervals.at(-1);
  return [...intervals.slice(0, -1), [startMs, Math.max(endMs, timeMs)]];
}

function startInterval(intervals, timeMs) {
  if (intervals.length >= MAX_PLAY_INTERVAL_COUNT) return extendLastInterval(intervals, timeMs);
  const startMs = Math.max(timeMs, intervals.at(-1)?.[1] ?? 0);
  return [...removeEmptyIntervals(intervals), [startMs, startMs]];
}

/** Returns the changes to data for an activity at timeMs. */
export function getActivityChanges(data, timeMs) {
  const isNewInterval = data.endedAt !== null || isIdleAt(data, timeMs);
  const addTime = isNewInterval ? startInterval : extendLastInterval;
  return {
    playIntervals: addTime(data.playIntervals, timeMs),
    lastActivityAt: Math.max(data.lastActivityAt, timeMs),
    endedAt: null,
  };
}

/** Returns the changes to data for play that ends at endedAt. playIntervals is never empty. */
export function getEndChanges(data, endedAt) {
  if (data.endedAt !== null) return {};
  const intervals = extendLastInterval(data.playIntervals, endedAt);
  const playIntervals = intervals.length > 1 ? removeEmptyIntervals(intervals) : intervals;
  return {
    playIntervals,
    startedAt: playIntervals[0][0],
    endedAt: playIntervals.at(-1)[1],
    swings: data.swings.filter(({ t }) => isDuringPlay(playIntervals, t)),
  };
}
