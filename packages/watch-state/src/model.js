import { createDevice } from './device.js';
import { createHomeFlow } from './flows/homeFlow.js';
import { createKnockUp } from './flows/knockUp.js';
import { createMatchEditor } from './flows/matchEditor.js';
import { createPermissionFlow } from './flows/permissionFlow.js';
import { expireProfileSelection } from './flows/profileExpiry.js';
import { createSessionFlow } from './flows/sessionFlow.js';
import { createPhoneSync } from './link/phoneSync.js';
import { createJournalDeleter } from './session/closing.js';
import { createFinalizer } from './session/finalizer.js';
import { createWorkout } from './session/workout.js';
import { createOutbox } from './storage/outbox.js';
import { createSettingsStore } from './storage/settingsStore.js';
import { createStorageCheck } from './storage/storageCheck.js';
import { createStyleStore } from './storage/styleStore.js';

/** Creates the app's components from launchEvent. clock holds the time of the current event. */
export function createModel(launchEvent, { effects, clock, t }) {
  const { files } = launchEvent;
  const device = createDevice(launchEvent, effects);
  const settings = createSettingsStore(files, { effects, clock });
  const styles = createStyleStore(files, { effects, settings });
  const outbox = createOutbox(files, { effects, clock });
  const services = {
    effects,
    clock,
    t,
    device,
    settings,
    styles,
    outbox,
    journalDeleter: createJournalDeleter(),
    storageCheck: createStorageCheck(effects),
    workout: createWorkout({ effects, device }),
    permissionFlow: createPermissionFlow({ effects, device }),
  };
  const finalizer = createFinalizer(services);
  const phoneSync = createPhoneSync({ ...services, finalizer });
  const sessionFlow = createSessionFlow(files, { ...services, finalizer });
  const knockUp = createKnockUp(services);
  services.storageCheck.checkFreeSpace();

  /** Runs after each event that changed the state. */
  function runBackgroundWork() {
    sessionFlow.checkTimeouts();
    sessionFlow.logMotionStatus();
    expireProfileSelection(services);
    const isPlaying = sessionFlow.isPlaying();
    // Derived from the state, so that no exit path can leave ticks or sensors running.
    device.syncHardware({
      isTicking: sessionFlow.hasActiveSession() || knockUp.isRunning(), isSensing: isPlaying,
    });
    // Retries wait for the end of play, to save battery.
    if (isPlaying) return;
    finalizer.retryDueSessions();
    phoneSync.runDueWork();
  }

  return {
    ...services,
    finalizer,
    phoneSync,
    sessionFlow,
    knockUp,
    homeFlow: createHomeFlow({ ...services, sessionFlow }),
    matchEditor: createMatchEditor({ sessionFlow, settings }),
    runBackgroundWork,
  };
}
