/** A host runs the effects of one queue in order, and those with no queue at once. */
const QUEUE_BY_EFFECT_TYPE = {
  startTicks: null,
  stopTicks: null,
  startSensors: null,
  stopSensors: null,
  startWorkout: 'workout',
  pauseWorkout: 'workout',
  saveWorkout: 'workout',
  discardWorkout: 'workout',
  playHaptic: null,
  setDimmed: null,
  requestPermission: null,
  openSettings: null,
  writeFile: 'file',
  appendFile: 'file',
  deleteFile: 'file',
  sendFile: 'file',
};

/** Alternating pause and vibration durations. */
const PATTERN_MS_BY_HAPTIC = {
  pointMe: [0, 50],
  pointOpp: [0, 40, 90, 40],
  deuce: [0, 70, 70, 70, 70, 70, 70, 70],
  gamePoint: [0, 250, 150, 250],
  matchPoint: [0, 250, 150, 250, 150, 250],
  gameOver: [0, 500],
  matchOver: [0, 100, 80, 100, 80, 700],
  restWarning: [0, 120, 300, 120],
  restOver: [0, 600, 200, 600],
  halfTime: [0, 400, 200, 120, 100, 120],
  undo: [0, 160, 60, 30],
  stop: [0, 200],
  drillSwing: [0, 130],
  attention: [0, 350, 120, 80],
  saved: [0, 60, 60, 180],
};

export const EFFECT_TYPES = Object.keys(QUEUE_BY_EFFECT_TYPE);
export const HAPTIC_NAMES = Object.keys(PATTERN_MS_BY_HAPTIC);

/** Collects the effects of one event, and routes each effectResult to its onResult callback. */
export function createEffectCollector() {
  const resultHandlerById = new Map();
  let effects = [];
  let lastEffectId = 0;

  /** onResult receives the effectResult event: `{ isSuccess, value }`. */
  function requestEffect(type, fields = {}, onResult = null) {
    lastEffectId += 1;
    effects.push({
      id: lastEffectId, type, queue: QUEUE_BY_EFFECT_TYPE[type], ...fields,
    });
    if (onResult) resultHandlerById.set(lastEffectId, onResult);
  }

  function playHaptic(haptic) {
    requestEffect('playHaptic', { haptic, patternMs: PATTERN_MS_BY_HAPTIC[haptic] });
  }

  function handleResult(result) {
    const onResult = resultHandlerById.get(result.effectId);
    resultHandlerById.delete(result.effectId);
    onResult?.(result);
  }

  function takeEffects() {
    const collectedEffects = effects;
    effects = [];
    return collectedEffects;
  }

  return {
    requestEffect, playHaptic, handleResult, takeEffects,
  };
}
