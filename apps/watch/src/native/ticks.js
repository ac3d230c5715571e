import { NativeModules } from 'react-native';

const { TinlessSession } = NativeModules;

let ticksStopped = Promise.resolve();
let resolveTicksStopped = null;

export function waitUntilTicksStop() {
  return ticksStopped;
}

/** Starts the ticks first, so that they run in the foreground even if startService rejects. */
export async function startTicks({ intervalMs }) {
  ticksStopped = new Promise((resolve) => { resolveTicksStopped = resolve; });
  await TinlessSession.startTicks(intervalMs);
  await TinlessSession.startService();
}

export function stopTicks() {
  resolveTicksStopped?.();
  return TinlessSession.stopTicks();
}
