import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { HANDLER_BY_EFFECT_TYPE } from './effectHandlers.js';
import { readLaunchFiles } from './files.js';
import { logError } from './logError.js';
import { getPermissions } from './permissions.js';
import { addPhoneLinkListeners, reportPhoneLink } from './phoneLink.js';
import { reportRecoveredWorkout } from './workout.js';

const { TinlessBattery, TinlessDevice } = NativeModules;

const CAPABILITIES = {
  canOpenSettings: true, needsWorkoutInBackground: false, hasHealthStore: false,
};

async function getLaunchState() {
  const [files, permissions, batteryPercent] = await Promise.all([
    readLaunchFiles(), getPermissions(), TinlessBattery.getBatteryPercent(),
  ]);
  return {
    files, permissions, batteryPercent, capabilities: CAPABILITIES,
  };
}

function readClock() {
  const now = new Date();
  return {
    epochMs: now.getTime(),
    monotonicMs: TinlessDevice.getMonotonicMs(),
    utcOffsetMinutes: 0 - now.getTimezoneOffset(),
  };
}

function subscribeToEvents(listener) {
  const forwardAs = (type) => (body) => listener({ ...body, type });

  function handleAppStateChange(appState) {
    if (appState !== 'active') return;
    reportPhoneLink();
    getPermissions().then(
      (permissions) => listener({ type: 'permissions', permissions }),
      (error) => logError('permissions.read', error),
    );
  }

  const subscriptions = [
    DeviceEventEmitter.addListener('motion', forwardAs('motion')),
    DeviceEventEmitter.addListener('tick', forwardAs('tick')),
    DeviceEventEmitter.addListener('heartRate', forwardAs('heartRate')),
    DeviceEventEmitter.addListener('calories', forwardAs('calories')),
    DeviceEventEmitter.addListener('battery', forwardAs('battery')),
    DeviceEventEmitter.addListener('ambient', forwardAs('ambient')),
    DeviceEventEmitter.addListener('workoutEnded', forwardAs('workoutEnded')),
    AppState.addEventListener('change', handleAppStateChange),
    ...addPhoneLinkListeners(listener),
  ];
  reportPhoneLink();
  reportRecoveredWorkout(listener);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The Wear OS host of createWatchRuntime. docs/watch-host.md gives its contract. */
export const host = {
  getLaunchState,
  readClock,
  createUuid: () => TinlessDevice.createUuid(),
  subscribeToEvents,
  runEffect: async (effect) => HANDLER_BY_EFFECT_TYPE[effect.type](effect),
  logError,
};
