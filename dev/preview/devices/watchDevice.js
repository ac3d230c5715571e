import { Dimensions } from 'react-native';
import { createStore } from '../../../apps/phone/src/services/createStore.js';
import { parseRecording } from '../../../tools/recordings/parseRecording.js';
import { createFakeWatchHost } from '../../watchHost.fake.js';
import { waitFor } from './faults.js';

const EVENT_INTERVAL_MS = 100;

/** Varies between 136 and 164 bpm, over a period of about two minutes. */
function getSimulatedBpm(monotonicMs) {
  return Math.round(150 + 14 * Math.sin(monotonicMs / 20000));
}

/** Starts the wrist app on a stand-in watch, and returns the control panel's actions on it. */
export async function createWatchDevice({
  settings, storage, watchEndpoint, platform,
}) {
  const status = createStore({
    runtime: null, lastHaptic: null, areSensorsRunning: false, replaySecondsLeft: 0, timeOfDayText: '',
  });
  const timeOfDay = { subscribe: status.subscribe, getText: () => status.getState().timeOfDayText };

  function observeEffect({ type, haptic }) {
    if (type === 'playHaptic') status.updateState({ lastHaptic: haptic });
    if (type === 'startSensors') status.updateState({ areSensorsRunning: true });
    if (type === 'stopSensors') status.updateState({ areSensorsRunning: false });
  }

  const host = createFakeWatchHost({
    files: storage.watchFiles,
    onFilesChange: storage.scheduleSave,
    onEffect: observeEffect,
    watchEndpoint,
    platform,
  });
  settings.observeValue('batteryPercent', (percent) => host.setBatteryPercent(Number(percent)));
  settings.observeValue('motionPermission', (value) => host.setPermission('motion', value));
  settings.observeValue('healthPermission', (value) => host.setPermission('health', value));
  settings.observeValue('watchFontScale', (value) => { Dimensions.get('window').fontScale = Number(value); });

  async function restartApp() {
    status.updateState({ areSensorsRunning: false });
    status.updateState({ runtime: await host.launchApp() });
    settings.updateState({ wrist: 'raised' });
  }

  async function runEventLoop() {
    await waitFor(EVENT_INTERVAL_MS);
    if (!status.getState().areSensorsRunning) host.stopRecording();
    host.setHeartRate(getSimulatedBpm(host.readClock().monotonicMs));
    host.emitDueEvents();
    const skippedMs = (Number(settings.getState().replaySpeed) - 1) * EVENT_INTERVAL_MS;
    await host.advanceTime(Math.min(skippedMs, host.getRecordingRemainingMs()));
    const replaySecondsLeft = Math.ceil(host.getRecordingRemainingMs() / 1000);
    if (replaySecondsLeft !== status.getState().replaySecondsLeft) {
      status.updateState({ replaySecondsLeft });
    }
    const timeOfDayText = new Date(host.readClock().epochMs).toTimeString().slice(0, 'HH:MM'.length);
    if (timeOfDayText !== timeOfDay.getText()) status.updateState({ timeOfDayText });
    runEventLoop();
  }

  function replayRecording(text, fileName) {
    const samples = parseRecording(text, fileName);
    if (!status.getState().areSensorsRunning) {
      throw new Error('Start a practice or a match on the watch first.');
    }
    status.updateState({ replaySecondsLeft: Math.ceil(host.playRecording(samples) / 1000) });
  }

  await restartApp();
  settings.observeValue('wrist', (position) => host.setAmbient(position === 'lowered'));
  runEventLoop();
  return {
    host, status, timeOfDay, restartApp, replayRecording,
  };
}
