import { getGrade, MIN_GREEN_SCORE } from '../grades.js';
import { isOverheadSwing } from './measurements.js';
import { getRamp } from './signal.js';
import { getReferenceSpeed, getTargetZones } from './targetZones.js';

const MAX_SCORE = 100;

/** Smoothness agrees most with coaches' scores. Speed has the least weight: it is not technique. */
const COMPONENT_WEIGHTS = { smoothness: 0.45, speed: 0.2, followThrough: 0.35 };

/** Ratios of a value to a bound of its zone that score 0 and 100. The bound itself scores 80. */
const MIN_ANGLE_RATIOS = [0.45, 1.7];
const MAX_ANGLE_RATIOS = [1.15, 0.85];
const MIN_SPEED_RATIOS = [0.4, 1.33];
const MAX_SPEED_RATIOS = [1.4, 0.85];
const MAX_HESITATION_RATIOS = [4, 0];

function scoreAgainstBound(value, bound, [zeroScoreRatio, maxScoreRatio]) {
  if (!bound) return MAX_SCORE;
  const ratio = value / bound;
  return MIN_GREEN_SCORE * getRamp(ratio, zeroScoreRatio, 1)
    + (MAX_SCORE - MIN_GREEN_SCORE) * getRamp(ratio, 1, maxScoreRatio);
}

/** A smooth swing is one long arc, with the forearm rotating through it and no hesitation. */
function scoreSmoothness(features, zones) {
  const scoreAngle = (name) => scoreAgainstBound(features[name], zones[name].min, MIN_ANGLE_RATIOS);
  const arcScore = scoreAngle('downswingDegrees');
  const rotationScore = zones.faceRotationDegrees.min ? scoreAngle('faceRotationDegrees') : arcScore;
  const hesitationScore = scoreAgainstBound(
    features.hesitationPercent,
    zones.hesitationPercent.max,
    MAX_HESITATION_RATIOS,
  );
  return Math.min((arcScore + rotationScore) / 2, hesitationScore);
}

function scoreSpeed(peakSpeed, { min, max }) {
  return Math.min(
    scoreAgainstBound(peakSpeed, min, MIN_SPEED_RATIOS),
    scoreAgainstBound(peakSpeed, max, MAX_SPEED_RATIOS),
  );
}

function scoreFollowThrough(degrees, { min, max }) {
  return Math.min(
    scoreAgainstBound(degrees, min, MIN_ANGLE_RATIOS),
    scoreAgainstBound(degrees, max, MAX_ANGLE_RATIOS),
  );
}

/**
 * Returns score and its three components (integers from 0 to 100), grade and referenceSpeed.
 * A swing with every measurement in its target zone is green.
 */
export function gradeSwing(features, { baseline, shotType, skillLevel }) {
  const zones = getTargetZones({
    baseline, shotType, skillLevel, isOverhead: isOverheadSwing(features),
  });
  const smoothness = scoreSmoothness(features, zones);
  const speed = scoreSpeed(features.peakSpeed, zones.peakSpeed);
  // followThroughDegrees is null when it was lost in a sensor gap.
  const followThrough = features.followThroughDegrees === null
    ? (smoothness + speed) / 2
    : scoreFollowThrough(features.followThroughDegrees, zones.followThroughDegrees);

  const score = Math.round(COMPONENT_WEIGHTS.smoothness * smoothness
    + COMPONENT_WEIGHTS.speed * speed
    + COMPONENT_WEIGHTS.followThrough * followThrough);
  return {
    score,
    smoothnessScore: Math.round(smoothness),
    speedScore: Math.round(speed),
    followThroughScore: Math.round(followThrough),
    grade: getGrade(score),
    referenceSpeed: Math.round(getReferenceSpeed({ baseline, shotType, skillLevel })),
  };
}
