/** A player's swings in a rally are 2 to 4 s apart; 8 s allows for one undetected swing. */
const MAX_SWING_GAP_MS = 8000;

/** No rally is served and played in 4 s, so points this close were entered together. */
const MAX_BATCH_GAP_MS = 4000;

/** Splits rows, in time order, wherever rows[].timeField advances by more than maxGapMs. */
function splitAtGaps(rows, timeField, maxGapMs) {
  const groups = [];
  rows.forEach((row, index) => {
    if (index === 0 || row[timeField] - rows[index - 1][timeField] > maxGapMs) groups.push([]);
    groups[groups.length - 1].push(row);
  });
  return groups;
}

/** Drops the swings that precede the last serve: a knock-up can run into it without a pause. */
function trimToServe(swings) {
  const serveIndex = swings.map((swing) => swing.type).lastIndexOf('serve');
  return swings.slice(Math.max(0, serveIndex));
}

/**
 * Returns the swings of each of rallies, which are in playing order.
 *
 * A rally is the last unbroken sequence of swings since the previous rally or one of scoreEntries.
 * Earlier sequences are a knock-up, hits during rest or a let. Rallies entered together, to catch
 * up or after undoing several, take the last sequences in order, or none if there are too few.
 */
export function assignSwingsToRallies(rallies, swings, scoreEntries) {
  const entryTimes = [...rallies, ...scoreEntries].map((entry) => entry.scoredAt);
  return splitAtGaps(rallies, 'scoredAt', MAX_BATCH_GAP_MS).flatMap((batch) => {
    const startMs = Math.max(...entryTimes.filter((timeMs) => timeMs < batch[0].scoredAt));
    const endMs = batch.at(-1).scoredAt;
    const batchSwings = swings.filter(({ t }) => t > startMs && t <= endMs);
    const sequences = splitAtGaps(batchSwings, 't', MAX_SWING_GAP_MS).slice(-batch.length);
    if (sequences.length < batch.length) return batch.map(() => []);
    return sequences.map((sequence, index) => (
      batch[index].server === 'me' ? trimToServe(sequence) : sequence
    ));
  });
}
