import { sum } from 'simple-statistics';
import { SCORE_COMPONENTS, SHOT_TYPES } from '../../constants.js';
import { getDurationMinutes } from '../progress/duration.js';
import { findBiggestChange } from './biggestChange.js';
import { compareValues } from './values.js';

const FORM_METRICS = ['qualityScore', 'avgSpeed', 'consistency', 'greenPercent', 'pointsWonPercent'];
const EFFORT_METRICS = ['swingCount', 'durationMinutes', 'avgHeartRate', 'calories'];
/** Shots that are played for touch, where a faster swing is not a better one. */
const TOUCH_SHOT_TYPES = ['serve', 'boast', 'drop', 'lob'];

export const SHOT_METRICS = [
  'qualityScore', 'avgSpeed', 'consistency', 'greenPercent', 'smoothnessScore', 'speedScore',
  'followThroughScore', 'swingCount',
];

/** Returns whether a rise in metric is neither better nor worse, for shotType or for all shots. */
export function isNeutralMetric(metric, shotType = null) {
  return EFFORT_METRICS.includes(metric)
    || (metric === 'avgSpeed' && TOUCH_SHOT_TYPES.includes(shotType));
}

function getPercent(count, totalCount) {
  return totalCount === 0 ? null : (count / totalCount) * 100;
}

function getPointsWonPercent(games) {
  const wonCount = sum(games.map((game) => game.myPoints));
  return getPercent(wonCount, wonCount + sum(games.map((game) => game.oppPoints)));
}

function readMetric(summary, metric) {
  if (summary === undefined) return metric === 'swingCount' ? 0 : null;
  if (metric === 'durationMinutes') return getDurationMinutes(summary.endedAt - summary.startedAt);
  if (metric === 'greenPercent') return getPercent(summary.greenCount, summary.swingCount);
  if (metric === 'pointsWonPercent') return getPointsWonPercent(summary.games);
  return summary[metric];
}

function compareMetric(summaries, metric, speedUnit) {
  return compareValues(metric, summaries.map((summary) => readMetric(summary, metric)), speedUnit);
}

/** Returns a comparison for each of metrics that at least one of the two summaries has. */
function compareMetrics(summaries, metrics, speedUnit) {
  return metrics
    .map((metric) => compareMetric(summaries, metric, speedUnit))
    .filter(({ earlierValue, laterValue }) => earlierValue !== null || laterValue !== null);
}

/** Returns each shot type played in either session, those played in both first. */
function compareShots(sessions, speedUnit) {
  const shots = SHOT_TYPES.flatMap((shotType) => {
    const summaries = sessions.map(
      (session) => session.shotSummaries.find((summary) => summary.shotType === shotType),
    );
    if (!summaries.some(Boolean)) return [];
    const entries = SHOT_METRICS.map(
      (metric) => [metric, compareMetric(summaries, metric, speedUnit)],
    );
    return { shotType, comparisonByMetric: Object.fromEntries(entries) };
  });
  const isInBoth = (shot) => shot.comparisonByMetric.qualityScore.delta !== null;
  return [...shots.filter(isInBoth), ...shots.filter((shot) => !isInBoth(shot))];
}

/**
 * Compares two sessions in either order, each with its swing summary, shotSummaries and games.
 * form, technique, effort and shots[].comparisonByMetric hold results of compareValues.
 */
export function compareSessions(sessionPair, speedUnit) {
  const sessions = [...sessionPair].sort((first, second) => first.startedAt - second.startedAt);
  const shots = compareShots(sessions, speedUnit);
  return {
    earlierSession: sessions[0],
    laterSession: sessions[1],
    form: compareMetrics(sessions, FORM_METRICS, speedUnit),
    technique: compareMetrics(sessions, SCORE_COMPONENTS, speedUnit),
    effort: compareMetrics(sessions, EFFORT_METRICS, speedUnit),
    shots,
    biggestChange: findBiggestChange(shots),
  };
}
