import { createWatchRuntime } from '@tinless/watch-state';
import { createFakeWatchLink } from '../test/watchLink.fake.js';
import { createFakeSensorFeed } from './sensorFeed.fake.js';
import { createFakeWatchStorage } from './watchStorage.fake.js';
import { createFakeWatchWorkout } from './watchWorkout.fake.js';

const SYSTEM_CLOCK = { getEpochMs: () => Date.now(), getMonotonicMs: () => performance.now() };

/** Returns a clock that moves only with the host's advanceTime. */
export function createFixedClock(epochMs) {
  return { getEpochMs: () => epochMs, getMonotonicMs: () => 0 };
}

/**
 * Returns a watch that runs the real wrist app. It has no timer: call emitDueEvents every 100 ms
 * to follow a running clock, or advanceTime to skip ahead. platform is 'wearOs' or 'watchOs'.
 */
export function createFakeWatchHost({
  clock = SYSTEM_CLOCK,
  files = new Map(),
  onFilesChange = () => {},
  onEffect = () => {},
  watchEndpoint = createFakeWatchLink().watchEndpoint,
  platform = 'wearOs',
  createUuid = () => crypto.randomUUID(),
} = {}) {
  const isWatchOs = platform === 'watchOs';
  const effectLog = [];
  const errorLog = [];
  const permissions = { motion: 'granted', health: 'granted' };
  let permissionAnswer = 'granted';
  let batteryPercent = 80;
  let skippedMs = 0;
  let wallClockShiftMs = 0;
  let remainingEffectCount = Infinity;
  /** The running app: `{ runtime, listener, ticks, sensors }`. */
  let app = null;

  const getMonotonicMs = () => clock.getMonotonicMs() + skippedMs;
  const emitEvent = (event) => app?.listener(event);
  const logError = (operation, error) => errorLog.push({ operation, error });
  const sensorFeed = createFakeSensorFeed();
  const storage = createFakeWatchStorage(files, onFilesChange);
  const workout = createFakeWatchWorkout({
    hasHealthStore: isWatchOs, isPermitted: () => permissions.health === 'granted', getMonotonicMs,
  });

  const effectHandlers = {
    ...storage.effectHandlers,
    ...workout.effectHandlers,
    startTicks({ intervalMs }) {
      app.ticks = { intervalMs, nextAtMs: getMonotonicMs() + intervalMs };
    },
    stopTicks() { app.ticks = null; },
    startSensors(sensors) { app.sensors = sensors; },
    stopSensors() { app.sensors = null; },
    requestPermission({ permission }) {
      permissions[permission] = permissionAnswer;
      return { status: permissionAnswer };
    },
    sendFile: ({ name, sessionId }) => watchEndpoint.sendSession(sessionId, storage.readFile(name)),
  };

  function killApp() {
    app?.runtime.stopApp();
    app = null;
    remainingEffectCount = Infinity;
  }

  /** Haptics, dimming and settings have no handler: they show only in effectLog and onEffect. */
  async function runEffect(effect) {
    if (remainingEffectCount === 0) {
      killApp();
      return undefined;
    }
    remainingEffectCount -= 1;
    effectLog.push(effect);
    onEffect(effect);
    return effectHandlers[effect.type]?.(effect);
  }

  function readClock() {
    const epochMs = clock.getEpochMs() + skippedMs + wallClockShiftMs;
    const utcOffsetMinutes = 0 - new Date(epochMs).getTimezoneOffset();
    return { epochMs, monotonicMs: getMonotonicMs(), utcOffsetMinutes };
  }

  async function getLaunchState() {
    return {
      files: storage.listLaunchFiles(),
      permissions: { ...permissions },
      batteryPercent,
      capabilities: {
        canOpenSettings: !isWatchOs, needsWorkoutInBackground: isWatchOs, hasHealthStore: isWatchOs,
      },
    };
  }

  function subscribeToEvents(listener) {
    const sessionId = workout.getRunningSessionId();
    const unsubscribers = [
      watchEndpoint.onMessage((messageText) => listener({ type: 'phoneMessage', messageText })),
      watchEndpoint.onReachabilityChange((isReachable) => listener({ type: 'link', isReachable })),
      watchEndpoint.onTransferFinished((result) => listener({ type: 'transferFinished', ...result })),
    ];
    app.listener = listener;
    listener({ type: 'link', isReachable: watchEndpoint.isReachable() });
    if (sessionId) listener({ type: 'workoutRecovered', sessionId });
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Starts the app, killing it first if it is running. Resolves to its runtime. */
  async function launchApp() {
    if (app) killApp();
    const runtime = createWatchRuntime({
      getLaunchState, readClock, createUuid, subscribeToEvents, runEffect, logError,
    });
    app = { runtime, ticks: null, sensors: null };
    await runtime.startApp();
    await runtime.waitUntilIdle();
    return runtime;
  }

  function emitDueEvents() {
    const nowMs = getMonotonicMs();
    const samples = sensorFeed.takeSamples(nowMs, app?.sensors?.sampleRateHz);
    if (app?.sensors && samples.length > 0) emitEvent({ type: 'motion', samples });
    workout.takeDueEvents().forEach(emitEvent);
    if (app?.ticks && nowMs >= app.ticks.nextAtMs) {
      const { intervalMs, nextAtMs } = app.ticks;
      app.ticks.nextAtMs = nowMs + intervalMs - ((nowMs - nextAtMs) % intervalMs);
      emitEvent({ type: 'tick' });
    }
  }

  function getTimeToNextEventMs() {
    const nowMs = getMonotonicMs();
    if (app?.sensors && sensorFeed.getRemainingMs(nowMs) > 0) return app.sensors.batchIntervalMs;
    return app?.ticks ? Math.max(1, app.ticks.nextAtMs - nowMs) : Infinity;
  }

  /** Moves both clocks forward by durationMs, and emits each motion batch and tick. */
  async function advanceTime(durationMs) {
    let remainingMs = durationMs;
    while (remainingMs > 0) {
      const stepMs = Math.min(remainingMs, getTimeToNextEventMs());
      remainingMs -= stepMs;
      skippedMs += stepMs;
      emitDueEvents();
      await app?.runtime.waitUntilIdle();
    }
  }

  return {
    files,
    effectLog,
    errorLog,
    writtenWorkouts: workout.writtenWorkouts,
    launchApp,
    killApp,
    /** Runs effectCount more effects, then kills the app at the next one. */
    killAfterEffects(effectCount) { remainingEffectCount = effectCount; },
    getRuntime: () => app?.runtime ?? null,
    getWorkoutState: workout.getWorkoutState,
    areTicksRunning: () => Boolean(app?.ticks),
    areSensorsRunning: () => Boolean(app?.sensors),
    readClock,
    emitEvent,
    emitDueEvents,
    advanceTime,
    /** Moves both clocks forward with no events, as when the app is suspended. */
    skipTime(durationMs) { skippedMs += durationMs; },
    shiftWallClock(shiftMs) { wallClockShiftMs += shiftMs; },
    /** Queues samples on the motion sensor, and returns the milliseconds until they end. */
    playRecording: (samples) => sensorFeed.queueRecording(samples, getMonotonicMs()),
    getRecordingRemainingMs: () => sensorFeed.getRemainingMs(getMonotonicMs()),
    stopRecording: sensorFeed.clearRecordings,
    setStorageFull: storage.setStorageFull,
    setDeleteFailing: storage.setDeleteFailing,
    failNextRead: storage.failNextRead,
    tearNextAppend: storage.tearNextAppend,
    setHeartRate: workout.setHeartRate,
    setLocked: workout.setLocked,
    setAmbient: (isAmbient) => emitEvent({ type: 'ambient', isAmbient }),
    setPermissionAnswer(status) { permissionAnswer = status; },
    setPermission(name, status) {
      permissions[name] = status;
      emitEvent({ type: 'permissions', permissions: { ...permissions } });
    },
    setBatteryPercent(percent) {
      batteryPercent = percent;
      emitEvent({ type: 'battery', batteryPercent });
    },
    /** Ends the running workout, as another app's workout does. */
    preemptWorkout() {
      const sessionId = workout.getRunningSessionId();
      workout.effectHandlers.discardWorkout({ sessionId });
      emitEvent({ type: 'workoutEnded', sessionId });
    },
  };
}
