// winner is NULL unless kind is 'rally', and change holds JSON. convertReleasedSessions moves the
// rows out of releasedPoints, which then stays empty.
export default [
  'ALTER TABLE points RENAME TO releasedPoints',
  `CREATE TABLE points (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    gameId TEXT NOT NULL,
    seq INTEGER NOT NULL,
    kind TEXT NOT NULL,
    winner TEXT,
    change TEXT NOT NULL,
    server TEXT NOT NULL,
    box TEXT NOT NULL,
    undone INTEGER NOT NULL,
    scoredAt INTEGER NOT NULL,
    PRIMARY KEY (sessionId, position)
  ) WITHOUT ROWID`,
];
