import { createStyleContribution, getChecksum, getLearnedAt } from '@tinless/core';

export { getPlayerStyle } from './styleSnapshots.js';

/** Foreign keys delete the styles of sessions and students. These delete the owner's. */
export const DELETE_STYLES_STATEMENTS = [
  ['DELETE FROM inheritedStyles', []],
  ['DELETE FROM styleSnapshots', []],
];

/** Returns the statements that store a record's style contribution, after its session row. */
export function createSessionStyleStatements({
  session, swings, profileState, styleContribution, learnedAt,
}) {
  if (swings.length === 0) return [];
  const { drillType, gradingVersion } = session;
  const playedAt = Math.min(session.startedAt, Date.now());
  return [[
    'INSERT OR REPLACE INTO sessionStyles (sessionId, learnedAt, contribution) VALUES (?, ?, ?)',
    [
      session.id,
      learnedAt ?? getLearnedAt(playedAt, profileState?.styleResetAt ?? 0),
      JSON.stringify(
        styleContribution ?? createStyleContribution({ swings, drillType, gradingVersion }),
      ),
    ],
  ]];
}

/** Returns the styleContribution and learnedAt of a record, both null for a session with none. */
export async function getSessionStyle(database, sessionId) {
  const [row] = await database.executeSql(
    'SELECT learnedAt, contribution FROM sessionStyles WHERE sessionId = ?',
    [sessionId],
  );
  if (!row) return { styleContribution: null, learnedAt: null };
  return { styleContribution: JSON.parse(row.contribution), learnedAt: row.learnedAt };
}

/** Returns the idempotent statements that store style parts from a watch or a backup. */
export function createInheritedStyleStatements(profileId, parts) {
  return parts.map((part) => [
    `INSERT OR IGNORE INTO inheritedStyles
      (profileId, id, learnedAt, includesVersion1Sessions, sessionKeys, contribution)
      SELECT id, ?, ?, ?, ?, ? FROM profiles WHERE id = ?`,
    [
      `inherited:${getChecksum(part.sessionKeys)}`,
      part.learnedAt,
      Number(part.includesVersion1Sessions),
      JSON.stringify(part.sessionKeys),
      JSON.stringify(part.contribution),
      profileId,
    ],
  ]);
}

/** Returns the style parts of profileId that no stored session supplies, for a backup. */
export async function listInheritedStyles(database, profileId) {
  const rows = await database.executeSql(
    `SELECT learnedAt, includesVersion1Sessions, sessionKeys, contribution FROM inheritedStyles
      WHERE profileId = ? ORDER BY id`,
    [profileId],
  );
  return rows.map((row) => ({
    sessionKeys: JSON.parse(row.sessionKeys),
    learnedAt: row.learnedAt,
    includesVersion1Sessions: row.includesVersion1Sessions === 1,
    contribution: JSON.parse(row.contribution),
  }));
}

/** Returns the statements that raise styleResetAt to nowMs, or above every stored learnedAt. */
export function createStyleResetStatements(profileId, nowMs) {
  return [
    [
      `UPDATE profiles SET styleResetAt = MAX(?2, styleResetAt + 1, (
        SELECT IFNULL(MAX(learnedAt), 0) FROM sessionStyles
          JOIN sessions ON sessions.id = sessionId WHERE profileId = ?1
      )) WHERE id = ?1`,
      [profileId, nowMs],
    ],
    ['DELETE FROM inheritedStyles WHERE profileId = ?', [profileId]],
  ];
}
