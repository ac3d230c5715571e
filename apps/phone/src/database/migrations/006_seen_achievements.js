// Achievements are computed from sessions on read. Only the codes already shown as new are stored.
export default [
  `CREATE TABLE seenAchievements (
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    code TEXT NOT NULL,
    PRIMARY KEY (profileId, code)
  ) WITHOUT ROWID`,
  `INSERT INTO seenAchievements SELECT profileId, code FROM achievements
    WHERE isNew = 0 AND profileId IN (SELECT profileId FROM sessions)`,
  'DROP TABLE achievements',
];
