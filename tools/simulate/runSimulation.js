import Chance from 'chance';
import { createTestDatabase } from '../../test/factories/database.js';
import { createFaultyLink } from './faultyLink.js';
import { listViolations } from './invariants.js';
import { createSimulatedPhone } from './simulatedPhone.js';
import { createSimulatedWatch } from './simulatedWatch.js';
import { createSteps } from './steps.js';

const STEP_COUNT = 150;

async function syncWithoutFaults({ watch, link, phone }) {
  while (link.hasTransfers()) await link.deliverTransfer();
  await phone.launchApp();
  while (link.hasTransfers()) await link.deliverTransfer();
  await watch.host.getRuntime()?.waitUntilIdle();
}

function endFaults({ watch, link, phone }) {
  watch.host.killApp();
  watch.fillStorageAfterWrites(Infinity);
  watch.tearNextAppend(null);
  link.setReachable(true);
  phone.setStorageFull(false);
  phone.health.setFailing(false);
}

async function runRandomSteps(devices) {
  const { chance, watch } = devices;
  const steps = Object.values(createSteps(devices));
  const weights = steps.map(([weight]) => weight);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const [, runStep] = chance.weighted(steps, weights);
    await runStep();
    await watch.host.getRuntime()?.waitUntilIdle();
  }
}

/**
 * Plays random steps and faults on a watch, a link and a phone, ends the faults, lets the devices
 * sync once and checks the guarantees. The same seed gives the same run.
 */
export async function runSimulation(seed) {
  const chance = new Chance(seed);
  const database = await createTestDatabase();
  const link = createFaultyLink(chance);
  const watch = createSimulatedWatch({ chance, watchEndpoint: link.watchEndpoint });
  const phone = createSimulatedPhone({ chance, database, watchLink: link.watchLink });
  const devices = {
    chance, watch, link, phone,
  };

  try {
    await phone.addStudent();
    await syncWithoutFaults(devices);
    await runRandomSteps(devices);
    endFaults(devices);
    await watch.saveInterruptedSessions();
    await syncWithoutFaults(devices);

    const records = [...watch.sessionRecords.values()];
    return {
      violations: await listViolations(devices),
      savedCount: records.filter((record) => record.isSaved).length,
      deletedCount: phone.deletedSessionIds.size,
      pointCount: records.flatMap((record) => record.points).length,
    };
  } catch (error) {
    throw new Error(`The run with seed ${seed} threw`, { cause: error });
  } finally {
    database.close();
  }
}
