import { GRADES, SHOT_TYPES } from '@tinless/core';

/*
 * A measure selects one figure by its path. A figure beyond `target`, the product's goal, is marked
 * in the report. A figure beyond `limit` is a regression, and sets the exit code to 1.
 */

function defineMeasure(name, path, unit = '%') {
  return { name, path, unit };
}

function defineMinimum(name, path, { target, limit, unit }) {
  return {
    ...defineMeasure(name, path, unit), bound: 'minimum', target, limit,
  };
}

function defineMaximum(name, path, { target, limit, unit }) {
  return {
    ...defineMeasure(name, path, unit), bound: 'maximum', target, limit,
  };
}

function defineInvariance(name, key, { sameSwings, speedChange, minSameLabels }) {
  return [
    defineMinimum(`${name}: same swings and sides`, `invariance.${key}.sameSwings`, sameSwings),
    defineMaximum(`${name}: median speed change`, `invariance.${key}.speedChange`, speedChange),
    defineMinimum(`${name}: same type`, `invariance.${key}.sameType`, { limit: minSameLabels }),
    defineMinimum(`${name}: same grade`, `invariance.${key}.sameGrade`, { limit: minSameLabels }),
  ];
}

const MOUNTING_BOUNDS = {
  sameSwings: { target: 0.98, limit: 0.99 },
  speedChange: { target: 0.02, limit: 0.01 },
  minSameLabels: 0.99,
};

export const MEASURES = [
  defineMeasure('Squash: labelled strokes', 'squash.strokeCount', ''),
  defineMinimum('Squash: recall', 'squash.recall', { target: 0.99, limit: 0.99 }),
  defineMinimum('Squash: side accuracy', 'squash.sideAccuracy', { target: 0.98, limit: 0.99 }),
  defineMaximum('Squash: count ratio', 'squash.countRatio', { target: 1.5, limit: 1.35, unit: '' }),
  defineMinimum('Squash: recall at 0.75 speed', 'squash.threeQuarterSpeedRecall', { target: 0.95, limit: 0.97 }),
  defineMinimum('Squash: recall at half speed', 'squash.halfSpeedRecall', { limit: 0.85 }),
  defineMeasure('Tennis: labelled strokes', 'tennis.strokeCount', ''),
  defineMinimum('Tennis: recall', 'tennis.recall', { target: 0.95, limit: 0.95 }),
  defineMinimum('Tennis: side accuracy', 'tennis.sideAccuracy', { target: 0.9, limit: 0.95 }),
  defineMeasure('Badminton: labelled strokes', 'badminton.strokeCount', ''),
  defineMinimum('Badminton: recall', 'badminton.recall', { target: 0.97, limit: 0.97 }),
  defineMinimum('Badminton: side accuracy', 'badminton.sideAccuracy', { target: 0.98, limit: 0.98 }),
  defineMaximum('Badminton: count ratio', 'badminton.countRatio', { target: 1.1, limit: 1.1, unit: '' }),
  defineMinimum('Badminton: players with 80% found, on the right side', 'badminton.coveredPlayers', { target: 0.95, limit: 0.95 }),
  defineMinimum('Badminton: coach agreement', 'badminton.coachAgreement', { target: 0.7, limit: 0.7, unit: '' }),
  defineMinimum('Badminton: coach agreement, weights cross-validated', 'badminton.crossValidatedCoachAgreement', { target: 0.7, unit: '' }),
  defineMeasure('Table tennis: labelled strokes', 'tableTennis.strokeCount', ''),
  defineMinimum('Table tennis: recall', 'tableTennis.recall', { target: 0.95, limit: 0.95 }),
  defineMinimum('Table tennis: side accuracy', 'tableTennis.sideAccuracy', { target: 0.97, limit: 0.94 }),
  defineMeasure('Table tennis: recordings wholly on the other side', 'tableTennis.reversedRecordingCount', ''),
  defineMaximum('Table tennis: count ratio', 'tableTennis.countRatio', { target: 1.1, limit: 1.1, unit: '' }),
  defineMinimum('Table tennis: name stability', 'tableTennis.nameStability', { target: 0.88, limit: 0.88 }),
  defineMaximum('Table tennis: named a boast', 'tableTennis.boastShare', { target: 0.1, limit: 0.1 }),
  defineMinimum('As a first swing: recall', 'firstSwing.recall', { limit: 0.95 }),
  defineMinimum('As a first swing: side accuracy', 'firstSwing.sideAccuracy', { limit: 0.97 }),
  defineMaximum('False swings an hour', 'falseSwings.perHour', { target: 2, limit: 2, unit: '' }),
  defineMaximum('False swings an hour, in a drill', 'falseSwings.perHourInDrill', { target: 4, limit: 4, unit: '' }),
  defineMeasure('False swings an hour, at 1.2 speed', 'falseSwings.perHourFaster', ''),
  ...defineInvariance('Left wrist', 'leftWrist', MOUNTING_BOUNDS),
  ...defineInvariance('Crown flipped', 'crownFlipped', MOUNTING_BOUNDS),
  defineMinimum('Inside the wrist, new player: same swings and sides', 'invariance.insideWrist.sameSwings', { limit: 0.8 }),
  defineMinimum('Inside the wrist, known hand: same swings and sides', 'invariance.insideWristKnownHand.sameSwings', { limit: 0.95 }),
  ...defineInvariance('50 Hz', 'halfRate', {
    sameSwings: { target: 0.95, limit: 0.96 },
    speedChange: { target: 0.05, limit: 0.04 },
    minSameLabels: 0.8,
  }),
  ...defineInvariance('Timing faults', 'timingFaults', {
    sameSwings: { limit: 0.95 },
    speedChange: { limit: 0.05 },
    minSameLabels: 0.8,
  }),
  ...defineInvariance('Low range', 'lowRange', {
    sameSwings: { target: 0.93, limit: 0.97 },
    speedChange: { target: 0.15, limit: 0.08 },
    minSameLabels: 0.7,
  }),
  defineMinimum('Personal accuracy', 'personalAccuracy', { target: 0.9, limit: 0.91 }),
  defineMeasure('Contact to grade: median', 'delay.medianMs', ' ms'),
  defineMaximum('Contact to grade: longest', 'delay.maxMs', { target: 700, limit: 700, unit: ' ms' }),
  defineMaximum('Watch cost on the first squash recording', 'watchCost', { target: 3, unit: 'x' }),
  defineMeasure('Matches: rallies', 'matches.rallyCount', ''),
  defineMinimum('Matches: right server and box', 'matches.serviceAccuracy', { target: 1, limit: 1 }),
  defineMinimum('Matches: right game scores', 'matches.gameScoreAccuracy', { target: 1, limit: 1 }),
  ...SHOT_TYPES.map((type) => defineMeasure(`Squash mix: ${type}`, `mix.types.${type}`)),
  defineMaximum('Squash mix: below 0.5 confidence', 'mix.unclear', { target: 0.2, limit: 0.2 }),
  defineMinimum('Squash mix: types with a confident swing', 'mix.confidentTypeCount', { target: 8, unit: '' }),
  defineMeasure("Squash mix: most of a shot's swings outside one zone", 'mix.maxFaultShare'),
  ...GRADES.map((grade) => defineMeasure(`Squash mix: ${grade}`, `mix.grades.${grade}`)),
  defineMeasure('Squash mix: median speed', 'mix.medianSpeed', ' km/h'),
];
