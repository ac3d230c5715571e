import { errorFunction, sum, weightedMean } from 'simple-statistics';
import { GRADING_VERSION } from '../../grades.js';
import { getZoneDistance } from '../../motion/targetZones.js';
import {
  countSwings, filterBySubject, MIN_CHANGE_SWING_COUNT, selectSubjects,
} from './subjects.js';

/** The probability of any false claim in one family of comparisons. The product's limit is 0.05. */
const FAMILY_ERROR_RATE = 0.045;

/**
 * Dispersion is the ratio of the observed variance between sessions to the modelled one. The lower
 * bound limits underestimation from few sessions, and counts as MIN_DEGREES_OF_FREEDOM.
 */
const MIN_DISPERSION = 0.75;
const MIN_DEGREES_OF_FREEDOM = 3;

/** Standard deviations between sessions. The recorded player's are 4 km/h and 8 degrees. */
const SESSION_DEVIATIONS = { peakSpeed: 4, hesitationPercent: 2 };
const DEFAULT_SESSION_DEVIATION = 8;

/**
 * Each gradingVersion assigns swings to shot types differently. On the squash recordings that moves
 * a shot's mean by up to this many session deviations, which a difference must exceed.
 */
const VERSION_BIAS_DEVIATIONS = 1.5;

export function getSessionDeviation(measurement) {
  return SESSION_DEVIATIONS[measurement] ?? DEFAULT_SESSION_DEVIATION;
}

/** Returns the variance between swings of one session, pooled over rows. */
function getSwingVariance(rows) {
  const sumOfSquares = sum(rows.map((row) => (row.swingCount - 1) * row.standardDeviation ** 2));
  return sumOfSquares / Math.max(1, countSwings(rows) - rows.length);
}

/** Returns the inverse-variance weighted mean of rows, with its variance and weighted residuals. */
function fitPeriod(rows, getWeight) {
  const weights = rows.map(getWeight);
  const getMean = (values) => (rows.length === 0 ? null : weightedMean(values, weights));
  const mean = getMean(rows.map((row) => row.mean));
  return {
    summary: { mean, swingCount: countSwings(rows), sessionCount: rows.length },
    meanVersion: getMean(rows.map((row) => row.gradingVersion ?? GRADING_VERSION)),
    meanVariance: 1 / sum(weights),
    residualSum: sum(rows.map((row, index) => weights[index] * (row.mean - mean) ** 2)),
    degreesOfFreedom: Math.max(0, rows.length - 1),
  };
}

function fitSubject({ shotType, strokeSide, measurement }, rowsByPeriod) {
  const subject = { shotType, strokeSide, measurement };
  const subjectRowsByPeriod = rowsByPeriod.map((rows) => filterBySubject(rows, subject));
  const sessionVariance = getSessionDeviation(measurement) ** 2;
  const swingVariance = getSwingVariance(subjectRowsByPeriod.flat());
  const getWeight = (row) => 1 / (sessionVariance + swingVariance / row.swingCount);
  const periods = subjectRowsByPeriod.map((rows) => fitPeriod(rows, getWeight));
  return { subject, swingVariance, periods };
}

/** Returns the two-sided p-value of Student's t, by Wallace's (1959) normal approximation. */
function getPValue(tStatistic, degreesOfFreedom) {
  const zScore = ((8 * degreesOfFreedom + 1) / (8 * degreesOfFreedom + 3))
    * Math.sqrt(degreesOfFreedom * Math.log(1 + tStatistic ** 2 / degreesOfFreedom));
  return 1 - errorFunction(zScore / Math.SQRT2);
}

/** Returns the absolute difference of two periods' means, less the possible version bias. */
function getEffectSize({ subject, periods: [earlier, later] }) {
  const maxBias = VERSION_BIAS_DEVIATIONS * getSessionDeviation(subject.measurement)
    * Math.abs(later.meanVersion - earlier.meanVersion);
  return Math.abs(later.summary.mean - earlier.summary.mean) - maxBias;
}

/** Returns the p-value of effectSize between two periods, at the dispersion of pooledPeriods. */
function testEffect(effectSize, [earlier, later], pooledPeriods) {
  const degreesOfFreedom = sum(pooledPeriods.map((period) => period.degreesOfFreedom));
  const residualSum = sum(pooledPeriods.map((period) => period.residualSum));
  const dispersion = Math.max(MIN_DISPERSION, residualSum / Math.max(1, degreesOfFreedom));
  const standardError = Math.sqrt(dispersion * (earlier.meanVariance + later.meanVariance));
  return getPValue(effectSize / standardError, Math.max(MIN_DEGREES_OF_FREEDOM, degreesOfFreedom));
}

/**
 * Tests each of subjects, { shotType, strokeSide, measurement }, for a change between two periods.
 * earlierRows and laterRows hold the summarizeMeasurements rows of each period's sessions, with
 * the session's gradingVersion unless it is the current one. A period may be one session.
 * The session is the unit, and the tests share one error rate with those of familyCount calls.
 *
 * Returns each subject with earlier and later, { mean, swingCount, sessionCount }, the pooled
 * swingDeviation, and a status: 'increased', 'decreased', 'steady', or 'insufficientData' when a
 * period has fewer than MIN_CHANGE_SWING_COUNT swings or minSessionCount sessions.
 */
export function assessChanges({
  earlierRows,
  laterRows,
  subjects = selectSubjects(earlierRows, laterRows),
  minSessionCount = 1,
  familyCount = 1,
}) {
  const fits = subjects.map((subject) => fitSubject(subject, [earlierRows, laterRows]));
  const testableFits = fits.filter(({ periods }) => periods.every(({ summary }) => (
    summary.swingCount >= MIN_CHANGE_SWING_COUNT && summary.sessionCount >= minSessionCount
  )));
  const maxPValue = FAMILY_ERROR_RATE / (testableFits.length * familyCount);

  function getStatus({ subject, periods }) {
    const pooledPeriods = testableFits
      .filter((fit) => fit.subject.measurement === subject.measurement)
      .flatMap((fit) => fit.periods);
    const effectSize = getEffectSize({ subject, periods });
    const hasMinimumEffect = effectSize >= getSessionDeviation(subject.measurement);
    const isSignificant = testEffect(effectSize, periods, pooledPeriods) <= maxPValue;
    if (!hasMinimumEffect || !isSignificant) return 'steady';
    return periods[1].summary.mean > periods[0].summary.mean ? 'increased' : 'decreased';
  }

  return fits.map((fit) => ({
    ...fit.subject,
    earlier: fit.periods[0].summary,
    later: fit.periods[1].summary,
    swingDeviation: Math.sqrt(fit.swingVariance),
    status: testableFits.includes(fit) ? getStatus(fit) : 'insufficientData',
  }));
}

export function hasChanged(change) {
  return change.status === 'increased' || change.status === 'decreased';
}

/**
 * Returns 'better' for a change towards zone, 'worse' for one away from it, and 'neutral' for one
 * inside it or past it. Returns null when no change was found.
 */
export function rateChange(change, zone) {
  if (!hasChanged(change)) return null;
  const [earlierDistance, laterDistance] = [change.earlier, change.later]
    .map(({ mean }) => getZoneDistance(mean, zone));
  const isBelowZone = ({ mean }) => mean < (zone.min ?? -Infinity);
  const hasOvershot = earlierDistance > 0 && laterDistance > 0
    && isBelowZone(change.earlier) !== isBelowZone(change.later);
  if (hasOvershot || laterDistance === earlierDistance) return 'neutral';
  return laterDistance < earlierDistance ? 'better' : 'worse';
}
