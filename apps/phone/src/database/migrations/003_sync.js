export default [
  // The style contribution of each session that has swings.
  `CREATE TABLE sessionStyles (
    sessionId TEXT PRIMARY KEY NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    learnedAt INTEGER NOT NULL,
    contribution TEXT NOT NULL
  )`,
  // Style parts that a watch uploaded because this database lacked their sessions.
  `CREATE TABLE inheritedStyles (
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    learnedAt INTEGER NOT NULL,
    includesVersion1Sessions INTEGER NOT NULL,
    sessionKeys TEXT NOT NULL,
    contribution TEXT NOT NULL,
    PRIMARY KEY (profileId, id)
  )`,
  // A cache of the merge of a profile's first partCount parts, valid while checksum matches them.
  `CREATE TABLE styleSnapshots (
    profileId TEXT PRIMARY KEY NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    checksum INTEGER NOT NULL,
    isSent INTEGER NOT NULL DEFAULT 0,
    partCount INTEGER NOT NULL,
    playerStyle TEXT NOT NULL
  )`,
  // One row. While checkedRevision equals revision, every row of styleSnapshots is valid.
  'CREATE TABLE styleRevision (revision INTEGER NOT NULL, checkedRevision INTEGER NOT NULL)',
  'INSERT INTO styleRevision (revision, checkedRevision) VALUES (0, 0)',
  `CREATE TRIGGER sessionStyleInserted AFTER INSERT ON sessionStyles
    BEGIN UPDATE styleRevision SET revision = revision + 1; END`,
  `CREATE TRIGGER sessionStyleDeleted AFTER DELETE ON sessionStyles
    BEGIN UPDATE styleRevision SET revision = revision + 1; END`,
  `CREATE TRIGGER sessionStyleMoved AFTER UPDATE OF profileId ON sessions
    BEGIN UPDATE styleRevision SET revision = revision + 1; END`,
  `CREATE TRIGGER inheritedStyleInserted AFTER INSERT ON inheritedStyles
    BEGIN UPDATE styleRevision SET revision = revision + 1; END`,
  `CREATE TRIGGER styleReset AFTER UPDATE OF styleResetAt ON profiles
    BEGIN UPDATE styleRevision SET revision = revision + 1; END`,

  // Lets the watch tell a deleted profile from one that a reinstalled phone has never had.
  'CREATE TABLE profileTombstones (profileId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
  `CREATE TRIGGER profileDeleted AFTER DELETE ON profiles BEGIN
    INSERT OR IGNORE INTO profileTombstones (profileId) VALUES (OLD.id);
  END`,

  // Inbox files that could not be imported. schemaVersion is NULL for an invalid file.
  `CREATE TABLE refusedSessions (
    sessionId TEXT PRIMARY KEY NOT NULL,
    schemaVersion INTEGER,
    isDismissed INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,

  // One row: the transfer version of the newest document from a watch, or NULL before the first.
  'CREATE TABLE watchVersion (transferVersion INTEGER, writtenAt INTEGER NOT NULL)',
  `INSERT INTO watchVersion (transferVersion, writtenAt)
    VALUES ((SELECT 1 FROM sessions WHERE originalProfileId IS NOT NULL LIMIT 1), 0)`,
];
