import { NativeModules } from 'react-native';

const { TinlessSession } = NativeModules;

let ticksStopped = Promise.resolve();
let resolveTicksStopped = null;

export function waitUntilTicksStop() {
  return ticksStopped;
}

/** The ticks start first, so that they run on screen even if the system refuses the service. */
export async function startTicks({ intervalMs }) {
  ticksStopped = new Promise((resolve) => { resolveTicksStopped = resolve; });
  await TinlessSession.startTicks(intervalMs);
  await TinlessSession.startService();
}

export function stopTicks() {
  resolveTicksStopped?.();
  return TinlessSession.stopTicks();
}
