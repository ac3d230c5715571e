import { createWatchRuntime } from '@tinless/watch-state';
import { createFakeWatchStorage } from '../../../dev/watchStorage.fake.js';

const CAPABILITIES = {
  canOpenSettings: false, needsWorkoutInBackground: true, hasHealthStore: true,
};

/** driver/StepPlayer.swift returns the same values. */
const VALUE_BY_EFFECT_TYPE = {
  requestPermission: { status: 'granted' },
  saveWorkout: { isWritten: true, workoutId: 'workout-1' },
};

/**
 * Plays steps on the unbundled source. Returns the files that remain, the effects other than
 * those on files, and the view model after each step that changed it.
 */
export async function playInNode(steps) {
  const files = new Map();
  const storage = createFakeWatchStorage(files, () => {});
  const viewModels = [];
  const deviceEffects = [];
  let currentStep;
  let runtime;
  let sendEvent;
  let hasViewModelChanged = false;

  const host = {
    readClock() {
      const { epochMs, monotonicMs, utcOffsetMinutes } = currentStep;
      return { epochMs, monotonicMs, utcOffsetMinutes };
    },
    getLaunchState: async () => ({
      ...currentStep,
      files: storage.listLaunchFiles(),
      capabilities: CAPABILITIES,
    }),
    // Only the writes that a setStorageFull step causes to fail are logged.
    logError() {},
    subscribeToEvents(listener) {
      sendEvent = listener;
    },
    async runEffect(effect) {
      const runFileEffect = storage.effectHandlers[effect.type];
      if (runFileEffect) return runFileEffect(effect);
      deviceEffects.push(effect);
      return VALUE_BY_EFFECT_TYPE[effect.type];
    },
  };

  function launchApp() {
    runtime = createWatchRuntime(host);
    runtime.subscribe(() => { hasViewModelChanged = true; });
    return runtime.startApp();
  }

  for (const step of steps) {
    currentStep = step;
    hasViewModelChanged = false;
    if (step.type === 'launch') await launchApp();
    else if (step.type === 'setStorageFull') storage.setStorageFull(step.isFull);
    else sendEvent(step);
    await runtime.waitUntilIdle();
    if (hasViewModelChanged) viewModels.push(runtime.getViewModel());
  }
  return { files: Object.fromEntries(files), deviceEffects, viewModels };
}
