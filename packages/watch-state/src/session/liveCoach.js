import { createSessionTips, selectLiveTip } from '@tinless/core';
import memoizeOne from 'memoize-one';

/** The recent swings that rank the faults of the last one. */
const PRACTICE_CUE_SWING_COUNT = 10;

/** The approximate number of swings in one game. */
const REST_CUE_SWING_COUNT = 60;

/** Chooses the short cue for practice and for the rest between games. */
export function createLiveCoach({ data }, { baselines }) {
  const { skillLevel } = data.setup;

  const selectPracticeTip = memoizeOne((endIndex) => {
    const swings = data.swings.slice(Math.max(0, endIndex - PRACTICE_CUE_SWING_COUNT), endIndex);
    return selectLiveTip({ swings, skillLevel, baselines });
  });

  const selectRestTip = memoizeOne((gameEndedAt) => {
    const swings = data.swings.filter(({ t }) => t <= gameEndedAt).slice(-REST_CUE_SWING_COUNT);
    return createSessionTips({ swings, skillLevel, baselines })[0] ?? null;
  });

  return {
    getPracticeTip: () => selectPracticeTip(data.swings.length),
    getRestTip: () => selectRestTip(data.matchState.lastPoint.scoredAt),
  };
}
