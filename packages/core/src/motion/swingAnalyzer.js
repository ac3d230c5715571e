import { DEFAULT_SKILL_LEVEL, STROKE_SIDES } from '../constants.js';
import { roundTo } from '../statistics.js';
import { extractFeatures } from './features.js';
import { CONTACT_INDEX } from './frames.js';
import { gradeSwing } from './grading.js';
import { createLearningData, createPlayerStyle } from './playerStyle.js';
import { createShotClassifier } from './shotClassifier.js';
import { createSignature } from './signature.js';
import { createSwingDetector } from './swingDetector.js';
import { encodeWristPath, traceWristPath } from './wristPath.js';

/**
 * Returns the streaming pipeline of one session. pushSamples takes flat samples, in which a
 * missing value is null or NaN, and flushSamples ends a stream; both return the swings that they
 * complete. A match calls setRallyContext at its start and after each change of score.
 */
export function createSwingAnalyzer({
  skillLevel = DEFAULT_SKILL_LEVEL, playerStyle = createPlayerStyle(), drillType = null,
} = {}) {
  const classifierBySide = Object.fromEntries(STROKE_SIDES.map((strokeSide) => [
    strokeSide,
    createShotClassifier({ sideStyle: playerStyle[strokeSide], skillLevel, drillType }),
  ]));
  let isMyServe = null;
  let rallyEndedAtMs = -Infinity;

  function describeSwing({
    timeMs, previousSwingMs, motionWindow, orientation,
  }) {
    const features = extractFeatures(motionWindow, orientation);
    const getSignature = () => createSignature(motionWindow, CONTACT_INDEX);
    const rally = {
      isMyServe,
      isFirstOfRally: previousSwingMs <= rallyEndedAtMs && rallyEndedAtMs < timeMs,
      pauseMs: Math.abs(timeMs - previousSwingMs),
    };
    const classifyShot = classifierBySide[features.strokeSide];
    const { type, confidence } = classifyShot({ features, getSignature, rally });
    const baseline = playerStyle.baselines.find(({ shotType }) => shotType === type);
    return {
      timeMs: Math.round(timeMs),
      type,
      strokeSide: features.strokeSide,
      confidence: roundTo(confidence, 2),
      peakSpeed: roundTo(features.peakSpeed, 1),
      wristPath: encodeWristPath(traceWristPath(orientation, features)),
      learningData: createLearningData(features, drillType ? getSignature() : null),
      ...gradeSwing(features, { baseline, shotType: type, skillLevel }),
    };
  }

  let completedSwings = [];
  const detector = createSwingDetector({
    isDrill: drillType !== null,
    onSwing: (swing) => completedSwings.push(describeSwing(swing)),
  });

  return {
    pushSamples(samples) {
      completedSwings = [];
      detector.pushSamples(samples);
      return completedSwings;
    },
    flushSamples() {
      completedSwings = [];
      detector.flushSamples();
      return completedSwings;
    },
    setRallyContext(rallyContext) {
      isMyServe = rallyContext.isMyServe;
      rallyEndedAtMs = rallyContext.rallyEndedAtMs ?? -Infinity;
    },
  };
}
