import { sum } from 'simple-statistics';
import { hasPoints } from '../../scoring/index.js';
import { listScoreEntries } from './rallies.js';

function getOverlapMs(intervals, [startMs, endMs]) {
  return sum(intervals.map(([intervalStartMs, intervalEndMs]) => (
    Math.max(0, Math.min(endMs, intervalEndMs) - Math.max(startMs, intervalStartMs))
  )));
}

function getTimeRange(rallies) {
  if (rallies.length === 0) return null;
  return [rallies[0].swings[0]?.t ?? rallies[0].scoredAt, rallies.at(-1).scoredAt];
}

/**
 * Returns each game of record that has points, with:
 * - rallies: those of matchRallies that belong to it.
 * - entries: its rallies and set-score entries, in order.
 * - timeRange: `[startMs, endMs]` of its rallies, or null when it has none.
 * - playedMs: the time played, or null when it starts or ends with a set-score entry.
 */
export function listGames(record, matchRallies) {
  const scoreEntries = listScoreEntries(record);
  return record.games.filter(hasPoints).map(({ index: gameIndex, ...game }) => {
    const isInGame = (entry) => entry.gameIndex === gameIndex;
    const rallies = matchRallies.filter(isInGame);
    const entries = [...rallies, ...scoreEntries.filter(isInGame)]
      .sort((first, second) => first.scoredAt - second.scoredAt);
    const timeRange = getTimeRange(rallies);
    const isFullyTimed = [entries[0], entries.at(-1)].every((entry) => entry?.kind === 'rally');
    return {
      ...game,
      gameIndex,
      rallies,
      entries: entries.map((entry, position) => ({ ...entry, position })),
      timeRange,
      playedMs: isFullyTimed ? getOverlapMs(record.session.playIntervals, timeRange) : null,
    };
  });
}
