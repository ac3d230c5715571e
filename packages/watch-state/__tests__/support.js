import { getPlayedMs } from '@tinless/core';
import { MINUTE_MS } from '../../../test/factories/watch.js';

export const JOURNAL_NAME = 'journal-session-1.jsonl';

export const getPlayedMinutes = (session) => Math.round(getPlayedMs(session) / MINUTE_MS);

export function listGameScores({ games }) {
  return games.map(({ myPoints, oppPoints }) => [myPoints, oppPoints]);
}

/** Plays for minuteCount minutes, with one swing at the end of each. */
export async function playMinutes(watch, minuteCount) {
  const startMs = watch.host.readClock().monotonicMs;
  for (let minute = 1; minute <= minuteCount; minute += 1) {
    await watch.host.advanceTime(startMs + minute * MINUTE_MS - watch.host.readClock().monotonicMs);
    await watch.playSwings(1);
  }
}

export async function restartAndResume(watch) {
  await watch.host.launchApp();
  await watch.tapControls('resumeSession');
}

/** Sends a tap delayMs after the previous event, whether or not the action is on screen. */
export async function tapAfter(watch, delayMs, action) {
  watch.host.skipTime(delayMs);
  watch.host.getRuntime().sendTap(action);
  await watch.waitUntilIdle();
}
