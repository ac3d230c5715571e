import { listControls } from '@tinless/watch-state';
import { generateRecording } from '../../dev/syntheticRecordings/index.js';
import { createFakeWatchHost, createFixedClock } from '../../dev/watchHost.fake.js';
import { createFaultyLink } from './faultyLink.js';
import { createSessionObserver } from './sessionObserver.js';

const WRITE_EFFECT_TYPES = ['writeFile', 'appendFile'];

/** Drives of different speeds, so that a baseline's speed sum identifies its sessions. */
const SWING_RECORDINGS = [0.8, 0.87, 0.93, 1, 1.06, 1.14].map((speedFactor, seed) => (
  generateRecording({ seed, shots: [{ type: 'drive', strokeSide: 'forehand', speedFactor }] })
));

/** Longer than the watch's debounce, so that every tap counts. */
const TAP_INTERVAL_MS = 1000;

/** Keyed by an action or its name. Any other action has a weight of 1. */
const WEIGHT_BY_ACTION = {
  'openScreen:matchSetup': 8,
  'openScreen:player': 3,
  startMatch: 20,
  awardPoint: 3,
  pauseSession: 3,
  openSetScore: 2,
  applyScore: 4,
  applyFormat: 4,
  endSession: 3,
  resumeSession: 2,
  saveSession: 8,
};

function getWeight({ action }) {
  return WEIGHT_BY_ACTION[action] ?? WEIGHT_BY_ACTION[action.split(':')[0]] ?? 1;
}

/** Returns the real wrist app on a stand-in host, with a player who taps random controls. */
export function createSimulatedWatch({ chance, sessionRecords }) {
  const link = createFaultyLink(chance);
  const observer = createSessionObserver(sessionRecords);
  let isTearPending = false;
  let remainingWriteCount = Infinity;
  let refusedWriteCount = 0;
  let host = null;

  function handleEffect(effect) {
    if (WRITE_EFFECT_TYPES.includes(effect.type)) {
      host.setStorageFull(remainingWriteCount <= 0);
      if (remainingWriteCount <= 0) refusedWriteCount += 1;
      remainingWriteCount -= 1;
    }
    if (effect.type === 'appendFile') isTearPending = false;
    observer.observeEffect(effect);
  }

  host = createFakeWatchHost({
    clock: createFixedClock(Date.now()),
    platform: chance.pickone(['wearOs', 'watchOs']),
    createUuid: () => chance.guid({ version: 4 }),
    onEffect: handleEffect,
    watchEndpoint: link.watchEndpoint,
  });

  const getViewModel = () => host.getRuntime()?.getViewModel();

  function listEnabledControls() {
    return host.getRuntime() ? listControls(getViewModel()).filter(({ action }) => action) : [];
  }

  async function tapControl(control) {
    const runtime = host.getRuntime();
    const previousRefusedWriteCount = refusedWriteCount;
    const willTear = isTearPending;
    observer.observeTapStart(control);
    runtime.sendTap(control.action);
    await runtime.waitUntilIdle();
    const hadFault = willTear || refusedWriteCount > previousRefusedWriteCount;
    const viewModel = getViewModel();
    observer.observeTapEnd(control, { isCheckpointed: !hadFault && Boolean(viewModel), viewModel });
  }

  /** Taps each of actions that is on screen at its turn. */
  async function tapAvailableActions(...actions) {
    for (const action of actions) {
      host.skipTime(TAP_INTERVAL_MS);
      const control = listEnabledControls().find((candidate) => candidate.action === action);
      if (control) await tapControl(control);
    }
  }

  async function tapRandomControl() {
    if (!host.getRuntime()) await host.launchApp();
    await host.advanceTime(TAP_INTERVAL_MS);
    const controls = listEnabledControls();
    if (controls.length > 0) await tapControl(chance.weighted(controls, controls.map(getWeight)));
  }

  function playSwing() {
    return host.advanceTime(host.playRecording(chance.pickone(SWING_RECORDINGS).samples));
  }

  /** Saves a practice or a drill of one swing, if the watch is on its home screen. */
  async function playPractice() {
    await tapAvailableActions(...chance.pickone([['startPractice'], ['openScreen:drill', 'startDrill:forehand']]));
    await playSwing();
    await tapAvailableActions('endSession', 'saveSession');
  }

  /** A null fraction cancels a tear that has not happened yet. */
  function tearNextAppend(fraction) {
    isTearPending = fraction !== null;
    host.tearNextAppend(fraction);
  }

  /** Ends every fault, restarts the app and saves each session that it offers to resume. */
  async function recoverWithoutFaults() {
    host.killApp();
    host.setDeleteFailing(false);
    remainingWriteCount = Infinity;
    tearNextAppend(null);
    link.setReachable(true);
    await host.launchApp();
    await tapAvailableActions(...Array(observer.ownRecords.size).fill('saveSession'));
  }

  return {
    host,
    link,
    ownRecords: observer.ownRecords,
    tapRandomControl,
    playSwing,
    playPractice,
    tearNextAppend,
    recoverWithoutFaults,
    fillStorageAfterWrites(writeCount) { remainingWriteCount = writeCount; },
    async launchWithFailedRead() {
      if (host.files.size > 0) host.failNextRead(chance.pickone([...host.files.keys()]));
      await host.launchApp();
    },
  };
}
