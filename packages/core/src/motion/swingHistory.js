/** A player's shots are about 3 s apart, so a rally continues across two undetected shots. */
const RALLY_TIMEOUT_MS = 10000;
/** Labelled strokes are at least 850 ms apart. An earlier peak is the arm's recovery. */
const MIN_SWING_INTERVAL_MS = 700;
/** About a minute of play. Samples delivered twice within it produce no duplicate swing. */
const RECENT_CANDIDATE_COUNT = 20;

/**
 * Returns a record of the recent peaks that passed the gate. A full one is always a swing, and a
 * weaker one only during a rally.
 */
export function createSwingHistory(isDrill) {
  /** Each is { timeMs, kind }, newest first. */
  let candidates = [];
  let previousSwingMs = -Infinity;

  // The interval is absolute because the sensor clock can go back.
  const hasCandidateWithin = (intervalMs, timeMs, isMatch) => candidates.some((candidate) => (
    Math.abs(timeMs - candidate.timeMs) < intervalMs && isMatch(candidate)
  ));
  const isFull = ({ kind }) => kind === 'full';
  // Clapping and knocking also pass as blocks, but a drill of drops may consist of nothing else.
  const startsRally = ({ kind }) => isDrill || kind !== 'block';

  return {
    getPreviousSwingMs: () => previousSwingMs,

    /** Only a full swing counts, since a weaker one may be the backswing of the peak at timeMs. */
    isRecovering: (timeMs) => hasCandidateWithin(MIN_SWING_INTERVAL_MS, timeMs, isFull),

    /** Records candidate, and returns whether it is a swing. */
    addCandidate(candidate) {
      const { timeMs } = candidate;
      if (!isFull(candidate) && hasCandidateWithin(MIN_SWING_INTERVAL_MS, timeMs, Boolean)) {
        return false;
      }
      const isSwing = isFull(candidate)
        || hasCandidateWithin(RALLY_TIMEOUT_MS, timeMs, startsRally);
      candidates = [candidate, ...candidates].slice(0, RECENT_CANDIDATE_COUNT);
      if (isSwing) previousSwingMs = timeMs;
      return isSwing;
    },
  };
}
