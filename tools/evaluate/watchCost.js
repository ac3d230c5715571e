import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const SCRIPT_PATH = fileURLToPath(new URL('../benchmark/watch/printCostRatio.js', import.meta.url));

/** Returns the watch benchmark's ratio for samples, in a process without a JIT, as on a watch. */
export function measureWatchCost(samples) {
  const nodeArguments = ['--jitless', '--no-expose-wasm', SCRIPT_PATH];
  return Number(execFileSync(process.execPath, nodeArguments, { input: JSON.stringify(samples) }));
}
