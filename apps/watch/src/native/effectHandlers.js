import { Linking, NativeModules } from 'react-native';
import { appendFile, deleteFile, writeFile } from './files.js';
import { requestPermission } from './permissions.js';
import { sendFile } from './phoneLink.js';
import { startTicks, stopTicks } from './ticks.js';
import {
  discardWorkout, pauseWorkout, saveWorkout, startWorkout,
} from './workout.js';

const { TinlessDevice, TinlessMotion } = NativeModules;

export const HANDLER_BY_EFFECT_TYPE = {
  startTicks,
  stopTicks,
  startSensors: (effect) => TinlessMotion.startSensors(effect.sampleRateHz, effect.batchIntervalMs),
  stopSensors: () => TinlessMotion.stopSensors(),
  startWorkout,
  pauseWorkout,
  saveWorkout,
  discardWorkout,
  playHaptic: ({ patternMs }) => TinlessDevice.playVibration(patternMs),
  setDimmed: ({ isDimmed }) => TinlessDevice.setDimmed(isDimmed),
  requestPermission,
  openSettings: () => Linking.openSettings(),
  writeFile,
  appendFile,
  deleteFile,
  sendFile,
};
