/** A player's shots are about 3 s apart, so a rally continues across two undetected shots. */
const RALLY_TIMEOUT_MS = 10000;
/** Labelled strokes are at least 850 ms apart. An earlier peak is the arm's recovery. */
const MIN_SWING_INTERVAL_MS = 700;
/** About a minute of play. Samples delivered twice within it produce no duplicate swing. */
const RECENT_CANDIDATE_COUNT = 20;

/**
 * A rally is in progress when the weights of the candidates within RALLY_TIMEOUT_MS total 1. Daily
 * activity has occasional soft candidates and series of blocks, but so has a drill of drops.
 */
const RALLY_WEIGHTS = { full: 1, soft: 0.5, block: 0 };
const DRILL_RALLY_WEIGHTS = { full: 1, soft: 1, block: 1 };

/**
 * Returns a record of the recent peaks that passed the gate. A full one is always a swing, and a
 * weaker one only during a rally or when isSwingExpected(timeMs).
 */
export function createSwingHistory(isDrill, isSwingExpected = () => false) {
  const rallyWeights = isDrill ? DRILL_RALLY_WEIGHTS : RALLY_WEIGHTS;
  /** Each is { timeMs, kind }, oldest first. */
  const candidates = [];
  let previousSwingMs = -Infinity;

  // The interval is absolute because the sensor clock can go back.
  const listCandidatesWithin = (intervalMs, timeMs) => (
    candidates.filter((candidate) => Math.abs(timeMs - candidate.timeMs) < intervalMs)
  );
  const isFull = ({ kind }) => kind === 'full';
  const isInRally = (timeMs) => listCandidatesWithin(RALLY_TIMEOUT_MS, timeMs)
    .reduce((weightSum, { kind }) => weightSum + rallyWeights[kind], 0) >= 1;

  return {
    getPreviousSwingMs: () => previousSwingMs,

    /** Only a full swing counts, since a weaker one may be the backswing of the peak at timeMs. */
    isRecovering: (timeMs) => listCandidatesWithin(MIN_SWING_INTERVAL_MS, timeMs).some(isFull),

    /** Records candidate, and returns whether it is a swing. */
    addCandidate(candidate) {
      const { timeMs } = candidate;
      if (!isFull(candidate) && listCandidatesWithin(MIN_SWING_INTERVAL_MS, timeMs).length > 0) {
        return false;
      }
      const isSwing = isFull(candidate) || isInRally(timeMs) || isSwingExpected(timeMs);
      candidates.push(candidate);
      if (candidates.length > RECENT_CANDIDATE_COUNT) candidates.shift();
      if (isSwing) previousSwingMs = timeMs;
      return isSwing;
    },
  };
}
