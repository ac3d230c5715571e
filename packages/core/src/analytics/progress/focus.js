import { DEFAULT_SKILL_LEVEL } from '../../constants.js';
import { COACHED_MEASUREMENTS } from '../../motion/measurements.js';
import { getTargetZone } from '../../motion/targetZones.js';
import { assessChanges } from './change.js';
import { getFocusStatus, MIN_SETTLED_SESSION_COUNT } from './focusStatus.js';

export const FOCUS_DRILL_SETS = { setCount: 3, setSize: 20 };

/** The number of latest sessions in each of the summaries before, practice and matches. */
export const FOCUS_SESSION_COUNT = 8;

/** With the mean this many standard deviations inside a bound, 20% of swings are beyond it. */
const MARGIN_DEVIATIONS = 0.85;

const isMatch = (row) => row.kind === 'match';
const isDrill = (row) => row.drillType !== null;
const takeLatest = (rows) => rows.slice(-FOCUS_SESSION_COUNT);

/** Returns the measurements that have a target zone for any swing of shotType. */
export function listFocusMeasurements(shotType) {
  return COACHED_MEASUREMENTS.filter((measurement) => {
    const { min, max } = getTargetZone({ measurement, shotType, skillLevel: DEFAULT_SKILL_LEVEL });
    return min !== null || max !== null;
  });
}

/** A tip can name a measurement that has a zone only in an overhead serve or volley. */
function getFocusZone(focus, skillLevel) {
  const isOverheadOnly = !listFocusMeasurements(focus.shotType).includes(focus.measurement);
  return getTargetZone({ ...focus, skillLevel, isOverhead: focus.isOverhead || isOverheadOnly });
}

/** Returns the latest match rows if there are enough, else non-drill rows, else drill rows. */
function selectReferenceRows(rows) {
  const matchRows = rows.filter(isMatch);
  if (matchRows.length >= MIN_SETTLED_SESSION_COUNT) return takeLatest(matchRows);
  return takeLatest(rows.every(isDrill) ? rows : rows.filter((row) => !isDrill(row)));
}

/** Returns the match and drill rows, or all rows when none is a drill. */
function selectLaterRows(rows) {
  return rows.some(isDrill) ? rows.filter((row) => isMatch(row) || isDrill(row)) : rows;
}

/** Tests groupRows against referenceRows or, with none, against their own earlier half. */
function assessGroup(focus, referenceRows, groupRows) {
  const halfCount = Math.floor(groupRows.length / 2);
  const splitIndex = referenceRows.length === 0 && halfCount >= MIN_SETTLED_SESSION_COUNT
    ? Math.min(halfCount, FOCUS_SESSION_COUNT)
    : 0;
  return assessChanges({
    earlierRows: [...referenceRows, ...groupRows.slice(0, splitIndex)],
    laterRows: takeLatest(groupRows.slice(splitIndex)),
    subjects: [focus],
    familyCount: 2,
  })[0];
}

/** Returns the target for a mean: zone less a margin of at most a third of its width a side. */
function getMeanZone({ min, max }, swingDeviation) {
  const zoneWidth = (max ?? Infinity) - (min ?? 0);
  const margin = Math.round(Math.min(MARGIN_DEVIATIONS * swingDeviation, zoneWidth / 3));
  return { min: min === null ? null : min + margin, max: max === null ? null : max - margin };
}

/**
 * Assesses focus from rows: one summarizeMeasurements row of its subject for each session, oldest
 * first, with the session's sessionId, startedAt, kind and drillType. The source session is left
 * out of the test, to avoid regression to the mean.
 *
 * Returns the zone for a swing, the meanZone for a mean, the summaries `before`, `practice` and
 * `matches`, their rows, each with that name as its group, and the status of getFocusStatus.
 */
export function assessFocus({ focus, rows, skillLevel }) {
  const isSource = (row) => row.sessionId === focus.sourceSessionId;
  const otherRows = rows.filter((row) => !isSource(row));
  const laterRows = selectLaterRows(otherRows.filter((row) => row.startedAt >= focus.startedAt));
  const practiceRows = laterRows.filter((row) => !isMatch(row));
  const matchRows = laterRows.filter(isMatch);
  const referenceRows = selectReferenceRows(
    otherRows.filter((row) => row.startedAt < focus.startedAt),
  );
  const beforeRows = referenceRows.length > 0 ? referenceRows : rows.filter(isSource);

  const practiceChange = assessGroup(focus, referenceRows, practiceRows);
  const matchChange = assessGroup(focus, referenceRows.filter((row) => !isDrill(row)), matchRows);
  const zone = getFocusZone(focus, skillLevel);
  const { swingDeviation } = assessGroup(focus, beforeRows.length > 0 ? beforeRows : laterRows, []);
  const meanZone = getMeanZone(zone, swingDeviation);
  const hasReference = referenceRows.length >= MIN_SETTLED_SESSION_COUNT;
  return {
    status: getFocusStatus([practiceChange, matchChange], { zone, meanZone, hasReference }),
    zone,
    meanZone,
    before: assessGroup(focus, beforeRows, []).earlier,
    practice: practiceChange.later,
    matches: matchChange.later,
    rows: [
      ...beforeRows.map((row) => ({ ...row, group: 'before' })),
      ...laterRows.map((row) => ({ ...row, group: isMatch(row) ? 'matches' : 'practice' })),
    ],
  };
}
