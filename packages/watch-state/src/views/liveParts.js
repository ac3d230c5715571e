import { getSwingNameKey, roundTo } from '@tinless/core';
import memoizeOne from 'memoize-one';
import { createControl } from './parts.js';

const NO_VALUE = '–';

function createStatusItem(id, text, { icon = null, iconColor = 'text', label = text } = {}) {
  return {
    id, icon, iconColor, text, color: 'text', accessibilityLabel: label,
  };
}

const getHeartRateItem = memoizeOne((bpm, t) => (
  bpm === null
    ? createStatusItem('heartRate', NO_VALUE, { icon: 'heart', iconColor: 'textMuted', label: t('live.noHeartRate') })
    : createStatusItem('heartRate', String(bpm), { icon: 'heart', iconColor: 'red', label: t('live.heartRate', { bpm }) })
));

/** Returns the status item of the highest-priority warning, or null. */
export function createWarningItem({ device, sessionFlow }, t) {
  if (sessionFlow.getLog().journal.hasFailed()) {
    return createStatusItem('storage', t('live.storageFull'), { icon: 'warning', iconColor: 'yellow', label: t('live.storageFullLabel') });
  }
  if (device.isBatteryCritical()) {
    return createStatusItem('battery', t('live.autosaved'), { icon: 'battery', iconColor: 'red', label: t('live.autosavedLabel') });
  }
  if (!device.isBatteryLow()) return null;
  const percent = Math.floor(device.getStatus().batteryPercent);
  return createStatusItem('battery', t('live.battery', { percent }), {
    icon: 'battery', iconColor: 'yellow', label: t('live.batteryLabel', { percent }),
  });
}

/** Returns the status line: progressText, the heart rate and any warning. */
export function createStatusItems(model, progressText, t) {
  return [
    createStatusItem('progress', progressText),
    getHeartRateItem(model.sessionFlow.getRecording().vitals.getHeartRate(), t),
    createWarningItem(model, t),
  ].filter(Boolean);
}

export function getLastSwing({ swings }) {
  return swings[swings.length - 1] ?? null;
}

export function formatSwingName(swing, t) {
  return t(getSwingNameKey(swing));
}

export function createFullRing(color = 'surfaceRaised') {
  return { color, trackColor: 'surfaceRaised', progress: 1 };
}

/** progress is a fraction from 0 to 1. */
export function createProgressRing(color, progress) {
  return { ...createFullRing(color), progress: roundTo(progress, 3) };
}

export function createEndControl(t) {
  return createControl('endSession', { icon: 'end', accessibilityLabel: t('live.end') });
}
