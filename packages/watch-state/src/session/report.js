import { createSessionTips, SESSION_LIMITS, summarizeSwings } from '@tinless/core';

/** Returns the swing summary and ranked tips of a session. baselines must not include it. */
export function createSessionReport({ setup, swings }, { baselines }) {
  const tips = createSessionTips({ swings, skillLevel: setup.skillLevel, baselines });
  return { summary: summarizeSwings(swings), tips: tips.slice(0, SESSION_LIMITS.tipCount) };
}
