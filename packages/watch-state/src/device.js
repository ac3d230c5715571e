const LOW_BATTERY_PERCENT = 10;
const CRITICAL_BATTERY_PERCENT = 5;
const FULL_SAMPLE_RATE_HZ = 100;
const LOW_BATTERY_SAMPLE_RATE_HZ = 50;
export const BATCH_INTERVAL_MS = 100;
const TICK_INTERVAL_MS = 1000;

/** Holds the device status that the host reports, and applies the low-battery rules. */
export function createDevice({ permissions, batteryPercent, capabilities }, effects) {
  let status = {
    permissions, batteryPercent, capabilities, isAmbient: false,
  };
  let hardware = { isTicking: false, sampleRateHz: null, isDimmed: false };
  let haveSensorsFailed = false;

  function isBatteryBelow(limitPercent) {
    return Number.isFinite(status.batteryPercent) && status.batteryPercent < limitPercent;
  }

  function getSampleRateHz() {
    if (status.permissions.motion !== 'granted') return null;
    return isBatteryBelow(LOW_BATTERY_PERCENT) ? LOW_BATTERY_SAMPLE_RATE_HZ : FULL_SAMPLE_RATE_HZ;
  }

  function startSensors(sampleRateHz) {
    const fields = { sampleRateHz, batchIntervalMs: BATCH_INTERVAL_MS };
    effects.requestEffect('startSensors', fields, ({ isSuccess }) => {
      haveSensorsFailed = !isSuccess;
    });
  }

  /** Requests the effects that bring ticks, sensors and brightness to the given state. */
  function syncHardware({ isTicking, isSensing }) {
    const sampleRateHz = isSensing ? getSampleRateHz() : null;
    const isDimmed = isTicking && isBatteryBelow(LOW_BATTERY_PERCENT);
    if (isTicking && !hardware.isTicking) {
      effects.requestEffect('startTicks', { intervalMs: TICK_INTERVAL_MS });
    }
    if (sampleRateHz && sampleRateHz !== hardware.sampleRateHz) startSensors(sampleRateHz);
    if (isDimmed !== hardware.isDimmed) effects.requestEffect('setDimmed', { isDimmed });
    if (!sampleRateHz && hardware.sampleRateHz) effects.requestEffect('stopSensors');
    if (!isTicking && hardware.isTicking) effects.requestEffect('stopTicks');
    hardware = { isTicking, sampleRateHz, isDimmed };
  }

  return {
    getStatus: () => status,
    updateStatus: (changes) => { status = { ...status, ...changes }; },
    canSenseMotion: () => status.permissions.motion === 'granted' && !haveSensorsFailed,
    isBatteryLow: () => isBatteryBelow(LOW_BATTERY_PERCENT),
    isBatteryCritical: () => isBatteryBelow(CRITICAL_BATTERY_PERCENT),
    isDimmed: () => status.isAmbient || hardware.isDimmed,
    syncHardware,
  };
}
