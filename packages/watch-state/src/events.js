import { parseDocument, phoneMessageFormat } from '@tinless/core';
import { performAction } from './actions.js';

/** An invalid or newer-version message is ignored: pending sessions stay, and are sent again. */
function handlePhoneMessage({ settings, outbox, finalizer }, { messageText }) {
  const message = parseDocument(messageText, phoneMessageFormat).value;
  if (message?.kind === 'settings') settings.mergePhoneSettings(message);
  if (message?.kind === 'ack') {
    outbox.removeSessions(message.sessionIds, finalizer.retryFailedSessions);
  }
}

function handleBattery({ device, sessionFlow }, { batteryPercent }) {
  device.updateStatus({ batteryPercent });
  sessionFlow.syncAutosave();
}

function handlePermissions({ device, homeFlow }, { permissions }) {
  device.updateStatus({ permissions });
  homeFlow.recheckPermissions();
}

function handleLink({ outbox, finalizer }, { isReachable }) {
  outbox.setReachable(isReachable);
  finalizer.retryFailedSessions();
}

/** These arrive many times a minute, so each returns whether it changed anything visible. */
const STREAM_HANDLERS = {
  motion: ({ sessionFlow }, { samples }) => sessionFlow.handleMotion(samples),
  tick: ({ sessionFlow }) => sessionFlow.handleTick(),
  heartRate: ({ sessionFlow }, event) => sessionFlow.handleHeartRate(event),
  calories: ({ sessionFlow }, { kilocalories }) => {
    sessionFlow.getRecording()?.vitals.recordCalories(kilocalories);
    return false;
  },
};

const HANDLERS = {
  tap: performAction,
  battery: handleBattery,
  permissions: handlePermissions,
  ambient: ({ device }, { isAmbient }) => device.updateStatus({ isAmbient }),
  link: handleLink,
  phoneMessage: handlePhoneMessage,
  workoutEnded: ({ sessionFlow }, { sessionId }) => sessionFlow.handleWorkoutEnded(sessionId),
  workoutRecovered: ({ sessionFlow }, event) => sessionFlow.handleWorkoutRecovered(event.sessionId),
  effectResult: ({ effects }, event) => effects.handleResult(event),
};

/** Applies an event that follows launch. Returns whether anything visible may have changed. */
export function handleEvent(model, event) {
  const handleStreamEvent = STREAM_HANDLERS[event.type];
  if (handleStreamEvent) return handleStreamEvent(model, event);
  if (!HANDLERS[event.type]) {
    throw new RangeError(`event.type must name an event that follows launch, received ${event.type}`);
  }
  HANDLERS[event.type](model, event);
  return true;
}
