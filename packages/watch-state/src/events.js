import { performAction } from './actions.js';
import { expireProfileSelection } from './flows/profileExpiry.js';

function handleBattery({ device, sessionFlow }, { batteryPercent }) {
  device.updateStatus({ batteryPercent });
  if (device.isBatteryCritical()) sessionFlow.getRecording()?.flushJournal();
}

/** A host sends permissions on each return to the foreground. */
function handlePermissions(model, { permissions }) {
  model.device.updateStatus({ permissions });
  model.permissionFlow.recheckPermissions();
  if (!model.sessionFlow.getSession()) model.storageCheck.checkFreeSpace();
}

/** The selection expires before the action, in case the app was suspended until this tap. */
function handleTap(model, tap) {
  expireProfileSelection(model);
  performAction(model, tap);
}

function handleLink({ outbox, finalizer }, { isReachable }) {
  outbox.setReachable(isReachable);
  finalizer.retryFailedSessions();
}

/** High-frequency events. Each handler returns whether the view model may have changed. */
const STREAM_HANDLERS = {
  motion: ({ sessionFlow }, { samples }) => sessionFlow.handleMotion(samples),
  tick: ({ knockUp, sessionFlow }) => knockUp.checkDeadlines() || sessionFlow.handleTick(),
  heartRate: ({ sessionFlow }, event) => (
    sessionFlow.getRecording()?.vitals.recordHeartRate(event) ?? false
  ),
  calories: ({ sessionFlow }, { kilocalories }) => {
    sessionFlow.getRecording()?.vitals.recordCalories(kilocalories);
    return false;
  },
};

const HANDLERS = {
  tap: handleTap,
  battery: handleBattery,
  permissions: handlePermissions,
  ambient: ({ device }, { isAmbient }) => device.updateStatus({ isAmbient }),
  link: handleLink,
  phoneMessage: ({ phoneSync }, { messageText }) => phoneSync.handleMessage(messageText),
  transferFinished: ({ outbox }, event) => outbox.recordTransferResult(event),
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
  // A retry after each effectResult would loop on a delete that keeps failing.
  if (event.type !== 'effectResult') model.journalDeleter.retryFailedDeletes();
  HANDLERS[event.type](model, event);
  return true;
}
