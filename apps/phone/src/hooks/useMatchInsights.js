import { analyzeMatch } from '@tinless/core';
import { useMemo } from 'react';

/** Returns analyzeMatch(record). Editing the session's notes or opponent does not recompute it. */
export function useMatchInsights({
  session: { matchFormat, playIntervals }, swings, games, points,
}) {
  return useMemo(() => analyzeMatch({
    session: { matchFormat, playIntervals }, swings, games, points,
  }), [matchFormat, playIntervals, swings, games, points]);
}
