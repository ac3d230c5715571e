import { DAYS_PER_WEEK } from '@tinless/core';
import { loadAchievements } from './achievements.js';
import { loadFocusOverview } from './focusAssessments.js';
import { listOpponentRecords } from './opponentRecords.js';
import { loadProgress } from './progress.js';
import { loadTrends } from './trends.js';
import { loadStreak } from './weeks.js';

/** Returns the data of the Trends screen, or `{ isEmpty: true }`. filter is that of loadTrends. */
export async function loadTrendsOverview(database, filter) {
  const { profileId, dayIndex } = filter;
  const focusOverview = await loadFocusOverview(database, profileId);
  const { profile } = focusOverview;
  if (!profile?.sessionCount) return { isEmpty: true };

  const [progress, trends, streak, achievements, opponentRecords] = await Promise.all([
    loadProgress(database, { ...filter, skillLevel: profile.skillLevel }),
    loadTrends(database, filter),
    loadStreak(database, { profileId, weekIndex: Math.floor(dayIndex / DAYS_PER_WEEK) }),
    loadAchievements(database, profileId),
    listOpponentRecords(database, profileId),
  ]);
  return {
    isEmpty: false, profile, focusOverview, progress, trends, streak, achievements, opponentRecords,
  };
}
