import { SCORE_COMPONENTS, SHOT_TYPES } from '../../constants.js';
import { findBiggestChange } from './biggestChange.js';
import { compareValues } from './values.js';

const MS_PER_MINUTE = 60000;
const FORM_METRICS = ['qualityScore', 'avgSpeed', 'consistency', 'greenPercent'];
const EFFORT_METRICS = ['swingCount', 'durationMinutes', 'avgHeartRate', 'calories'];

function readMetric(summary, metric) {
  if (summary === undefined) return metric === 'swingCount' ? 0 : null;
  if (metric === 'durationMinutes') return (summary.endedAt - summary.startedAt) / MS_PER_MINUTE;
  if (metric === 'greenPercent') {
    return summary.swingCount === 0 ? null : (summary.greenCount / summary.swingCount) * 100;
  }
  return summary[metric];
}

/** Returns a comparison for each of metrics that at least one of the two summaries has. */
function compareMetrics(summaries, metrics, speedUnit) {
  return metrics
    .map((metric) => {
      const storedValues = summaries.map((summary) => readMetric(summary, metric));
      return compareValues(metric, storedValues, speedUnit);
    })
    .filter(({ earlierValue, laterValue }) => earlierValue !== null || laterValue !== null);
}

function compareShots(sessions, speedUnit) {
  const metrics = [...FORM_METRICS, ...SCORE_COMPONENTS, 'swingCount'];
  return SHOT_TYPES.flatMap((shotType) => {
    const summaries = sessions.map(
      (session) => session.shotSummaries.find((summary) => summary.shotType === shotType),
    );
    if (!summaries.some(Boolean)) return [];
    return { shotType, comparisons: compareMetrics(summaries, metrics, speedUnit) };
  });
}

/**
 * Compares two sessions, given in any order, each with its swing summary and shotSummaries.
 * form, technique, effort and shots[].comparisons are lists of compareValues results.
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
