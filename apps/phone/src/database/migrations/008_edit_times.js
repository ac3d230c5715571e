// Each editable field gets the time of its last edit, which a merge compares. 0 is never edited,
// and 1 is edited before this migration. sessions.editedAt is the time of the last edit made on
// this phone, for the count of sessions changed since a backup.
export default [
  'ALTER TABLE profiles ADD COLUMN nameUpdatedAt INTEGER NOT NULL DEFAULT 0',
  "UPDATE profiles SET nameUpdatedAt = 1 WHERE kind = 'student' OR (kind = 'owner' AND name <> 'Me')",

  'ALTER TABLE sessions ADD COLUMN notesUpdatedAt INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE sessions ADD COLUMN opponentUpdatedAt INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE sessions ADD COLUMN profileUpdatedAt INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE sessions ADD COLUMN matchUpdatedAt INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE sessions ADD COLUMN editedAt INTEGER NOT NULL DEFAULT 0',
  "UPDATE sessions SET notesUpdatedAt = 1 WHERE notes <> ''",
  'UPDATE sessions SET opponentUpdatedAt = 1 WHERE opponentName IS NOT NULL',
  'UPDATE sessions SET profileUpdatedAt = 1 WHERE originalProfileId IS NULL',
];
