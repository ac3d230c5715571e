import { parseTable } from './parseTable.js';

export const RECORDING_COLUMNS = ['time_ms', 'ax', 'ay', 'az', 'gx', 'gy', 'gz'];

/** Returns the flat samples of a CSV recording, or throws naming fileName, the line and cause. */
export function parseRecording(text, fileName) {
  return parseTable(text, fileName, RECORDING_COLUMNS).flatMap(({ fields, lineNumber }) => (
    fields.map((field, index) => {
      if (field === '' || field === 'NaN') return NaN;
      if (!Number.isFinite(Number(field))) {
        throw new Error(`${fileName}:${lineNumber}: ${RECORDING_COLUMNS[index]} must be a number, received "${field}"`);
      }
      return Number(field);
    })
  ));
}
