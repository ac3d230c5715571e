// This build of csv-parse brings its own Buffer, so it runs in the preview as well as in Node.
import { CsvError, parse } from 'csv-parse/browser/esm/sync';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 60;

function quoteText(text) {
  const ellipsis = text.length > MAX_QUOTED_LENGTH ? '…' : '';
  return JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH) + ellipsis);
}

/** Returns field as a number, or throws naming columnName. */
export function parseNumber(field, columnName) {
  if (!DECIMAL_PATTERN.test(field) || !Number.isFinite(Number(field))) {
    throw new Error(`${columnName} must be a number such as -1.25, received ${quoteText(field)}`);
  }
  return Number(field);
}

function findColumnIndexes(header, columnNames) {
  const names = header.map((name) => name.toLowerCase());
  return columnNames.map((columnName) => {
    const matchCount = names.filter((name) => name === columnName).length;
    if (matchCount === 1) return names.indexOf(columnName);
    const cause = matchCount === 0 ? `has no ${columnName} column` : `repeats ${columnName}`;
    throw new Error(
      `the header ${cause}: expected "${columnNames.join()}", received ${quoteText(header.join())}`,
    );
  });
}

/**
 * Calls onRow(fields, lineNumber) for each data row of CSV text, with fields in the order of
 * columnNames. Every error, including one from onRow, starts with fileName and the line.
 */
export function parseTable(text, { fileName, columnNames, onRow }) {
  let header = null;
  let columnIndexes = null;
  let lineNumber = 1;

  function readRecord(record, { lines }) {
    lineNumber = lines;
    if (!header) {
      header = record;
      columnIndexes = findColumnIndexes(header, columnNames);
    } else if (record.length === header.length) {
      onRow(columnIndexes.map((index) => record[index]), lineNumber);
    } else {
      const hint = record.length > header.length ? ' (decimals take a point, not a comma)' : '';
      throw new Error(`expected ${header.length} fields, received ${record.length}${hint}`);
    }
    return null;
  }

  try {
    parse(text, {
      bom: true,
      trim: true,
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: readRecord,
    });
  } catch (error) {
    // A syntax error, such as an unclosed quote, begins after the last record that was read.
    if (error instanceof CsvError && header) lineNumber += 1;
    throw new Error(`${fileName}:${lineNumber}: ${error.message}`, { cause: error });
  }
  if (!header) throw new Error(`${fileName}: the file is empty`);
}
