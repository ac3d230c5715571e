import { DEFAULT_SKILL_LEVEL, STROKE_SIDES } from '../constants.js';
import { extractFeatures } from './features.js';
import { getFrameIndex } from './frames.js';
import { gradeSwing } from './grading.js';
import { encodeInt8Base64 } from './int8Base64.js';
import { createPlayerStyle } from './playerStyle.js';
import { createShotClassifier } from './shotClassifier.js';
import { createSignature, PHASE_EDGES_MS } from './signature.js';
import { createSwingDetector } from './swingDetector.js';
import { encodeWristPath, traceWristPath } from './wristPath.js';

const PHASE_EDGE_INDEXES = PHASE_EDGES_MS.map(getFrameIndex);
const PRACTICE_CONTEXT = { isMyServe: null, rallyEndedAtMs: null };

function getRallyState({ isMyServe, rallyEndedAtMs }, previousSwingMs, timeMs) {
  return {
    isMyServe,
    isFirstOfRally: rallyEndedAtMs !== null
      && previousSwingMs <= rallyEndedAtMs && rallyEndedAtMs < timeMs,
    pauseMs: Math.abs(timeMs - previousSwingMs),
  };
}

/**
 * Returns the streaming pipeline of one session. pushSamples takes flat samples, in which a
 * missing value is null or NaN, and flushSamples ends a stream; both return the swings that they
 * complete. A match calls setRallyContext at its start and after each change of score. Before a
 * game's first point rallyEndedAtMs is null, because the players may be knocking up. In a drill, a
 * swing for which isDrillSwing({ strokeSide, timeMs }) is false is named as in a practice. While
 * isSwingExpected(timeMs) is true, a soft shot counts without a rally.
 */
export function createSwingAnalyzer({
  skillLevel = DEFAULT_SKILL_LEVEL, playerStyle = createPlayerStyle(), drillType = null,
  isDrillSwing = () => true, isSwingExpected,
} = {}) {
  const classifierBySide = Object.fromEntries(STROKE_SIDES.map((strokeSide) => [
    strokeSide,
    createShotClassifier({ playerStyle, strokeSide, skillLevel }),
  ]));
  let rallyContext = PRACTICE_CONTEXT;

  function createSwing(detectedSwing) {
    const {
      timeMs, previousSwingMs, motionWindow, orientation, wristEvidence,
    } = detectedSwing;
    const features = extractFeatures(detectedSwing);
    const getSignature = () => createSignature(motionWindow, PHASE_EDGE_INDEXES);
    const rally = getRallyState(rallyContext, previousSwingMs, timeMs);
    const { strokeSide } = features;
    const swingDrillType = drillType && isDrillSwing({ strokeSide, timeMs }) ? drillType : null;
    const {
      type, confidence, ruleType, isNamedUnaided,
    } = classifierBySide[strokeSide]({ features, getSignature, rally }, swingDrillType);
    const example = swingDrillType
      && { signature: encodeInt8Base64(getSignature()), ruleType, isNamedUnaided };
    const baseline = playerStyle.baselines.find(({ shotType }) => shotType === type);
    return {
      timeMs: Math.round(timeMs),
      type,
      strokeSide,
      confidence,
      peakSpeed: features.peakSpeed,
      backswingDegrees: features.backswingDegrees,
      downswingDegrees: features.downswingDegrees,
      followThroughDegrees: features.followThroughDegrees,
      faceRotationDegrees: features.faceRotationDegrees,
      contactElevationDegrees: features.contactElevationDegrees,
      hesitationPercent: features.hesitationPercent,
      wristPath: encodeWristPath(traceWristPath(orientation, features)),
      learningData: { example, wristEvidence },
      ...gradeSwing(features, { baseline, shotType: type, skillLevel }),
    };
  }

  let completedSwings = [];
  const detector = createSwingDetector({
    isDrill: drillType !== null,
    isSwingExpected,
    wristVote: playerStyle.wristVote,
    onSwing: (swing) => completedSwings.push(createSwing(swing)),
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
    setRallyContext(nextRallyContext) {
      rallyContext = nextRallyContext;
    },
  };
}
