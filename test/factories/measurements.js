export const BACKHAND_FINISH = {
  shotType: 'drive', strokeSide: 'backhand', measurement: 'followThroughDegrees',
};

/** Returns one session's summarizeMeasurements row, of BACKHAND_FINISH by default. */
export function createMeasurementRow(overrides = {}) {
  return {
    ...BACKHAND_FINISH, swingCount: 30, mean: 60, standardDeviation: 32, ...overrides,
  };
}

/** Returns a row for each of means, as from that many sessions. */
export function createMeasurementRows(means, overrides = {}) {
  return means.map((mean) => createMeasurementRow({ mean, ...overrides }));
}
