import { listControls } from '@tinless/watch-state';
import { generateRecording } from '../../dev/syntheticRecordings/index.js';
import { createFakeWatchHost, createFixedClock } from '../../dev/watchHost.fake.js';

export const START_EPOCH_MS = Date.parse('2027-01-06T18:30:00Z');
const JOURNAL_NAME_PATTERN = /^journal-(.+)\.jsonl$/;
const WRITE_EFFECT_TYPES = ['writeFile', 'appendFile'];
const SWING_SAMPLES = generateRecording({ seed: 1, shots: [{ type: 'drive', strokeSide: 'forehand' }] }).samples;

/** Longer than the watch's debounce, so that every tap counts. */
const TAP_INTERVAL_MS = 1000;

/** Any other action has a weight of 1. */
const WEIGHT_BY_ACTION = {
  'openScreen:matchSetup': 6,
  'openScreen:player': 2,
  startMatch: 60,
  'awardPoint:me': 3,
  'awardPoint:opp': 3,
  endSession: 2,
  resumeSession: 4,
  saveSession: 10,
};

/**
 * Returns the real wrist app on a stand-in host, with a player who taps random controls.
 * sessionRecords holds what that player did and was told, without reading the watch's files.
 */
export function createSimulatedWatch({ chance, watchEndpoint }) {
  const sessionRecords = new Map();
  let playedRecord = null;
  let journaledRecord = null;
  let isDiscarding = false;
  let isTearPending = false;
  let remainingWriteCount = Infinity;
  let host = null;

  function getRecord(sessionId) {
    if (!sessionRecords.has(sessionId)) {
      sessionRecords.set(sessionId, { points: [], isSaved: false, isDiscarded: false });
    }
    return sessionRecords.get(sessionId);
  }

  function observeEffect(effect) {
    const [, journalSessionId] = JOURNAL_NAME_PATTERN.exec(effect.name) ?? [];
    if (WRITE_EFFECT_TYPES.includes(effect.type)) {
      host.setStorageFull(remainingWriteCount <= 0);
      remainingWriteCount -= 1;
    }
    if (effect.type === 'startWorkout') playedRecord = getRecord(effect.sessionId);
    if (effect.type === 'appendFile') {
      journaledRecord = getRecord(journalSessionId);
      isTearPending = false;
    }
    if (effect.haptic === 'saved') journaledRecord.isSaved = true;
    if (isDiscarding && journalSessionId) getRecord(journalSessionId).isDiscarded = true;
  }

  host = createFakeWatchHost({
    clock: createFixedClock(START_EPOCH_MS),
    platform: chance.pickone(['wearOs', 'watchOs']),
    createUuid: () => chance.guid({ version: 4 }),
    onEffect: observeEffect,
    watchEndpoint,
  });

  function listActions() {
    const viewModel = host.getRuntime()?.getViewModel();
    return viewModel ? listControls(viewModel).map(({ action }) => action).filter(Boolean) : [];
  }

  /** A point counts as checkpointed when storage was sound and the app outlived its effects. */
  async function tapAction(action) {
    const runtime = host.getRuntime();
    const [actionName, winner] = action.split(':');
    const isStorageSound = remainingWriteCount > 0 && !isTearPending;
    isDiscarding = actionName === 'discardSession';
    runtime.sendTap(action);
    await runtime.waitUntilIdle();
    isDiscarding = false;
    if (actionName === 'awardPoint') {
      const isCheckpointed = isStorageSound && host.getRuntime() !== null;
      playedRecord.points.push({ winner, isCheckpointed });
    }
  }

  async function tapRandomControl() {
    if (!host.getRuntime()) await host.launchApp();
    await host.advanceTime(TAP_INTERVAL_MS);
    const actions = listActions();
    if (actions.length === 0) return;
    const weights = actions.map((action) => WEIGHT_BY_ACTION[action] ?? 1);
    await tapAction(chance.weighted(actions, weights));
  }

  /** Restarts the app and saves every session that it offers to resume. */
  async function saveInterruptedSessions() {
    await host.launchApp();
    for (let count = 0; count < sessionRecords.size && listActions().includes('saveSession'); count += 1) {
      host.skipTime(TAP_INTERVAL_MS);
      await tapAction('saveSession');
    }
  }

  return {
    host,
    sessionRecords,
    tapRandomControl,
    saveInterruptedSessions,
    playSwing: () => host.advanceTime(host.playRecording(SWING_SAMPLES)),
    fillStorageAfterWrites(writeCount) { remainingWriteCount = writeCount; },
    /** A null fraction cancels a tear that has not happened yet. */
    tearNextAppend(fraction) {
      isTearPending = fraction !== null;
      host.tearNextAppend(fraction);
    },
  };
}
