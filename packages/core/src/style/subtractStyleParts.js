import { clamp } from '../motion/signal.js';
import { mergeStyleParts } from './styleParts.js';

const MAX_SPEED_KMH = 500;
const MAX_SCORE = 100;

function subtractMean(mean, count, removedMean, removedCount) {
  return (mean * count - removedMean * removedCount) / (count - removedCount);
}

/** Keeps meanScore when no score of its gradingVersion is removed, or none remains. */
function subtractScores({ meanScore, scoreCount, gradingVersion }, removed, remainingCount) {
  if (removed.gradingVersion !== gradingVersion || removed.scoreCount >= scoreCount) {
    return { scoreCount: Math.min(scoreCount, remainingCount) };
  }
  const remainingMean = subtractMean(meanScore, scoreCount, removed.meanScore, removed.scoreCount);
  return {
    meanScore: clamp(remainingMean, 0, MAX_SCORE), scoreCount: scoreCount - removed.scoreCount,
  };
}

function subtractBaselines(baselines, removedBaselines) {
  return baselines.flatMap((baseline) => {
    const removed = removedBaselines.find(({ shotType }) => shotType === baseline.shotType);
    if (!removed) return baseline;
    const n = baseline.n - removed.n;
    if (n <= 0) return [];
    const meanSpeed = subtractMean(baseline.meanSpeed, baseline.n, removed.meanSpeed, removed.n);
    return {
      ...baseline,
      ...subtractScores(baseline, removed, n),
      n,
      meanSpeed: clamp(meanSpeed, 0, MAX_SPEED_KMH),
    };
  });
}

function subtractDrills(drills, removedParts) {
  const removedSignatures = new Set(removedParts
    .flatMap((part) => part.contribution.drills)
    .flatMap((drill) => drill.signatures));
  return drills
    .map((drill) => ({
      ...drill, signatures: drill.signatures.filter((text) => !removedSignatures.has(text)),
    }))
    .filter((drill) => drill.signatures.length > 0);
}

function subtractStroke(stroke, removed) {
  return { ...stroke, swingCount: Math.max(0, stroke.swingCount - removed.swingCount) };
}

/**
 * Returns part without removedParts, which it must include, dated after them. The usual strokes
 * and the hand are moving averages that cannot be reversed, so they keep their values.
 */
export function subtractStyleParts(part, removedParts) {
  const { baselines, drills, usualStrokes } = part.contribution;
  const { contribution: removed, sessionKeys } = mergeStyleParts(removedParts);
  const removedKeys = new Set(sessionKeys);
  return {
    ...part,
    sessionKeys: part.sessionKeys.filter((key) => !removedKeys.has(key)),
    learnedAt: Math.max(part.learnedAt, ...removedParts.map(({ learnedAt }) => learnedAt + 1)),
    contribution: {
      ...part.contribution,
      baselines: subtractBaselines(baselines, removed.baselines),
      drills: subtractDrills(drills, removedParts),
      usualStrokes: {
        forehand: subtractStroke(usualStrokes.forehand, removed.usualStrokes.forehand),
        backhand: subtractStroke(usualStrokes.backhand, removed.usualStrokes.backhand),
      },
    },
  };
}
