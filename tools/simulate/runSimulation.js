import Chance from 'chance';
import { combineWatchLinks } from '../../test/watchLink.fake.js';
import { createPhoneEdits } from './phoneEdits.js';
import { listSessionViolations } from './sessionInvariants.js';
import { createSimulatedPhone } from './simulatedPhone.js';
import { createSimulatedWatch } from './simulatedWatch.js';
import { createSteps, OPTIONAL_STEP_GROUPS } from './steps.js';
import { listStyleViolations } from './styleInvariants.js';

const START_EPOCH_MS = Date.parse('2027-01-06T18:30:00Z');
const STEP_COUNT = 150;

/** A sync request, the files that it recovers, an upload and the snapshot that includes it. */
const FINAL_SYNC_COUNT = 4;

async function deliverTransfers({ link, host }) {
  while (link.hasTransfers()) {
    await link.deliverOldestTransfer();
    await host.getRuntime()?.waitUntilIdle();
  }
}

async function createSimulation(chance, shiftPhoneClock) {
  /** What the player did and was shown, by session id. */
  const sessionRecords = new Map();
  const watches = [];
  const replacedWatches = [];
  const watchLink = combineWatchLinks(() => watches.map((watch) => watch.link));
  const phone = await createSimulatedPhone({ chance, watchLink });
  const devices = {
    chance, sessionRecords, watches, replacedWatches, phone,
  };
  const addWatch = () => watches.push(createSimulatedWatch({ chance, sessionRecords }));

  /** The sessions that the phone does not hold yet are lost with the watch. */
  async function replaceWatch(watch) {
    const storedIds = (await phone.listSessions()).map(({ id }) => id);
    [...watch.ownRecords]
      .filter(({ id }) => !storedIds.includes(id))
      .forEach((record) => Object.assign(record, { mayBeAbsent: true }));
    watch.host.killApp();
    replacedWatches.push(...watches.splice(watches.indexOf(watch), 1));
    addWatch();
  }

  async function syncDevices() {
    for (const watch of watches) await deliverTransfers(watch);
    await phone.launchApp();
    for (const watch of watches) await deliverTransfers(watch);
  }

  return {
    ...devices,
    edits: createPhoneEdits(devices),
    disabledGroups: Object.keys(OPTIONAL_STEP_GROUPS)
      .filter(() => chance.bool({ likelihood: 35 })),
    addWatch,
    replaceWatch,
    syncDevices,
    shiftPhoneClock,
  };
}

async function runRandomSteps(simulation) {
  const { chance, watches, disabledGroups } = simulation;
  const disabledNames = disabledGroups.flatMap((group) => OPTIONAL_STEP_GROUPS[group]);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const watch = chance.pickone(watches);
    const steps = Object.entries(createSteps(simulation, watch))
      .filter(([name]) => !disabledNames.includes(name))
      .map(([, step]) => step);
    const [, runStep] = chance.weighted(steps, steps.map(([weight]) => weight));
    await runStep();
    await watch.host.getRuntime()?.waitUntilIdle();
  }
}

async function syncWithoutFaults({ watches, phone, syncDevices }) {
  phone.setStorageFull(false);
  phone.health.setFailing(false);
  for (const watch of watches) await watch.recoverWithoutFaults();
  for (let count = 0; count < FINAL_SYNC_COUNT; count += 1) await syncDevices();
}

async function playAndCheck(simulation) {
  simulation.addWatch();
  await simulation.edits.addStudent();
  await simulation.syncDevices();
  await runRandomSteps(simulation);
  await syncWithoutFaults(simulation);

  const records = [...simulation.sessionRecords.values()];
  return {
    violations: [
      ...await listSessionViolations(simulation), ...await listStyleViolations(simulation),
    ],
    savedCount: records.filter((record) => record.isSaved).length,
    movedCount: records.filter((record) => record.isMoved).length,
    deletedCount: records.filter((record) => record.isDeleted).length,
    entryCount: records.flatMap((record) => record.entries).length,
  };
}

/**
 * Runs random steps and faults on a phone and its watches, ends the faults, syncs and checks the
 * guarantees. The same seed gives the same run, so Date.now, the phone's clock, is replaced.
 */
export async function runSimulation(seed) {
  const readSystemTime = Date.now;
  let phoneTimeMs = START_EPOCH_MS;
  const shiftPhoneClock = (shiftMs) => { phoneTimeMs += shiftMs; };
  Date.now = () => {
    shiftPhoneClock(1000);
    return phoneTimeMs;
  };
  let simulation = null;
  try {
    simulation = await createSimulation(new Chance(seed), shiftPhoneClock);
    return await playAndCheck(simulation);
  } catch (error) {
    throw new Error(`The run with seed ${seed} threw`, { cause: error });
  } finally {
    Date.now = readSystemTime;
    simulation?.phone.getDatabase().close();
  }
}
