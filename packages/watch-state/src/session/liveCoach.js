import { selectLiveTip } from '@tinless/core';

/** A practice cue stays for this many swings, long enough to read and try. */
const PRACTICE_CUE_SWING_INTERVAL = 5;
const PRACTICE_CUE_SWING_COUNT = 10;
const REST_CUE_SWING_COUNT = 60;

/** Chooses the short cue for practice and for the rest between games. */
export function createLiveCoach({ data }, { baselines }) {
  let cachedKey = null;
  let cachedTip = null;

  function selectTip(cacheKey, endIndex, swingCount) {
    if (cacheKey !== cachedKey) {
      const swings = data.swings.slice(Math.max(0, endIndex - swingCount), endIndex);
      cachedTip = selectLiveTip({ swings, skillLevel: data.setup.skillLevel, baselines });
      cachedKey = cacheKey;
    }
    return cachedTip;
  }

  function getPracticeTip() {
    const endIndex = data.swings.length - (data.swings.length % PRACTICE_CUE_SWING_INTERVAL);
    return selectTip(endIndex, endIndex, PRACTICE_CUE_SWING_COUNT);
  }

  function getRestTip() {
    return selectTip(data.matchState.restEndsAt, data.swings.length, REST_CUE_SWING_COUNT);
  }

  return { getPracticeTip, getRestTip };
}
