import { NativeModules, PermissionsAndroid } from 'react-native';
import { createNativeError } from '../../../../test/factories/androidMessages.js';
import { logError } from '../../src/native/logError.js';

jest.mock('../../src/native/logError.js');

const resolveTo = (value) => jest.fn(async () => value);

export const TinlessBattery = {};
export const TinlessDevice = {};
export const TinlessFiles = {};
export const TinlessMotion = {};
export const TinlessPhoneLink = {};
export const TinlessSession = {};
export const TinlessWorkout = {};
export const textByFileName = new Map();

// An adapter reads its module when it is imported, so a test imports this file first.
Object.assign(NativeModules, {
  TinlessBattery,
  TinlessDevice,
  TinlessFiles,
  TinlessMotion,
  TinlessPhoneLink,
  TinlessSession,
  TinlessWorkout,
});

export const flushPromises = () => new Promise((resolve) => { setImmediate(resolve); });

async function readText(name) {
  if (!textByFileName.has(name)) throw createNativeError('FileNotFoundException', name);
  return textByFileName.get(name);
}

beforeEach(() => {
  textByFileName.clear();
  logError.mockClear();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  Object.assign(TinlessBattery, { getBatteryPercent: resolveTo(80) });
  Object.assign(TinlessDevice, {
    getMonotonicMs: jest.fn(() => 1000),
    getTimeOfDayText: jest.fn(() => '19:42'),
    createUuid: () => 'session-1',
    playVibration: resolveTo(null),
    setDimmed: resolveTo(null),
  });
  Object.assign(TinlessFiles, {
    listNames: async () => [...textByFileName.keys()],
    readText: jest.fn(readText),
    async writeText(name, text) { textByFileName.set(name, text); },
    async appendText(name, text) { textByFileName.set(name, (textByFileName.get(name) ?? '') + text); },
    async deleteFile(name) { textByFileName.delete(name); },
  });
  Object.assign(TinlessMotion, {
    hasSensors: resolveTo(true), startSensors: resolveTo(null), stopSensors: resolveTo(null),
  });
  Object.assign(TinlessPhoneLink, {
    isPhoneReachable: resolveTo(true),
    isSessionQueued: resolveTo(false),
    sendSession: resolveTo(null),
    readSettings: resolveTo([]),
    readNewStyles: resolveTo([]),
    listAcks: resolveTo([]),
    deleteAck: resolveTo(null),
  });
  Object.assign(TinlessSession, {
    startService: resolveTo(null), startTicks: resolveTo(null), stopTicks: resolveTo(null),
  });
  Object.assign(TinlessWorkout, {
    getRunningWorkout: resolveTo(null),
    startWorkout: resolveTo(null),
    pauseWorkout: resolveTo(null),
    resumeWorkout: resolveTo(null),
    endWorkout: resolveTo(null),
  });
});
