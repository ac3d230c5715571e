import { checkUnits } from './checkUnits.js';
import { parseNumber, parseTable } from './parseTable.js';

export const RECORDING_COLUMNS = ['time_ms', 'ax', 'ay', 'az', 'gx', 'gy', 'gz'];

const MISSING_VALUE_PATTERN = /^(nan|null|)$/i;

function parseField(field, columnIndex) {
  if (MISSING_VALUE_PATTERN.test(field)) return NaN;
  return parseNumber(field, RECORDING_COLUMNS[columnIndex]);
}

/** Returns the message for a missing value or a non-increasing time_ms in sample, or null. */
function findSensorFault(sample, previousTimeMs) {
  if (sample.includes(NaN)) {
    const missingColumns = RECORDING_COLUMNS.filter((_, index) => Number.isNaN(sample[index]));
    return `no value for ${missingColumns.join(', ')}`;
  }
  if (sample[0] <= previousTimeMs) {
    return `time_ms must increase, received ${sample[0]} after ${previousTimeMs}`;
  }
  return null;
}

/**
 * Returns the flat samples of a CSV recording, or throws naming fileName, the line and the cause.
 * Rows that a faulty sensor produces are kept for the pipeline to handle, and each is described
 * to onWarning.
 */
export function parseRecording(text, fileName, onWarning = () => {}) {
  const samples = [];
  let previousTimeMs = -Infinity;
  parseTable(text, {
    fileName,
    columnNames: RECORDING_COLUMNS,
    onRow(fields, lineNumber) {
      const sample = fields.map(parseField);
      const fault = findSensorFault(sample, previousTimeMs);
      if (fault) onWarning(`${fileName}:${lineNumber}: ${fault}`);
      [previousTimeMs] = sample;
      samples.push(...sample);
    },
  });
  if (samples.length === 0) throw new Error(`${fileName}: the file has a header but no samples`);
  checkUnits(samples, fileName);
  return samples;
}
