/** A player's shots are about 3 s apart, so a rally survives two soft shots in a row. */
const RALLY_TIMEOUT_MS = 10000;
/** Labelled strokes are at least 1 s apart. A peak sooner than this is the arm recovering. */
const MIN_SWING_INTERVAL_MS = 700;
/** About a minute of play. Samples delivered a second time within it count no swing twice. */
const RECENT_SWING_COUNT = 20;

/**
 * Returns a record of recent swings, which decides whether another is plausible. A drill counts
 * as one long rally, because a drill of drops has no full swing to start one.
 */
export function createSwingHistory(isDrill) {
  /** Each is { timeMs, kind }, newest first. */
  let swings = [];

  // The interval is absolute because the sensor clock can go back.
  const listSwingsWithin = (intervalMs, timeMs) => (
    swings.filter((swing) => Math.abs(timeMs - swing.timeMs) < intervalMs)
  );
  const isFull = (swing) => swing.kind === 'full';

  return {
    getPreviousSwingMs: () => swings[0]?.timeMs ?? -Infinity,

    /** A soft swing does not rule out a full one, whose slow backswing it may have been. */
    allowsFullSwing: (timeMs) => !listSwingsWithin(MIN_SWING_INTERVAL_MS, timeMs).some(isFull),

    allowsSoftSwing(timeMs) {
      const isInRally = isDrill || listSwingsWithin(RALLY_TIMEOUT_MS, timeMs).some(isFull);
      return isInRally && listSwingsWithin(MIN_SWING_INTERVAL_MS, timeMs).length === 0;
    },

    addSwing(swing) {
      swings = [swing, ...swings].slice(0, RECENT_SWING_COUNT);
    },
  };
}
