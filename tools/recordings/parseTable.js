import Papa from 'papaparse';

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
  let lineNumber = 0;

  function readRow({ data, errors }) {
    lineNumber += 1;
    const quoteError = errors.find((error) => error.type === 'Quotes');
    if (quoteError) throw new Error(quoteError.message);
    const fields = data.map((field) => field.trim());
    if (fields.every((field) => field === '')) return;
    if (!header) {
      header = fields;
      columnIndexes = findColumnIndexes(header, columnNames);
    } else if (fields.length === header.length) {
      onRow(columnIndexes.map((index) => fields[index]), lineNumber);
    } else {
      const hint = fields.length > header.length ? ' (decimals take a point, not a comma)' : '';
      throw new Error(`expected ${header.length} fields, received ${fields.length}${hint}`);
    }
  }

  try {
    Papa.parse(text.replace(/\r\n?/g, '\n'), {
      delimiter: text.match(/[,;\t]/)?.[0] ?? ',', newline: '\n', step: readRow,
    });
  } catch (error) {
    throw new Error(`${fileName}:${lineNumber}: ${error.message}`, { cause: error });
  }
  if (!header) throw new Error(`${fileName}: the file is empty`);
}
