import { createSwings } from '../../../../test/factories/session.js';
import { FAULT_BY_CODE } from '../../src/coaching/faults.js';
import { COACHED_MEASUREMENTS, getTargetZone } from '../../src/index.js';

export const BASELINES = [
  { shotType: 'drive', meanSpeed: 88, n: 20 },
  { shotType: 'drop', meanSpeed: 35, n: 20 },
];

export function getZone(measurement, shotType = 'drive') {
  const baseline = BASELINES.find((candidate) => candidate.shotType === shotType);
  return getTargetZone({
    measurement, shotType, baseline, skillLevel: 'intermediate',
  });
}

/** Returns green swings with every measurement inside an intermediate's target zone. */
export function createFaultlessSwings(swingCount, overrides = {}) {
  const measurements = Object.fromEntries(COACHED_MEASUREMENTS.map((measurement) => {
    const { min, max } = getZone(measurement, overrides.type);
    return [measurement, min ?? max ?? 0];
  }));
  return createSwings(swingCount, { ...measurements, score: 90, ...overrides });
}

/** Returns yellow swings whose one fault is that of code, 5 units outside its target zone. */
export function createFaultySwings(swingCount, code, overrides = {}) {
  const { measurement, bound } = FAULT_BY_CODE[code];
  const value = getZone(measurement, overrides.type)[bound] + (bound === 'min' ? -5 : 5);
  return createFaultlessSwings(swingCount, { [measurement]: value, score: 65, ...overrides });
}
