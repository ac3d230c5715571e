import {
  createStyleContribution, createStylePart, getChecksum, getLearnedAt, subtractStyleParts,
} from '@tinless/core';

/**
 * Foreign keys delete the styles of sessions and students. These delete the owner's. An inherited
 * part keeps its keys, with a learnedAt of 0, so that the watch drops its copy.
 */
export const DELETE_STYLES_STATEMENTS = [
  ["UPDATE inheritedStyles SET learnedAt = 0, contribution = 'null'", []],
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

const getInheritedId = (part) => `inherited:${getChecksum(part.sessionKeys)}`;

/** Returns the idempotent statements that store style parts from a watch or a backup. */
export function createInheritedStyleStatements(profileId, parts) {
  return parts.flatMap((part) => [
    [
      'DELETE FROM inheritedStyles WHERE profileId = ? AND id = ? AND learnedAt = 0',
      [profileId, getInheritedId(part)],
    ],
    [
      `INSERT OR IGNORE INTO inheritedStyles
        (profileId, id, learnedAt, includesVersion1Sessions, sessionKeys, contribution)
        SELECT id, ?, ?, ?, ?, ? FROM profiles WHERE id = ?`,
      [
        getInheritedId(part),
        part.learnedAt,
        Number(part.includesVersion1Sessions),
        JSON.stringify(part.sessionKeys),
        JSON.stringify(part.contribution),
        profileId,
      ],
    ],
  ]);
}

export async function listInheritedStyles(database, profileId) {
  const rows = await database.executeSql(
    `SELECT learnedAt, includesVersion1Sessions, sessionKeys, contribution FROM inheritedStyles
      WHERE profileId = ? AND learnedAt > 0 ORDER BY id`,
    [profileId],
  );
  return rows.map((row) => ({
    sessionKeys: JSON.parse(row.sessionKeys),
    learnedAt: row.learnedAt,
    includesVersion1Sessions: row.includesVersion1Sessions === 1,
    contribution: JSON.parse(row.contribution),
  }));
}

function createSubtractionStatements(profileId, part, sessionParts) {
  const keys = new Set(part.sessionKeys);
  const storedParts = sessionParts.filter(({ sessionKeys: [key] }) => keys.has(key));
  const remainder = subtractStyleParts(part, storedParts);
  return [
    ['DELETE FROM inheritedStyles WHERE profileId = ? AND id = ?', [profileId, getInheritedId(part)]],
    ...createInheritedStyleStatements(profileId, remainder.sessionKeys.length ? [remainder] : []),
  ];
}

/**
 * Removes the stored sessions from the inherited parts that include them, while their contributions
 * are known, so that a later delete leaves the rest. Returns whether any part changed.
 */
export async function subtractStoredSessions(database, styleIndex, profiles) {
  const storedKeys = new Set(styleIndex.sessionParts.flatMap((part) => part.sessionKeys));
  const canSubtract = (part, { styleResetAt }) => part.learnedAt > styleResetAt
    && !part.includesVersion1Sessions
    && part.sessionKeys.some((key) => storedKeys.has(key));
  const affectedProfiles = profiles.filter((profile) => styleIndex.inheritedParts
    .some((part) => part.profileId === profile.id && canSubtract(part, profile)));
  if (affectedProfiles.length === 0) return false;

  const rows = await database.executeSql('SELECT sessionId, learnedAt, contribution FROM sessionStyles');
  const sessionParts = rows
    .map((row) => createStylePart(row.sessionId, row.learnedAt, JSON.parse(row.contribution)));
  for (const profile of affectedProfiles) {
    const parts = await listInheritedStyles(database, profile.id);
    await database.sqlBatch(parts
      .filter((part) => canSubtract(part, profile))
      .flatMap((part) => createSubtractionStatements(profile.id, part, sessionParts)));
  }
  return true;
}

/** Returns the statement that makes a session count for profileId despite an earlier reset. */
export function createStyleMoveStatement({ sessionId, profileId }) {
  return [
    `UPDATE sessionStyles
      SET learnedAt = MAX(learnedAt, (SELECT styleResetAt + 1 FROM profiles WHERE id = ?))
      WHERE sessionId = ?`,
    [profileId, sessionId],
  ];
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
