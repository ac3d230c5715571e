// sourceSessionId has no foreign key: a restore stores the focus before its sessions.
// baseline holds JSON.
export default [
  `CREATE TABLE focuses (
    profileId TEXT PRIMARY KEY NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    shotType TEXT NOT NULL,
    strokeSide TEXT NOT NULL,
    measurement TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    sourceSessionId TEXT,
    isOverhead INTEGER NOT NULL,
    baseline TEXT NOT NULL
  )`,
];
