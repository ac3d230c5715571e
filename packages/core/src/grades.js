/** Increases when equal motion gets a different score. Two versions are not comparable. */
export const GRADING_VERSION = 2;

export const MIN_GREEN_SCORE = 80;
const MIN_YELLOW_SCORE = 55;
const MIN_CONFIDENCE = 0.5;

/** Returns the grade of a swing score or a qualityScore, both integers from 0 to 100. */
export function getGrade(score) {
  if (score >= MIN_GREEN_SCORE) return 'green';
  return score >= MIN_YELLOW_SCORE ? 'yellow' : 'red';
}

/** Returns whether swing.confidence is high enough for the swing to count in per-type figures. */
export function isConfidentSwing(swing) {
  return swing.confidence >= MIN_CONFIDENCE;
}

/** Returns the translation key of swing.type, or of swing.strokeSide below 0.5 confidence. */
export function getSwingNameKey(swing) {
  return isConfidentSwing(swing) ? `terms:shotType.${swing.type}` : `terms:strokeSide.${swing.strokeSide}`;
}
