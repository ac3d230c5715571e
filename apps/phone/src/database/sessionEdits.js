import { cleanName, getNameKey } from '@tinless/core';
import { createMatchColumns, createMatchStatements } from './matchRows.js';

/** Both columns are null for a null or blank opponentName. */
export function createOpponentColumns(opponentName) {
  const name = cleanName(opponentName ?? '');
  return { opponentName: name || null, opponentKey: getNameKey(name) || null };
}

function createUpdateStatement(sessionId, valueByColumn) {
  const assignments = Object.keys(valueByColumn).map((column) => `${column} = ?`);
  return [
    `UPDATE sessions SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(valueByColumn), sessionId],
  ];
}

/** For each edit time column, returns the statements that copy its part of a session record. */
const CREATE_STATEMENTS_BY_TIME_COLUMN = {
  notesUpdatedAt: ({ session }) => [createUpdateStatement(session.id, { notes: session.notes })],
  opponentUpdatedAt: ({ session }) => [
    createUpdateStatement(session.id, createOpponentColumns(session.opponentName)),
  ],
  profileUpdatedAt: ({ session }) => [
    createUpdateStatement(session.id, { profileId: session.profileId, originalProfileId: null }),
  ],
  matchUpdatedAt: (record) => [
    createUpdateStatement(record.session.id, createMatchColumns(record)),
    ['DELETE FROM games WHERE sessionId = ?', [record.session.id]],
    ['DELETE FROM points WHERE sessionId = ?', [record.session.id]],
    ...createMatchStatements(record),
  ],
};

export const EDIT_TIME_COLUMNS = Object.keys(CREATE_STATEMENTS_BY_TIME_COLUMN);

/** Returns the statements of an edit made now. timeColumn increases even if the clock went back. */
export function createEditStatements(timeColumn, record) {
  return [
    ...CREATE_STATEMENTS_BY_TIME_COLUMN[timeColumn](record),
    [
      `UPDATE sessions SET ${timeColumn} = MAX(?1, ${timeColumn} + 1), editedAt = ?1 WHERE id = ?2`,
      [Date.now(), record.session.id],
    ],
  ];
}

/** Returns the statements that copy one edit of record, with its time in record.editTimes. */
export function createMergeStatements(timeColumn, record) {
  return [
    ...CREATE_STATEMENTS_BY_TIME_COLUMN[timeColumn](record),
    createUpdateStatement(record.session.id, { [timeColumn]: record.editTimes[timeColumn] }),
  ];
}
