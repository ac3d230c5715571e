// A swing refers to its session by the integer sessionKey, and its id is derived from position,
// which saves about 75 bytes a row. sessionKey is NULL until convertReleasedSessions has moved the
// session's rows out of releasedSwings, which then stays empty.
export default [
  'ALTER TABLE sessions ADD COLUMN sessionKey INTEGER',
  'CREATE UNIQUE INDEX sessionsByKey ON sessions (sessionKey)',

  'ALTER TABLE swings RENAME TO releasedSwings',
  `CREATE TABLE swings (
    sessionKey INTEGER NOT NULL REFERENCES sessions (sessionKey) ON DELETE CASCADE,
    position INTEGER NOT NULL,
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
    backswingDegrees INTEGER,
    downswingDegrees INTEGER,
    followThroughDegrees INTEGER,
    faceRotationDegrees INTEGER,
    contactElevationDegrees INTEGER,
    hesitationPercent INTEGER,
    referenceSpeed INTEGER,
    wristPath TEXT NOT NULL,
    PRIMARY KEY (sessionKey, position)
  ) WITHOUT ROWID`,

  'ALTER TABLE shotSummaries ADD COLUMN meanScore REAL',
  'ALTER TABLE shotSummaries ADD COLUMN referenceSpeed REAL',
  `CREATE TABLE measurementSummaries (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    shotType TEXT NOT NULL,
    strokeSide TEXT NOT NULL,
    measurement TEXT NOT NULL,
    swingCount INTEGER NOT NULL,
    mean REAL NOT NULL,
    standardDeviation REAL NOT NULL,
    PRIMARY KEY (sessionId, measurement, shotType, strokeSide)
  ) WITHOUT ROWID`,
];
