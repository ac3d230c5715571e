import { MAX_EXAMPLE_COUNT, MIN_EXAMPLE_COUNT } from './personalClassifier.js';
import { clamp } from './signal.js';
import { createStyleContribution, MAX_SESSION_WRIST_VOTE } from './styleContribution.js';
import { mergeStrokes } from './usualStroke.js';

/** An established hand changes only in the third consecutive session with the other hand. */
const MAX_WRIST_VOTE = 2.5 * MAX_SESSION_WRIST_VOTE;

/** Returns the style of a player with no sessions. */
export function createPlayerStyle() {
  return createStyleContribution({ swings: [] });
}

/** Returns both lists as one, with mergeRows(earlier, later) in place of rows with equal keys. */
function mergeByKey(earlierRows, laterRows, getKey, mergeRows) {
  const rowByKey = new Map(earlierRows.map((row) => [getKey(row), row]));
  for (const row of laterRows) {
    const earlierRow = rowByKey.get(getKey(row));
    rowByKey.set(getKey(row), earlierRow ? mergeRows(earlierRow, row) : row);
  }
  return [...rowByKey.values()];
}

function mergeMeans(earlierMean, earlierCount, laterMean, laterCount) {
  return (earlierMean * earlierCount + laterMean * laterCount) / (earlierCount + laterCount);
}

/** Scores of different gradingVersions are not averaged: the higher version's are kept. */
function mergeScores(earlier, later) {
  if (earlier.gradingVersion > later.gradingVersion) return earlier;
  if (earlier.gradingVersion < later.gradingVersion) return later;
  return {
    ...later,
    meanScore: mergeMeans(earlier.meanScore, earlier.scoreCount, later.meanScore, later.scoreCount),
    scoreCount: earlier.scoreCount + later.scoreCount,
  };
}

function mergeBaselines(earlier, later) {
  return {
    ...mergeScores(earlier, later),
    n: earlier.n + later.n,
    meanSpeed: mergeMeans(earlier.meanSpeed, earlier.n, later.meanSpeed, later.n),
  };
}

/** Fewer than MIN_EXAMPLE_COUNT swings on a side do not replace the previous drill's figures. */
function mergeDrills(earlier, later) {
  return {
    ...(later.swingCount < MIN_EXAMPLE_COUNT ? earlier : later),
    signatures: [...earlier.signatures, ...later.signatures].slice(-MAX_EXAMPLE_COUNT),
  };
}

const getBaselineKey = (baseline) => baseline.shotType;
const getDrillKey = (drill) => `${drill.strokeSide} ${drill.shotType}`;

function mergeStyles(earlier, later) {
  return {
    baselines: mergeByKey(earlier.baselines, later.baselines, getBaselineKey, mergeBaselines),
    usualStrokes: {
      forehand: mergeStrokes(earlier.usualStrokes.forehand, later.usualStrokes.forehand),
      backhand: mergeStrokes(earlier.usualStrokes.backhand, later.usualStrokes.backhand),
    },
    drills: mergeByKey(earlier.drills, later.drills, getDrillKey, mergeDrills),
    wristVote: clamp(earlier.wristVote + later.wristVote, -MAX_WRIST_VOTE, MAX_WRIST_VOTE),
  };
}

/** Returns baseStyle with contributions, ordered oldest first, merged into it. */
export function derivePlayerStyle(contributions, baseStyle = createPlayerStyle()) {
  return contributions.reduce(mergeStyles, baseStyle);
}

/**
 * Returns `{ shotType, strokeSide, swingCount, unaidedCount }` of the latest drill of each shot
 * with enough examples to affect naming. unaidedCount is null for a version 1 drill.
 */
export function listTaughtShots({ drills }) {
  return drills
    .filter((drill) => drill.signatures.length >= MIN_EXAMPLE_COUNT)
    .map(({ signatures, ruleType, ...taughtShot }) => taughtShot);
}

/** Returns 'left' or 'right'; 'right' when there is no evidence. */
export function getRacketHand({ wristVote }) {
  return wristVote < 0 ? 'left' : 'right';
}
