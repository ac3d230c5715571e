import { SCORE_COMPONENTS, SHOT_TYPES } from '../../constants.js';
import { assessChanges } from '../progress/change.js';
import { getDurationMinutes } from '../progress/duration.js';
import { isSameShot, MIN_CHANGE_SWING_COUNT } from '../progress/subjects.js';
import { listReferenceChanges } from './scoreReference.js';
import { compareValues } from './values.js';

const FORM_METRICS = ['qualityScore', 'avgSpeed', 'consistency', 'greenPercent', 'ralliesWonPercent'];
const EFFORT_METRICS = ['swingCount', 'durationMinutes', 'avgHeartRate', 'calories'];

export const SHOT_METRICS = [
  'qualityScore', 'avgSpeed', 'consistency', 'greenPercent', ...SCORE_COMPONENTS, 'swingCount',
];

function getPercent(count, totalCount) {
  return totalCount === 0 ? null : (count / totalCount) * 100;
}

function readMetric(summary, metric) {
  if (summary === undefined) return metric === 'swingCount' ? 0 : null;
  if (metric === 'durationMinutes') return getDurationMinutes(summary.playedMs);
  if (metric === 'greenPercent') return getPercent(summary.greenCount, summary.swingCount);
  if (metric === 'ralliesWonPercent') return getPercent(summary.wonCount, summary.rallyCount);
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

/** Returns each shot type played in either session, ordered by its smaller swing count. */
function compareShots(sessions, speedUnit) {
  const getSmallerCount = (shot) => Math.min(...shot.swingCounts);
  return SHOT_TYPES.flatMap((shotType) => {
    const summaries = sessions.map(
      (session) => session.shotSummaries.find((summary) => summary.shotType === shotType),
    );
    if (!summaries.some(Boolean)) return [];
    const swingCounts = summaries.map((summary) => readMetric(summary, 'swingCount'));
    const entries = SHOT_METRICS.map((metric) => {
      const comparison = compareMetric(summaries, metric, speedUnit);
      const hasDelta = metric === 'swingCount' || Math.min(...swingCounts) >= MIN_CHANGE_SWING_COUNT;
      return [metric, hasDelta ? comparison : { ...comparison, delta: null }];
    });
    return { shotType, swingCounts, comparisonByMetric: Object.fromEntries(entries) };
  }).sort((first, second) => getSmallerCount(second) - getSmallerCount(first));
}

/** Returns the means of changes as results of compareValues, grouped by shot and side. */
function compareStrokes(changes, speedUnit) {
  const compareMeans = ({ measurement, earlier, later }) => {
    const metric = measurement === 'peakSpeed' ? 'avgSpeed' : measurement;
    return compareValues(metric, [earlier.mean, later.mean], speedUnit);
  };
  return changes.filter((change) => change.measurement === 'peakSpeed').map((stroke) => ({
    shotType: stroke.shotType,
    strokeSide: stroke.strokeSide,
    swingCounts: [stroke.earlier.swingCount, stroke.later.swingCount],
    comparisons: changes.filter((change) => isSameShot(change, stroke)).map(compareMeans),
  }));
}

/** Only 'sameKind', one player's two drills or two other sessions, can show a change. */
function getPairing(earlierSession, laterSession) {
  if (earlierSession.profileId !== laterSession.profileId) return 'twoPlayers';
  const isSameKind = (earlierSession.drillType === null) === (laterSession.drillType === null);
  return isSameKind ? 'sameKind' : 'drillAndPlay';
}

/**
 * Compares two sessions in either order. Each has its swing summary, playedMs, rallyCount,
 * wonCount, shotSummaries and measurementRows. changes has the tested results of assessChanges.
 * form, technique, effort and shots[].comparisonByMetric hold results of compareValues.
 */
export function compareSessions(sessionPair, speedUnit) {
  const sessions = [...sessionPair].sort((first, second) => first.startedAt - second.startedAt);
  const [earlierSession, laterSession] = sessions;
  const listRows = ({ measurementRows, gradingVersion }) => (
    measurementRows.map((row) => ({ ...row, gradingVersion }))
  );
  const changes = assessChanges({
    earlierRows: listRows(earlierSession), laterRows: listRows(laterSession),
  }).filter((change) => change.status !== 'insufficientData');
  return {
    earlierSession,
    laterSession,
    pairing: getPairing(earlierSession, laterSession),
    referenceChanges: listReferenceChanges(earlierSession, laterSession),
    changes,
    strokes: compareStrokes(changes, speedUnit),
    form: compareMetrics(sessions, FORM_METRICS, speedUnit),
    technique: compareMetrics(sessions, SCORE_COMPONENTS, speedUnit),
    effort: compareMetrics(sessions, EFFORT_METRICS, speedUnit),
    shots: compareShots(sessions, speedUnit),
  };
}
