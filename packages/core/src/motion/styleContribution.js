import { mean, modeFast, sum } from 'simple-statistics';
import { SHOT_TYPES, STROKE_SIDES } from '../constants.js';
import { isConfidentSwing } from '../grades.js';
import { decodeInt8Base64, encodeInt8Base64 } from './int8Base64.js';
import { selectExamples } from './personalClassifier.js';
import { clamp } from './signal.js';
import { EMPTY_USUAL_STROKE, isUsualStrokeSample, mergeStrokes } from './usualStroke.js';

/** wristVote counts swings: positive for the right hand, and negative for the left. */
export const MAX_SESSION_WRIST_VOTE = 40;

function listBaselines(swings, gradingVersion) {
  return SHOT_TYPES.flatMap((shotType) => {
    const shots = swings.filter((swing) => swing.type === shotType && isConfidentSwing(swing));
    if (shots.length === 0) return [];
    return {
      shotType,
      n: shots.length,
      meanSpeed: mean(shots.map((swing) => swing.peakSpeed)),
      meanScore: mean(shots.map((swing) => swing.score)),
      scoreCount: shots.length,
      gradingVersion,
    };
  });
}

function filterBySide(swings, strokeSide) {
  return swings.filter((swing) => swing.strokeSide === strokeSide);
}

function listDrills(swings, drillType) {
  return STROKE_SIDES.flatMap((strokeSide) => {
    const examples = filterBySide(swings, strokeSide)
      .flatMap((swing) => swing.learningData?.example ?? []);
    if (examples.length === 0) return [];
    const signatures = examples.map((example) => decodeInt8Base64(example.signature));
    const unaidedExamples = examples
      .filter((example) => example.isNamedUnaided ?? example.ruleType === drillType);
    return {
      shotType: drillType,
      strokeSide,
      signatures: selectExamples(signatures).map(encodeInt8Base64),
      ruleType: modeFast(examples.map((example) => example.ruleType)),
      swingCount: examples.length,
      unaidedCount: unaidedExamples.length,
    };
  });
}

/**
 * Returns the style that follows from the swings of one session, for derivePlayerStyle. Swings
 * without learningData contribute no drill examples and no wrist evidence.
 */
export function createStyleContribution({ swings, drillType, gradingVersion }) {
  const strokes = swings.filter((swing) => (
    Number.isFinite(swing.faceRotationDegrees) && isUsualStrokeSample(swing, drillType)
  ));
  const getUsualStroke = (strokeSide) => (
    filterBySide(strokes, strokeSide).reduce(mergeStrokes, EMPTY_USUAL_STROKE)
  );
  const wristVote = sum(swings.map((swing) => swing.learningData?.wristEvidence ?? 0));
  return {
    baselines: listBaselines(swings, gradingVersion),
    usualStrokes: { forehand: getUsualStroke('forehand'), backhand: getUsualStroke('backhand') },
    drills: drillType ? listDrills(swings, drillType) : [],
    wristVote: clamp(wristVote, -MAX_SESSION_WRIST_VOTE, MAX_SESSION_WRIST_VOTE),
  };
}

/** Returns a contribution that holds only the drill examples of a version 1 playerStyle. */
export function convertVersion1Style(playerStyle) {
  const drills = STROKE_SIDES.flatMap((strokeSide) => {
    const { examples, ruleTypes } = playerStyle[strokeSide];
    return Object.entries(examples).map(([shotType, signatures]) => ({
      shotType,
      strokeSide,
      signatures,
      ruleType: ruleTypes[shotType] ?? null,
      swingCount: signatures.length,
      unaidedCount: null,
    }));
  });
  return {
    ...createStyleContribution({ swings: [] }),
    drills: drills.filter((drill) => drill.swingCount > 0),
  };
}

/** Returns a contribution that holds all but the drill examples of a version 1 playerStyle. */
export function convertVersion1Baselines({ baselines, forehand, backhand }) {
  return {
    ...createStyleContribution({ swings: [] }),
    baselines: baselines
      .filter((baseline) => baseline.n > 0)
      .map((baseline) => ({ ...baseline, scoreCount: baseline.n, gradingVersion: 1 })),
    usualStrokes: {
      forehand: { ...EMPTY_USUAL_STROKE, ...forehand.driveMean },
      backhand: { ...EMPTY_USUAL_STROKE, ...backhand.driveMean },
    },
  };
}
