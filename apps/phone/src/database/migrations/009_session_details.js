// playIntervals, drill and gameScores hold JSON. convertReleasedSessions replaces the defaults.
export default [
  'ALTER TABLE sessions ADD COLUMN gradingVersion INTEGER NOT NULL DEFAULT 1',
  "ALTER TABLE sessions ADD COLUMN playIntervals TEXT NOT NULL DEFAULT '[]'",
  'ALTER TABLE sessions ADD COLUMN playedMs INTEGER NOT NULL DEFAULT 0',
  "ALTER TABLE sessions ADD COLUMN drill TEXT NOT NULL DEFAULT 'null'",
  'ALTER TABLE sessions ADD COLUMN retiredPlayer TEXT',
  "ALTER TABLE sessions ADD COLUMN gameScores TEXT NOT NULL DEFAULT '[]'",
  'ALTER TABLE sessions ADD COLUMN meanScore REAL',
];
