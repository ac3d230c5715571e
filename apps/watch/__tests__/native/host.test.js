import { createWatchRuntime, EFFECT_TYPES } from '@tinless/watch-state';
import {
  AppState, DeviceEventEmitter, Linking, PermissionsAndroid,
} from 'react-native';
import { generateRecording } from '../../../../dev/syntheticRecordings/index.js';
import { createNativeError, WATCH_MESSAGES } from '../../../../test/factories/androidMessages.js';
import {
  flushPromises, textByFileName, TinlessBattery, TinlessDevice, TinlessFiles, TinlessMotion,
  TinlessPhoneLink, TinlessSession, TinlessWorkout,
} from '../support/nativeModules.js';
import { HANDLER_BY_EFFECT_TYPE } from '../../src/native/effectHandlers.js';
import { host } from '../../src/native/host.js';
import { logError } from '../../src/native/logError.js';

it('has a handler for exactly the effects of the wrist app', () => {
  expect(Object.keys(HANDLER_BY_EFFECT_TYPE).sort()).toEqual([...EFFECT_TYPES].sort());
});

it("opens the app's system settings", async () => {
  await host.runEffect({ type: 'openSettings' });

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('the launch state', () => {
  it('holds the text of every file but those of the outbox', async () => {
    textByFileName.set('settings.json', '{}').set('outbox-session-1.json', '{}');

    expect((await host.getLaunchState()).files).toEqual([
      { name: 'settings.json', text: '{}' }, { name: 'outbox-session-1.json', text: null },
    ]);
  });

  it('lists an unreadable file without text', async () => {
    textByFileName.set('settings.json', '{}');
    TinlessFiles.readText.mockRejectedValue(createNativeError('IOException', 'read failed: EIO'));

    expect((await host.getLaunchState()).files).toEqual([{ name: 'settings.json', text: null }]);
  });

  it('logs why a file is unreadable', async () => {
    const error = createNativeError('IOException', 'read failed: EIO');
    textByFileName.set('settings.json', '{}');
    TinlessFiles.readText.mockRejectedValue(error);

    await host.getLaunchState();

    expect(logError).toHaveBeenCalledWith('files.read', error);
  });

  it('keeps an unknown battery level null', async () => {
    TinlessBattery.getBatteryPercent.mockResolvedValue(null);

    expect((await host.getLaunchState()).batteryPercent).toBeNull();
  });
});

describe('a subscriber', () => {
  let listener;
  let unsubscribe;

  beforeEach(() => {
    listener = jest.fn();
    unsubscribe = host.subscribeToEvents(listener);
    return flushPromises();
  });

  afterEach(() => unsubscribe());

  it.each([
    'motion', 'tick', 'heartRate', 'calories', 'battery', 'ambient', 'workoutEnded',
  ])('receives the native event %s', (type) => {
    DeviceEventEmitter.emit(type, { ...WATCH_MESSAGES[type] });

    expect(listener).toHaveBeenLastCalledWith({ type, ...WATCH_MESSAGES[type] });
  });

  it('receives the permissions on return to the foreground', async () => {
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    handleAppStateChange('active');
    await flushPromises();

    expect(listener).toHaveBeenCalledWith({
      type: 'permissions', permissions: { motion: 'granted', health: 'granted' },
    });
  });
});

describe('the wrist app on this host', () => {
  let runtime;

  async function launchApp() {
    runtime = createWatchRuntime(host);
    await runtime.startApp();
    await flushPromises();
  }

  async function tapControls(...actions) {
    for (const action of actions) {
      TinlessDevice.getMonotonicMs.mockReturnValue(TinlessDevice.getMonotonicMs() + 1000);
      runtime.sendTap(action);
      await flushPromises();
    }
  }

  async function scoreFirstPoint() {
    await launchApp();
    await tapControls('openScreen:matchSetup', 'startMatch', 'awardPoint:me');
  }

  async function saveSession() {
    // A practice has no Pause, and ignores that tap.
    await tapControls('pauseSession', 'endSession', 'saveSession');
    const [, payloadText] = TinlessPhoneLink.sendSession.mock.lastCall;
    return JSON.parse(payloadText);
  }

  function emitDrives(driveCount) {
    const shots = Array(driveCount).fill({ type: 'drive', strokeSide: 'forehand' });
    const samples = Array.from(generateRecording({ seed: 1, shots }).samples);
    while (samples.length > 0) {
      const batch = samples.splice(0, 70);
      TinlessDevice.getMonotonicMs.mockReturnValue(1100 + batch[0]);
      DeviceEventEmitter.emit('motion', { samples: batch });
    }
  }

  afterEach(() => runtime.stopApp());

  it('sends the phone the swings and calories of a practice, with its workout pending', async () => {
    await launchApp();
    await tapControls('startPractice');
    emitDrives(3);
    DeviceEventEmitter.emit('calories', WATCH_MESSAGES.calories);

    const { session, swings } = await saveSession();

    expect(swings).toHaveLength(3);
    expect(session).toMatchObject({ calories: 212, healthState: 'pending' });
  });

  it('leaves the workout to the phone when heart rate is denied', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);
    await launchApp();
    await tapControls('startPractice', 'skipPermission');

    expect((await saveSession()).session.healthState).toBe('pending');
  });

  it("keeps the metrics of the exercise's last update, which follows End", async () => {
    await launchApp();
    await tapControls('startPractice', 'endSession');

    DeviceEventEmitter.emit('heartRate', WATCH_MESSAGES.heartRate);
    DeviceEventEmitter.emit('calories', WATCH_MESSAGES.calories);

    expect((await saveSession()).session).toMatchObject({ avgHeartRate: 151, calories: 212 });
  });

  it('vibrates for a point', async () => {
    await scoreFirstPoint();

    expect(TinlessDevice.playVibration).toHaveBeenLastCalledWith([0, expect.any(Number)]);
  });

  it('dims the screen and slows the sensors on a low battery', async () => {
    await scoreFirstPoint();

    DeviceEventEmitter.emit('battery', WATCH_MESSAGES.battery);

    expect(TinlessDevice.setDimmed).toHaveBeenLastCalledWith(true);
    expect(TinlessMotion.startSensors).toHaveBeenLastCalledWith(50, expect.any(Number));
  });

  it('stops the sensors and ticks after a save', async () => {
    await scoreFirstPoint();

    await saveSession();

    expect(TinlessMotion.stopSensors).toHaveBeenCalledTimes(1);
    expect(TinlessSession.stopTicks).toHaveBeenCalledTimes(1);
  });

  it('saves a match when Health Services times out', async () => {
    await scoreFirstPoint();
    TinlessWorkout.getRunningWorkout.mockRejectedValue(
      createNativeError('TimeoutCancellationException', 'Timed out waiting for 10000 ms'),
    );

    expect((await saveSession()).points).toHaveLength(1);
  });

  it('deletes, and does not resend, a session acknowledged while the app was closed', async () => {
    textByFileName.set('outbox-imported-session.json', '{}');
    TinlessPhoneLink.listAcks.mockImplementation(async () => {
      await flushPromises();
      return ['imported-session'];
    });

    await launchApp();
    await flushPromises();

    expect(textByFileName.has('outbox-imported-session.json')).toBe(false);
    expect(TinlessPhoneLink.sendSession).not.toHaveBeenCalled();
  });

  it('sends a session again on reconnection, after the Data Layer refused it', async () => {
    textByFileName.set('outbox-session-2.json', '{}');
    TinlessPhoneLink.sendSession.mockRejectedValue(createNativeError('ApiException', '8: internal error'));
    await launchApp();
    TinlessPhoneLink.sendSession.mockClear().mockResolvedValue(null);

    DeviceEventEmitter.emit('phoneReachabilityChanged', {});
    await flushPromises();

    expect(TinlessPhoneLink.sendSession).toHaveBeenCalledWith('session-2', '{}');
  });
});
