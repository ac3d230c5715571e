import { chunk } from 'simple-statistics';
import { RECORDING_COLUMNS } from './parseRecording.js';

/** Returns flat samples as the text of a CSV recording. */
export function formatRecording(samples) {
  return [RECORDING_COLUMNS, ...chunk(samples, RECORDING_COLUMNS.length)]
    .map((row) => `${row.join()}\n`)
    .join('');
}
