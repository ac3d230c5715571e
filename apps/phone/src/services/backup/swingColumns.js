import { addSwingIds, SWING_COLUMNS } from '../../database/swings.js';

/** Returns one array for each of SWING_COLUMNS, so that JSON has each field name only once. */
export function convertSwingsToColumns(swings) {
  return Object.fromEntries(
    SWING_COLUMNS.map((column) => [column, swings.map((swing) => swing[column])]),
  );
}

/** The inverse of convertSwingsToColumns. A missing array leaves its field undefined. */
export function convertColumnsToSwings(valuesByColumn, sessionId) {
  const swings = valuesByColumn.t.map((_, index) => {
    const swing = {};
    for (const column of SWING_COLUMNS) swing[column] = valuesByColumn[column]?.[index];
    return swing;
  });
  return addSwingIds(swings, sessionId);
}
