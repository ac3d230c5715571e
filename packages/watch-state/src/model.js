import { createDevice } from './device.js';
import { createHomeFlow } from './flows/homeFlow.js';
import { createSessionFlow } from './flows/sessionFlow.js';
import { createFinalizer } from './session/finalizer.js';
import { createOutbox } from './storage/outbox.js';
import { createSettingsStore } from './storage/settingsStore.js';
import { createStyleStore } from './storage/styleStore.js';

/** Builds the parts of the app from the launch event. clock holds the time of the current event. */
export function createModel(launchEvent, { effects, clock, t }) {
  const { files } = launchEvent;
  const device = createDevice(launchEvent, effects);
  const settings = createSettingsStore(files, { effects, clock });
  const styles = createStyleStore(files, { effects, settings });
  const outbox = createOutbox(files, { effects, clock });
  const services = {
    effects, clock, t, device, settings, styles, outbox,
  };
  const finalizer = createFinalizer(services);
  const sessionFlow = createSessionFlow(files, { ...services, finalizer });
  const homeFlow = createHomeFlow({ ...services, sessionFlow });

  function runBackgroundWork() {
    const isRecording = sessionFlow.isRecording();
    device.syncHardware({ isSessionOpen: sessionFlow.isSessionOpen(), isRecording });
    // Retries wait for the end of play, to spare the battery.
    if (isRecording) return;
    finalizer.retryDueSessions();
    outbox.sendDueSessions();
  }

  return {
    ...services, finalizer, sessionFlow, homeFlow, runBackgroundWork,
  };
}
