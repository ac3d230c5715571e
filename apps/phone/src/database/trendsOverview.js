import { DAYS_PER_WEEK } from '@tinless/core';
import { loadAchievements } from './achievements.js';
import { loadFocusOverview } from './focusAssessments.js';
import { listOpponentRecords } from './opponentRecords.js';
import { loadProgress } from './progress.js';
import { loadTrends } from './trends.js';
import { loadStreak } from './weeks.js';

/**
 * Returns `{ focusOverview, progress, trends }` for the filter of loadTrends, or
 * `{ isEmpty: true }` for a profile without sessions. Its cost does not grow with the history.
 */
export async function loadTrendsOverview(database, filter) {
  const focusOverview = await loadFocusOverview(database, filter.profileId);
  const { profile } = focusOverview;
  if (!profile?.sessionCount) return { isEmpty: true };
  return {
    focusOverview,
    progress: await loadProgress(database, { ...filter, skillLevel: profile.skillLevel }),
    trends: await loadTrends(database, filter),
  };
}

/** Returns the data of the lower cards of Trends, which cover all of the profile's sessions. */
export async function loadCareerRecords(database, { profileId, dayIndex }) {
  const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
  return {
    streak: await loadStreak(database, { profileId, weekIndex }),
    achievements: await loadAchievements(database, profileId),
    opponentRecords: await listOpponentRecords(database, profileId),
  };
}
