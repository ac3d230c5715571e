import { createSessionTips, selectLiveTip } from '@tinless/core';

/** A practice cue stays for this many swings, long enough to read and try. */
const PRACTICE_CUE_SWING_INTERVAL = 5;
const PRACTICE_CUE_SWING_COUNT = 10;

/** About one game. */
const REST_CUE_SWING_COUNT = 60;

/** Chooses the short cue for practice and for the rest between games. */
export function createLiveCoach({ data }, { baselines }) {
  const { skillLevel } = data.setup;
  let cachedKey = null;
  let cachedTip = null;

  function getCachedTip(cacheKey, selectTip) {
    if (cacheKey !== cachedKey) {
      cachedTip = selectTip();
      cachedKey = cacheKey;
    }
    return cachedTip;
  }

  function getPracticeTip() {
    const endIndex = data.swings.length - (data.swings.length % PRACTICE_CUE_SWING_INTERVAL);
    return getCachedTip(endIndex, () => {
      const swings = data.swings.slice(Math.max(0, endIndex - PRACTICE_CUE_SWING_COUNT), endIndex);
      return selectLiveTip({ swings, skillLevel, baselines });
    });
  }

  function getRestTip() {
    return getCachedTip(data.matchState.restEndsAt, () => {
      const swings = data.swings.slice(-REST_CUE_SWING_COUNT);
      return createSessionTips({ swings, skillLevel, baselines })[0] ?? null;
    });
  }

  return { getPracticeTip, getRestTip };
}
