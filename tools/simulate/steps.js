const MINUTE_MS = 60000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const TEN_YEARS_MS = 3653 * DAY_MS;
const MAX_WATCH_COUNT = 2;

// A fault can occur anywhere in a save on the watch, or in the phone's sync of two sessions.
const MAX_EFFECT_COUNT = 14;
const MAX_WRITE_COUNT = 6;
const MAX_CALL_INDEX = 60;

/** A run enables each of these at random, so that some runs have none of the others. */
export const OPTIONAL_STEP_GROUPS = {
  withdrawals: ['moveSession', 'deleteSession', 'deleteProfile', 'deleteAllData', 'resetStyle'],
  watchChanges: ['addWatch', 'replaceWatch'],
  reinstalls: ['reinstallPhone'],
};

/** Returns what can happen next to watch and the phone, as `[weight, runStep]` by name. */
export function createSteps(simulation, watch) {
  const {
    chance, watches, phone, edits,
  } = simulation;
  const { host, link } = watch;
  const pickInteger = (max) => chance.integer({ min: 0, max });
  const pickFault = () => chance.bool({ likelihood: 30 });
  const pickClockShiftMs = () => pickInteger(4 * DAY_MS) - 2 * DAY_MS;
  const requireTransfer = (runStep) => () => link.hasTransfers() && runStep();

  function editDuringSync(editData) {
    const editCallIndex = pickInteger(MAX_CALL_INDEX / 3);
    return phone.launchApp((callIndex) => callIndex === editCallIndex && editData());
  }

  async function playWithClockAhead() {
    host.shiftWallClock(TEN_YEARS_MS);
    await watch.playPractice();
    host.shiftWallClock(-TEN_YEARS_MS);
  }

  return {
    tapWatch: [100, watch.tapRandomControl],
    playSwing: [2, watch.playSwing],
    playPractice: [8, watch.playPractice],
    playWithClockAhead: [0.5, playWithClockAhead],
    suspendWatch: [2, () => host.skipTime(pickInteger(90 * MINUTE_MS))],
    killWatch: [6, () => host.killAfterEffects(pickInteger(MAX_EFFECT_COUNT))],
    tearCheckpoint: [3, () => watch.tearNextAppend(chance.random())],
    failWrittenCheckpoint: [1, () => watch.tearNextAppend(1)],
    failRead: [2, watch.launchWithFailedRead],
    failDeletes: [4, () => host.setDeleteFailing(pickFault())],
    fillWatchStorage: [3, () => watch.fillStorageAfterWrites(pickInteger(MAX_WRITE_COUNT))],
    freeWatchStorage: [8, () => watch.fillStorageAfterWrites(Infinity)],
    changeWatchClock: [2, () => host.shiftWallClock(pickClockShiftMs())],
    drainBattery: [2, () => host.setBatteryPercent(pickFault() ? 4 : 80)],
    addWatch: [2, () => watches.length < MAX_WATCH_COUNT && simulation.addWatch()],
    replaceWatch: [1, () => simulation.replaceWatch(watch)],

    deliverTransfer: [20, requireTransfer(link.deliverTransfer)],
    repeatTransfer: [5, requireTransfer(link.repeatTransfer)],
    loseTransfer: [4, requireTransfer(link.loseTransfer)],
    changeReachability: [3, () => link.setReachable(!pickFault())],
    syncDevices: [4, simulation.syncDevices],

    syncPhone: [4, () => phone.launchApp()],
    crashPhone: [5, () => phone.launchAndCrash(pickInteger(MAX_CALL_INDEX))],
    fillPhoneStorage: [2, () => phone.setStorageFull(pickFault())],
    failHealthStore: [1, () => phone.health.setFailing(pickFault())],
    changePhoneClock: [1, () => simulation.shiftPhoneClock(pickClockShiftMs())],
    addStudent: [1, edits.addStudent],
    setLevel: [1, edits.setLevel],
    moveSession: [4, () => editDuringSync(edits.moveSession)],
    deleteSession: [3, () => editDuringSync(edits.deleteSession)],
    deleteProfile: [1, () => editDuringSync(edits.deleteProfile)],
    deleteAllData: [0.3, () => editDuringSync(edits.deleteAllData)],
    resetStyle: [1, () => editDuringSync(edits.resetStyle)],
    createBackup: [2, edits.createBackup],
    restoreBackup: [2, edits.restoreBackup],
    reinstallPhone: [2, edits.reinstallApp],
  };
}
