import { SCORE_COMPONENTS, SHOT_TYPES } from '../../constants.js';
import { TOUCH_SHOT_TYPES } from '../../motion/index.js';
import { assessChanges } from '../progress/change.js';
import { getDurationMinutes } from '../progress/duration.js';
import { isSameShot, MIN_CHANGE_SWING_COUNT } from '../progress/subjects.js';
import { listReferenceChanges } from './scoreReference.js';
import { compareValues } from './values.js';

const FORM_METRICS = ['qualityScore', 'avgSpeed', 'consistency', 'greenPercent', 'ralliesWonPercent'];
const EFFORT_METRICS = ['swingCount', 'durationMinutes', 'avgHeartRate', 'calories'];
/** These depend on the grading, the level and the baseline as well as on the swing. */
const SCORE_METRICS = ['qualityScore', 'greenPercent', ...SCORE_COMPONENTS];

export const SHOT_METRICS = [
  'qualityScore', 'avgSpeed', 'consistency', 'greenPercent', ...SCORE_COMPONENTS, 'swingCount',
];

/** Returns whether a rise in metric is neither better nor worse, for shotType or for all shots. */
export function isNeutralMetric(metric, shotType = null) {
  return EFFORT_METRICS.includes(metric)
    || (metric === 'avgSpeed' && TOUCH_SHOT_TYPES.includes(shotType));
}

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

function listSwingCounts(summaries) {
  return summaries.map((summary) => readMetric(summary, 'swingCount'));
}

/** Returns compareValues, with isNeutral: whether the delta must not be rated better or worse. */
function compareMetric(summaries, metric, context) {
  const {
    speedUnit, shotType, pairing, referenceChanges,
  } = context;
  const hasFewSwings = Math.min(...listSwingCounts(summaries)) < MIN_CHANGE_SWING_COUNT;
  return {
    ...compareValues(metric, summaries.map((summary) => readMetric(summary, metric)), speedUnit),
    isNeutral: pairing !== 'sameKind'
      || isNeutralMetric(metric, shotType)
      // The mean speed of all shots follows the mix of shots.
      || (metric === 'avgSpeed' && !shotType)
      || (hasFewSwings && metric !== 'ralliesWonPercent')
      || (referenceChanges.length > 0 && SCORE_METRICS.includes(metric)),
  };
}

/** Returns a comparison for each of metrics that at least one of the two summaries has. */
function compareMetrics(summaries, metrics, context) {
  return metrics
    .map((metric) => compareMetric(summaries, metric, context))
    .filter(({ earlierValue, laterValue }) => earlierValue !== null || laterValue !== null);
}

/** Returns each shot type played in either session, ordered by its smaller swing count. */
function compareShots(sessions, context) {
  const getSmallerCount = (shot) => Math.min(...shot.swingCounts);
  return SHOT_TYPES.flatMap((shotType) => {
    const summaries = sessions.map(
      (session) => session.shotSummaries.find((summary) => summary.shotType === shotType),
    );
    if (!summaries.some(Boolean)) return [];
    const swingCounts = listSwingCounts(summaries);
    const entries = SHOT_METRICS.map((metric) => {
      const comparison = compareMetric(summaries, metric, { ...context, shotType });
      const hasDelta = metric === 'swingCount' || Math.min(...swingCounts) >= MIN_CHANGE_SWING_COUNT;
      return [metric, hasDelta ? comparison : { ...comparison, delta: null }];
    });
    return { shotType, swingCounts, comparisonByMetric: Object.fromEntries(entries) };
  }).sort((first, second) => getSmallerCount(second) - getSmallerCount(first));
}

/** Groups changes by shot and side. Their deltas are neutral, because only a verdict rates one. */
function compareStrokes(changes, speedUnit) {
  const compareMeans = ({ measurement, earlier, later }) => ({
    ...compareValues(measurement === 'peakSpeed' ? 'avgSpeed' : measurement, [earlier.mean, later.mean], speedUnit),
    isNeutral: true,
  });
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
 * form, technique, effort and shots[].comparisonByMetric hold results of compareMetric.
 */
export function compareSessions(sessionPair, speedUnit) {
  const sessions = [...sessionPair].sort((first, second) => first.startedAt - second.startedAt);
  const [earlierSession, laterSession] = sessions;
  const pairing = getPairing(earlierSession, laterSession);
  const referenceChanges = listReferenceChanges(earlierSession, laterSession);
  const context = { speedUnit, pairing, referenceChanges };
  const listRows = ({ measurementRows, gradingVersion }) => (
    measurementRows.map((row) => ({ ...row, gradingVersion }))
  );
  const changes = assessChanges({
    earlierRows: listRows(earlierSession), laterRows: listRows(laterSession),
  }).filter((change) => change.status !== 'insufficientData');
  return {
    earlierSession,
    laterSession,
    pairing,
    referenceChanges,
    changes,
    strokes: compareStrokes(changes, speedUnit),
    form: compareMetrics(sessions, FORM_METRICS, context),
    technique: compareMetrics(sessions, SCORE_COMPONENTS, context),
    effort: compareMetrics(sessions, EFFORT_METRICS, context),
    shots: compareShots(sessions, context),
  };
}
