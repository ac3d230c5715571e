// Adds achievements, and totals maintained by triggers. Later migrations drop both.
export default [
  `CREATE TABLE achievements (
    id TEXT PRIMARY KEY NOT NULL,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    code TEXT NOT NULL,
    unlockedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL DEFAULT 0,
    isNew INTEGER NOT NULL DEFAULT 0,
    isDateStale INTEGER NOT NULL DEFAULT 0,
    UNIQUE (profileId, code)
  )`,
  `CREATE TABLE profileTotals (
    profileId TEXT PRIMARY KEY NOT NULL,
    sessionCount INTEGER NOT NULL DEFAULT 0,
    swingCount INTEGER NOT NULL DEFAULT 0,
    greenCount INTEGER NOT NULL DEFAULT 0,
    minuteCount INTEGER NOT NULL DEFAULT 0,
    drillCount INTEGER NOT NULL DEFAULT 0,
    winCount INTEGER NOT NULL DEFAULT 0,
    straightGamesWinCount INTEGER NOT NULL DEFAULT 0,
    decidingGameWinCount INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  `CREATE VIEW sessionAmounts AS SELECT profileId, startedAt, utcOffsetMinutes,
    (1) AS sessionCount,
    (sessions.swingCount) AS swingCount,
    (sessions.greenCount) AS greenCount,
    (CAST(ROUND((sessions.endedAt - sessions.startedAt) / 60000.0) AS INTEGER)) AS minuteCount,
    (sessions.drillType IS NOT NULL) AS drillCount,
    (sessions.matchResult IS 'won') AS winCount,
    (sessions.matchResult IS 'won' AND sessions.oppGameCount = 0) AS straightGamesWinCount,
    (sessions.matchResult IS 'won' AND sessions.oppGameCount = sessions.myGameCount - 1)
      AS decidingGameWinCount
    FROM sessions`,
  `CREATE TABLE weekRuns (
    profileId TEXT NOT NULL,
    firstWeekIndex INTEGER NOT NULL,
    lastWeekIndex INTEGER NOT NULL,
    PRIMARY KEY (profileId, lastWeekIndex, firstWeekIndex)
  )`,
  'CREATE INDEX weekRunsByLength ON weekRuns (profileId, lastWeekIndex - firstWeekIndex)',
  `CREATE TABLE opponentRecords (
    profileId TEXT NOT NULL,
    opponentKey TEXT NOT NULL,
    opponentName TEXT NOT NULL,
    lastPlayedAt INTEGER,
    matchCount INTEGER NOT NULL DEFAULT 0,
    winCount INTEGER NOT NULL DEFAULT 0,
    lossCount INTEGER NOT NULL DEFAULT 0,
    myGameCount INTEGER NOT NULL DEFAULT 0,
    oppGameCount INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (profileId, opponentKey)
  )`,
  'CREATE INDEX opponentRecordsByTime ON opponentRecords (profileId, lastPlayedAt)',
  'CREATE INDEX sessionsByWeek ON sessions (profileId, weekIndex, startedAt)',
  'CREATE INDEX sessionsByQuality ON sessions (profileId, qualityScore, swingCount)',
  'CREATE INDEX sessionsByOpponent ON sessions (profileId, opponentKey, startedAt)',
  `CREATE TRIGGER progressAdded AFTER INSERT ON sessions BEGIN
    INSERT INTO profileTotals (profileId) SELECT NEW.profileId
      WHERE NOT EXISTS (SELECT 1 FROM profileTotals WHERE profileId = NEW.profileId);
    UPDATE profileTotals SET
      sessionCount = sessionCount + (1),
      swingCount = swingCount + (NEW.swingCount),
      greenCount = greenCount + (NEW.greenCount),
      minuteCount = minuteCount
        + (CAST(ROUND((NEW.endedAt - NEW.startedAt) / 60000.0) AS INTEGER)),
      drillCount = drillCount + (NEW.drillType IS NOT NULL),
      winCount = winCount + (NEW.matchResult IS 'won'),
      straightGamesWinCount = straightGamesWinCount
        + (NEW.matchResult IS 'won' AND NEW.oppGameCount = 0),
      decidingGameWinCount = decidingGameWinCount
        + (NEW.matchResult IS 'won' AND NEW.oppGameCount = NEW.myGameCount - 1)
      WHERE profileId = NEW.profileId;
    INSERT INTO opponentRecords (profileId, opponentKey, opponentName)
      SELECT NEW.profileId, NEW.opponentKey, NEW.opponentName WHERE NEW.opponentKey IS NOT NULL
        AND NOT EXISTS (SELECT 1 FROM opponentRecords
          WHERE profileId = NEW.profileId AND opponentKey = NEW.opponentKey);
    UPDATE opponentRecords SET
      matchCount = matchCount + (1),
      winCount = winCount + (NEW.matchResult IS 'won'),
      lossCount = lossCount + (NEW.matchResult IS 'lost'),
      myGameCount = myGameCount + (NEW.myGameCount),
      oppGameCount = oppGameCount + (NEW.oppGameCount),
      opponentName = NEW.opponentName,
      lastPlayedAt = (SELECT MAX(startedAt) FROM sessions
        WHERE profileId = NEW.profileId AND opponentKey = NEW.opponentKey)
      WHERE profileId = NEW.profileId AND opponentKey = NEW.opponentKey;
    INSERT INTO weekRuns SELECT NEW.profileId,
      COALESCE((SELECT firstWeekIndex FROM weekRuns
        WHERE profileId = NEW.profileId AND lastWeekIndex = NEW.weekIndex - 1), NEW.weekIndex),
      COALESCE((SELECT lastWeekIndex FROM weekRuns
        WHERE profileId = NEW.profileId AND lastWeekIndex > NEW.weekIndex
        AND firstWeekIndex = NEW.weekIndex + 1), NEW.weekIndex)
      WHERE NOT EXISTS (SELECT 1 FROM weekRuns
        WHERE profileId = NEW.profileId AND NEW.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex);
    DELETE FROM weekRuns
      WHERE profileId = NEW.profileId AND lastWeekIndex = NEW.weekIndex - 1;
    DELETE FROM weekRuns
      WHERE profileId = NEW.profileId AND lastWeekIndex > NEW.weekIndex
        AND firstWeekIndex = NEW.weekIndex + 1;
    UPDATE achievements SET isDateStale = 1
      WHERE profileId = NEW.profileId AND unlockedAt > NEW.startedAt;
  END`,
  `CREATE TRIGGER progressRemoved AFTER DELETE ON sessions BEGIN
    UPDATE profileTotals SET
      sessionCount = sessionCount - (1),
      swingCount = swingCount - (OLD.swingCount),
      greenCount = greenCount - (OLD.greenCount),
      minuteCount = minuteCount
        - (CAST(ROUND((OLD.endedAt - OLD.startedAt) / 60000.0) AS INTEGER)),
      drillCount = drillCount - (OLD.drillType IS NOT NULL),
      winCount = winCount - (OLD.matchResult IS 'won'),
      straightGamesWinCount = straightGamesWinCount
        - (OLD.matchResult IS 'won' AND OLD.oppGameCount = 0),
      decidingGameWinCount = decidingGameWinCount
        - (OLD.matchResult IS 'won' AND OLD.oppGameCount = OLD.myGameCount - 1)
      WHERE profileId = OLD.profileId;
    DELETE FROM profileTotals WHERE profileId = OLD.profileId AND sessionCount = 0;
    UPDATE opponentRecords SET
      matchCount = matchCount - (1),
      winCount = winCount - (OLD.matchResult IS 'won'),
      lossCount = lossCount - (OLD.matchResult IS 'lost'),
      myGameCount = myGameCount - (OLD.myGameCount),
      oppGameCount = oppGameCount - (OLD.oppGameCount),
      lastPlayedAt = (SELECT MAX(startedAt) FROM sessions
        WHERE profileId = OLD.profileId AND opponentKey = OLD.opponentKey)
      WHERE profileId = OLD.profileId AND opponentKey = OLD.opponentKey;
    DELETE FROM opponentRecords
      WHERE profileId = OLD.profileId AND opponentKey = OLD.opponentKey AND matchCount = 0;
    INSERT INTO weekRuns SELECT profileId, firstWeekIndex, OLD.weekIndex - 1 FROM weekRuns
      WHERE profileId = OLD.profileId AND OLD.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex
        AND NOT EXISTS (SELECT 1 FROM sessions
          WHERE profileId = OLD.profileId AND weekIndex = OLD.weekIndex)
        AND firstWeekIndex < OLD.weekIndex;
    INSERT INTO weekRuns SELECT profileId, OLD.weekIndex + 1, lastWeekIndex FROM weekRuns
      WHERE profileId = OLD.profileId AND OLD.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex
        AND NOT EXISTS (SELECT 1 FROM sessions
          WHERE profileId = OLD.profileId AND weekIndex = OLD.weekIndex)
        AND lastWeekIndex > OLD.weekIndex;
    DELETE FROM weekRuns
      WHERE profileId = OLD.profileId AND OLD.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex
        AND NOT EXISTS (SELECT 1 FROM sessions
          WHERE profileId = OLD.profileId AND weekIndex = OLD.weekIndex);
  END`,
  `CREATE TRIGGER progressMoved AFTER UPDATE OF profileId ON sessions BEGIN
    UPDATE profileTotals SET
      sessionCount = sessionCount - (1),
      swingCount = swingCount - (OLD.swingCount),
      greenCount = greenCount - (OLD.greenCount),
      minuteCount = minuteCount
        - (CAST(ROUND((OLD.endedAt - OLD.startedAt) / 60000.0) AS INTEGER)),
      drillCount = drillCount - (OLD.drillType IS NOT NULL),
      winCount = winCount - (OLD.matchResult IS 'won'),
      straightGamesWinCount = straightGamesWinCount
        - (OLD.matchResult IS 'won' AND OLD.oppGameCount = 0),
      decidingGameWinCount = decidingGameWinCount
        - (OLD.matchResult IS 'won' AND OLD.oppGameCount = OLD.myGameCount - 1)
      WHERE profileId = OLD.profileId;
    DELETE FROM profileTotals WHERE profileId = OLD.profileId AND sessionCount = 0;
    INSERT INTO weekRuns SELECT profileId, firstWeekIndex, OLD.weekIndex - 1 FROM weekRuns
      WHERE profileId = OLD.profileId AND OLD.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex
        AND NOT EXISTS (SELECT 1 FROM sessions
          WHERE profileId = OLD.profileId AND weekIndex = OLD.weekIndex)
        AND firstWeekIndex < OLD.weekIndex;
    INSERT INTO weekRuns SELECT profileId, OLD.weekIndex + 1, lastWeekIndex FROM weekRuns
      WHERE profileId = OLD.profileId AND OLD.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex
        AND NOT EXISTS (SELECT 1 FROM sessions
          WHERE profileId = OLD.profileId AND weekIndex = OLD.weekIndex)
        AND lastWeekIndex > OLD.weekIndex;
    DELETE FROM weekRuns
      WHERE profileId = OLD.profileId AND OLD.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex
        AND NOT EXISTS (SELECT 1 FROM sessions
          WHERE profileId = OLD.profileId AND weekIndex = OLD.weekIndex);
    INSERT INTO profileTotals (profileId) SELECT NEW.profileId
      WHERE NOT EXISTS (SELECT 1 FROM profileTotals WHERE profileId = NEW.profileId);
    UPDATE profileTotals SET
      sessionCount = sessionCount + (1),
      swingCount = swingCount + (NEW.swingCount),
      greenCount = greenCount + (NEW.greenCount),
      minuteCount = minuteCount
        + (CAST(ROUND((NEW.endedAt - NEW.startedAt) / 60000.0) AS INTEGER)),
      drillCount = drillCount + (NEW.drillType IS NOT NULL),
      winCount = winCount + (NEW.matchResult IS 'won'),
      straightGamesWinCount = straightGamesWinCount
        + (NEW.matchResult IS 'won' AND NEW.oppGameCount = 0),
      decidingGameWinCount = decidingGameWinCount
        + (NEW.matchResult IS 'won' AND NEW.oppGameCount = NEW.myGameCount - 1)
      WHERE profileId = NEW.profileId;
    INSERT INTO weekRuns SELECT NEW.profileId,
      COALESCE((SELECT firstWeekIndex FROM weekRuns
        WHERE profileId = NEW.profileId AND lastWeekIndex = NEW.weekIndex - 1), NEW.weekIndex),
      COALESCE((SELECT lastWeekIndex FROM weekRuns
        WHERE profileId = NEW.profileId AND lastWeekIndex > NEW.weekIndex
        AND firstWeekIndex = NEW.weekIndex + 1), NEW.weekIndex)
      WHERE NOT EXISTS (SELECT 1 FROM weekRuns
        WHERE profileId = NEW.profileId AND NEW.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex);
    DELETE FROM weekRuns
      WHERE profileId = NEW.profileId AND lastWeekIndex = NEW.weekIndex - 1;
    DELETE FROM weekRuns
      WHERE profileId = NEW.profileId AND lastWeekIndex > NEW.weekIndex
        AND firstWeekIndex = NEW.weekIndex + 1;
    UPDATE achievements SET isDateStale = 1
      WHERE profileId = NEW.profileId AND unlockedAt > NEW.startedAt;
  END`,
  `CREATE TRIGGER opponentChanged AFTER UPDATE OF profileId, opponentName ON sessions BEGIN
    UPDATE opponentRecords SET
      matchCount = matchCount - (1),
      winCount = winCount - (OLD.matchResult IS 'won'),
      lossCount = lossCount - (OLD.matchResult IS 'lost'),
      myGameCount = myGameCount - (OLD.myGameCount),
      oppGameCount = oppGameCount - (OLD.oppGameCount),
      lastPlayedAt = (SELECT MAX(startedAt) FROM sessions
        WHERE profileId = OLD.profileId AND opponentKey = OLD.opponentKey)
      WHERE profileId = OLD.profileId AND opponentKey = OLD.opponentKey;
    DELETE FROM opponentRecords
      WHERE profileId = OLD.profileId AND opponentKey = OLD.opponentKey AND matchCount = 0;
    INSERT INTO opponentRecords (profileId, opponentKey, opponentName)
      SELECT NEW.profileId, NEW.opponentKey, NEW.opponentName WHERE NEW.opponentKey IS NOT NULL
        AND NOT EXISTS (SELECT 1 FROM opponentRecords
          WHERE profileId = NEW.profileId AND opponentKey = NEW.opponentKey);
    UPDATE opponentRecords SET
      matchCount = matchCount + (1),
      winCount = winCount + (NEW.matchResult IS 'won'),
      lossCount = lossCount + (NEW.matchResult IS 'lost'),
      myGameCount = myGameCount + (NEW.myGameCount),
      oppGameCount = oppGameCount + (NEW.oppGameCount),
      opponentName = NEW.opponentName,
      lastPlayedAt = (SELECT MAX(startedAt) FROM sessions
        WHERE profileId = NEW.profileId AND opponentKey = NEW.opponentKey)
      WHERE profileId = NEW.profileId AND opponentKey = NEW.opponentKey;
  END`,
];
