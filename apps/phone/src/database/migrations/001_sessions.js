// Columns have the names of their JavaScript fields. A child row is keyed by its session and its
// position in the record, so that one session's rows are stored together and in order.
// opponentKey is getNameKey(opponentName), because SQLite folds the case of ASCII letters only.
// originalProfileId is the profileId that a session arrived with, so that a restore can move it out
// of the unassigned profile. A move sets it to NULL.
// notes takes NULL as '', because the iOS driver may bind an empty string as NULL.
export default [
  `CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    skillLevel TEXT NOT NULL,
    skillLevelUpdatedAt INTEGER NOT NULL DEFAULT 0,
    styleResetAt INTEGER NOT NULL DEFAULT 0,
    baselines TEXT NOT NULL DEFAULT '[]',
    baselinesUpdatedAt INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    sessionCount INTEGER NOT NULL DEFAULT 0
  )`,
  `INSERT INTO profiles (id, name, skillLevel, createdAt)
    VALUES ('owner', 'Me', 'intermediate', 0)`,

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    originalProfileId TEXT,
    kind TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    importedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    weekIndex INTEGER NOT NULL,
    skillLevel TEXT NOT NULL,
    qualityScore INTEGER,
    avgSpeed REAL,
    consistency REAL,
    avgHeartRate REAL,
    calories REAL,
    healthWorkoutId TEXT,
    healthState TEXT NOT NULL,
    matchFormat TEXT NOT NULL,
    matchResult TEXT,
    drillType TEXT,
    opponentName TEXT,
    opponentKey TEXT,
    notes TEXT NOT NULL ON CONFLICT REPLACE DEFAULT '',
    syncState TEXT NOT NULL,
    swingCount INTEGER NOT NULL,
    greenCount INTEGER NOT NULL,
    yellowCount INTEGER NOT NULL,
    redCount INTEGER NOT NULL,
    smoothnessScore INTEGER,
    speedScore INTEGER,
    followThroughScore INTEGER,
    maxSpeed REAL,
    topShotType TEXT,
    myGameCount INTEGER NOT NULL,
    oppGameCount INTEGER NOT NULL
  )`,
  'CREATE INDEX sessionsByTime ON sessions (startedAt, id)',
  'CREATE INDEX sessionsByProfile ON sessions (profileId, startedAt, id)',
  'CREATE INDEX sessionsByImportTime ON sessions (importedAt)',
  'CREATE INDEX sessionsByHealthState ON sessions (healthState, profileId)',

  `CREATE TABLE heartRates (
    sessionId TEXT PRIMARY KEY NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    samples TEXT NOT NULL
  )`,
  `CREATE TABLE shotSummaries (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    shotType TEXT NOT NULL,
    swingCount INTEGER NOT NULL,
    greenCount INTEGER NOT NULL,
    yellowCount INTEGER NOT NULL,
    redCount INTEGER NOT NULL,
    qualityScore INTEGER NOT NULL,
    avgSpeed REAL NOT NULL,
    consistency REAL,
    smoothnessScore INTEGER NOT NULL,
    speedScore INTEGER NOT NULL,
    followThroughScore INTEGER NOT NULL,
    PRIMARY KEY (sessionId, shotType)
  ) WITHOUT ROWID`,
  `CREATE TABLE swings (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    t INTEGER NOT NULL,
    type TEXT NOT NULL,
    strokeSide TEXT NOT NULL,
    confidence REAL NOT NULL,
    grade TEXT NOT NULL,
    score INTEGER NOT NULL,
    smoothnessScore INTEGER NOT NULL,
    speedScore INTEGER NOT NULL,
    followThroughScore INTEGER NOT NULL,
    peakSpeed REAL NOT NULL,
    wristPath TEXT NOT NULL,
    PRIMARY KEY (sessionId, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE games (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    gameIndex INTEGER NOT NULL,
    myPoints INTEGER NOT NULL,
    oppPoints INTEGER NOT NULL,
    winner TEXT,
    PRIMARY KEY (sessionId, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE points (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    gameId TEXT NOT NULL,
    seq INTEGER NOT NULL,
    winner TEXT NOT NULL,
    server TEXT NOT NULL,
    box TEXT NOT NULL,
    undone INTEGER NOT NULL,
    scoredAt INTEGER NOT NULL,
    PRIMARY KEY (sessionId, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE tips (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    shotType TEXT NOT NULL,
    level TEXT NOT NULL,
    text TEXT NOT NULL,
    code TEXT NOT NULL,
    parameters TEXT NOT NULL,
    PRIMARY KEY (sessionId, position)
  ) WITHOUT ROWID`,

  // A tombstone stops the watch from delivering a deleted session again.
  'CREATE TABLE tombstones (sessionId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
  `CREATE TRIGGER sessionInserted AFTER INSERT ON sessions BEGIN
    DELETE FROM tombstones WHERE sessionId = NEW.id;
    UPDATE profiles SET sessionCount = sessionCount + 1 WHERE id = NEW.profileId;
  END`,
  `CREATE TRIGGER sessionDeleted AFTER DELETE ON sessions BEGIN
    INSERT INTO tombstones (sessionId) VALUES (OLD.id);
    UPDATE profiles SET sessionCount = sessionCount - 1 WHERE id = OLD.profileId;
  END`,
  `CREATE TRIGGER sessionMoved AFTER UPDATE OF profileId ON sessions BEGIN
    UPDATE profiles SET sessionCount = sessionCount - 1 WHERE id = OLD.profileId;
    UPDATE profiles SET sessionCount = sessionCount + 1 WHERE id = NEW.profileId;
  END`,
];
