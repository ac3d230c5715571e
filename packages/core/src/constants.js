export const SHOT_TYPES = ['serve', 'drive', 'crossCourt', 'boast', 'drop', 'lob', 'volley', 'kill'];
export const STROKE_SIDES = ['forehand', 'backhand'];
export const GRADES = ['green', 'yellow', 'red'];
export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced'];
export const DEFAULT_SKILL_LEVEL = 'intermediate';

/** Swing fields that hold the three components of `score`, each 0 to 100. */
export const SCORE_COMPONENTS = ['smoothnessScore', 'speedScore', 'followThroughScore'];

export const PLAYERS = ['me', 'opp'];
export const SERVICE_BOXES = ['left', 'right'];

export const MATCH_FORMAT_OPTIONS = {
  bestOf: [5, 3, 1],
  pointsToWin: [11, 15],
  restSeconds: [90, 120],
};
export const DEFAULT_MATCH_FORMAT = { bestOf: 5, pointsToWin: 11, restSeconds: 90 };

export const SPEED_UNITS = ['kmh', 'mph'];
export const DEFAULT_SPEED_UNIT = 'kmh';

/** The device owner's profile. It exists on the watch and on the phone, and cannot be deleted. */
export const OWNER_PROFILE_ID = 'owner';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;

export const PLANS = ['monthly', 'yearly', 'lifetime'];
export const STORES = ['apple', 'google'];
export const PRODUCT_ID_BY_PLAN = {
  monthly: 'tinless.pro.monthly',
  yearly: 'tinless.pro.yearly',
  lifetime: 'tinless.pro.lifetime',
};
