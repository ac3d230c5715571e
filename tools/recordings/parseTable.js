// This build of csv-parse brings its own Buffer, so it runs in the preview as well as in Node.
import { parse } from 'csv-parse/browser/esm/sync';

/** Returns the rows of CSV text as { fields, lineNumber }, after checking its header. */
export function parseTable(text, fileName, columnNames) {
  const [header, ...rows] = parse(text, {
    bom: true, trim: true, info: true, skip_empty_lines: true, relax_column_count: true,
  });
  if (header?.record.join() !== columnNames.join()) {
    throw new Error(`${fileName}:1: the header must be ${columnNames.join()}`);
  }
  return rows.map(({ record, info }) => {
    if (record.length !== columnNames.length) {
      throw new Error(`${fileName}:${info.lines}: expected ${columnNames.length} fields, received ${record.length}`);
    }
    return { fields: record, lineNumber: info.lines };
  });
}
