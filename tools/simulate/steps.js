const MINUTE_MS = 60000;
const DAY_MS = 24 * 60 * MINUTE_MS;

// A fault can strike anywhere in a save on the watch, or in the phone's sync of two sessions.
const MAX_EFFECT_COUNT = 12;
const MAX_WRITE_COUNT = 5;
const MAX_CALL_INDEX = 30;

/** Returns what can happen next, as `[weight, runStep]` by name. */
export function createSteps({
  chance, watch, link, phone,
}) {
  const { host } = watch;
  const pickInteger = (max) => chance.integer({ min: 0, max });
  const pickFault = () => chance.bool({ likelihood: 30 });
  const requireTransfer = (runStep) => () => link.hasTransfers() && runStep();

  function syncAround(deleteData) {
    const deleteCallIndex = pickInteger(MAX_CALL_INDEX / 3);
    return phone.launchApp((callIndex) => callIndex === deleteCallIndex && deleteData());
  }

  return {
    tapWatch: [100, watch.tapRandomControl],
    playSwing: [2, watch.playSwing],
    suspendWatch: [2, () => host.skipTime(pickInteger(90 * MINUTE_MS))],
    killWatch: [6, () => host.killAfterEffects(pickInteger(MAX_EFFECT_COUNT))],
    tearCheckpoint: [3, () => watch.tearNextAppend(chance.random())],
    failWrittenCheckpoint: [1, () => watch.tearNextAppend(1)],
    fillWatchStorage: [3, () => watch.fillStorageAfterWrites(pickInteger(MAX_WRITE_COUNT))],
    freeWatchStorage: [8, () => watch.fillStorageAfterWrites(Infinity)],
    changeClock: [2, () => host.shiftWallClock(pickInteger(4 * DAY_MS) - 2 * DAY_MS)],
    drainBattery: [2, () => host.setBatteryPercent(pickFault() ? 4 : 80)],

    deliverTransfer: [20, requireTransfer(link.deliverTransfer)],
    repeatTransfer: [5, requireTransfer(link.repeatTransfer)],
    loseTransfer: [4, requireTransfer(link.loseTransfer)],
    changeReachability: [3, () => link.setReachable(!pickFault())],

    syncPhone: [4, () => phone.launchApp()],
    crashPhone: [5, () => phone.launchAndCrash(pickInteger(MAX_CALL_INDEX))],
    fillPhoneStorage: [2, () => phone.setStorageFull(chance.bool())],
    failHealthStore: [1, () => phone.health.setFailing(pickFault())],
    addStudent: [1, phone.addStudent],
    deleteSession: [2, () => syncAround(phone.deleteRandomSession)],
    deleteProfile: [1, () => syncAround(phone.deleteRandomProfile)],
    deleteAllData: [0.2, () => syncAround(phone.deleteEverything)],
  };
}
