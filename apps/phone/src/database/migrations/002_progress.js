// Triggers keep profileTotals, weekRuns and opponentRecords in step with sessions, so that reading
// them costs the same however long the history is. Their rows leave with their last session.

/** Returns, for each column of profileTotals, the SQL amount that the session `row` adds to it. */
function getProfileAmounts(row) {
  const isWin = `${row}.matchResult IS 'won'`;
  return {
    sessionCount: '1',
    swingCount: `${row}.swingCount`,
    greenCount: `${row}.greenCount`,
    minuteCount: `CAST(ROUND((${row}.endedAt - ${row}.startedAt) / 60000.0) AS INTEGER)`,
    drillCount: `${row}.drillType IS NOT NULL`,
    winCount: isWin,
    straightGamesWinCount: `${isWin} AND ${row}.oppGameCount = 0`,
    decidingGameWinCount: `${isWin} AND ${row}.oppGameCount = ${row}.myGameCount - 1`,
  };
}

/** Returns, for each count of opponentRecords, the SQL amount that the session `row` adds to it. */
function getOpponentAmounts(row) {
  return {
    matchCount: '1',
    winCount: `${row}.matchResult IS 'won'`,
    lossCount: `${row}.matchResult IS 'lost'`,
    myGameCount: `${row}.myGameCount`,
    oppGameCount: `${row}.oppGameCount`,
  };
}

function joinAmounts(amounts, formatAmount) {
  return Object.entries(amounts).map(([column, amount]) => formatAmount(column, amount)).join(', ');
}

const defineCount = (column) => `${column} INTEGER NOT NULL DEFAULT 0`;
const selectAmount = (column, amount) => `(${amount}) AS ${column}`;
const addAmount = (column, amount) => `${column} = ${column} + (${amount})`;
const subtractAmount = (column, amount) => `${column} = ${column} - (${amount})`;

const matchOpponent = (row) => (
  `profileId = ${row}.profileId AND opponentKey = ${row}.opponentKey`
);
const matchCoveringRun = (row) => (
  `profileId = ${row}.profileId AND ${row}.weekIndex BETWEEN firstWeekIndex AND lastWeekIndex`
);

const ADD_TO_TOTALS = `
  INSERT INTO profileTotals (profileId) SELECT NEW.profileId
    WHERE NOT EXISTS (SELECT 1 FROM profileTotals WHERE profileId = NEW.profileId);
  UPDATE profileTotals SET ${joinAmounts(getProfileAmounts('NEW'), addAmount)}
    WHERE profileId = NEW.profileId;`;

const REMOVE_FROM_TOTALS = `
  UPDATE profileTotals SET ${joinAmounts(getProfileAmounts('OLD'), subtractAmount)}
    WHERE profileId = OLD.profileId;
  DELETE FROM profileTotals WHERE profileId = OLD.profileId AND sessionCount = 0;`;

const ADD_TO_OPPONENT = `
  INSERT INTO opponentRecords (profileId, opponentKey, opponentName)
    SELECT NEW.profileId, NEW.opponentKey, NEW.opponentName WHERE NEW.opponentKey IS NOT NULL
      AND NOT EXISTS (SELECT 1 FROM opponentRecords WHERE ${matchOpponent('NEW')});
  UPDATE opponentRecords SET ${joinAmounts(getOpponentAmounts('NEW'), addAmount)},
    opponentName = NEW.opponentName,
    lastPlayedAt = (SELECT MAX(startedAt) FROM sessions WHERE ${matchOpponent('NEW')})
    WHERE ${matchOpponent('NEW')};`;

const REMOVE_FROM_OPPONENT = `
  UPDATE opponentRecords SET ${joinAmounts(getOpponentAmounts('OLD'), subtractAmount)},
    lastPlayedAt = (SELECT MAX(startedAt) FROM sessions WHERE ${matchOpponent('OLD')})
    WHERE ${matchOpponent('OLD')};
  DELETE FROM opponentRecords WHERE ${matchOpponent('OLD')} AND matchCount = 0;`;

const IS_RUN_BEFORE = 'profileId = NEW.profileId AND lastWeekIndex = NEW.weekIndex - 1';
const IS_RUN_AFTER = `profileId = NEW.profileId AND lastWeekIndex > NEW.weekIndex
  AND firstWeekIndex = NEW.weekIndex + 1`;

/** A week's first session replaces the runs on either side of it with one run. */
const JOIN_WEEK_RUNS = `
  INSERT INTO weekRuns SELECT NEW.profileId,
    COALESCE((SELECT firstWeekIndex FROM weekRuns WHERE ${IS_RUN_BEFORE}), NEW.weekIndex),
    COALESCE((SELECT lastWeekIndex FROM weekRuns WHERE ${IS_RUN_AFTER}), NEW.weekIndex)
    WHERE NOT EXISTS (SELECT 1 FROM weekRuns WHERE ${matchCoveringRun('NEW')});
  DELETE FROM weekRuns WHERE ${IS_RUN_BEFORE};
  DELETE FROM weekRuns WHERE ${IS_RUN_AFTER};`;

const IS_BROKEN_RUN = `${matchCoveringRun('OLD')} AND NOT EXISTS
  (SELECT 1 FROM sessions WHERE profileId = OLD.profileId AND weekIndex = OLD.weekIndex)`;

/** Removing a week's last session replaces its run with the parts before and after that week. */
const SPLIT_WEEK_RUN = `
  INSERT INTO weekRuns SELECT profileId, firstWeekIndex, OLD.weekIndex - 1 FROM weekRuns
    WHERE ${IS_BROKEN_RUN} AND firstWeekIndex < OLD.weekIndex;
  INSERT INTO weekRuns SELECT profileId, OLD.weekIndex + 1, lastWeekIndex FROM weekRuns
    WHERE ${IS_BROKEN_RUN} AND lastWeekIndex > OLD.weekIndex;
  DELETE FROM weekRuns WHERE ${IS_BROKEN_RUN};`;

/** A session that arrives out of order may have earned an achievement before its stored date. */
const FLAG_LATER_ACHIEVEMENTS = `
  UPDATE achievements SET isDateStale = 1
    WHERE profileId = NEW.profileId AND unlockedAt > NEW.startedAt;`;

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
    ${joinAmounts(getProfileAmounts('sessions'), defineCount)}
  ) WITHOUT ROWID`,
  `CREATE VIEW sessionAmounts AS SELECT profileId, startedAt, utcOffsetMinutes,
    ${joinAmounts(getProfileAmounts('sessions'), selectAmount)} FROM sessions`,

  // Each row is a maximal run of consecutive weeks that have a session.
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
    ${joinAmounts(getOpponentAmounts('sessions'), defineCount)},
    PRIMARY KEY (profileId, opponentKey)
  )`,
  'CREATE INDEX opponentRecordsByTime ON opponentRecords (profileId, lastPlayedAt)',

  'CREATE INDEX sessionsByWeek ON sessions (profileId, weekIndex, startedAt)',
  'CREATE INDEX sessionsByQuality ON sessions (profileId, qualityScore, swingCount)',
  'CREATE INDEX sessionsByOpponent ON sessions (profileId, opponentKey, startedAt)',

  `CREATE TRIGGER progressAdded AFTER INSERT ON sessions BEGIN
    ${ADD_TO_TOTALS} ${ADD_TO_OPPONENT} ${JOIN_WEEK_RUNS} ${FLAG_LATER_ACHIEVEMENTS}
  END`,
  `CREATE TRIGGER progressRemoved AFTER DELETE ON sessions BEGIN
    ${REMOVE_FROM_TOTALS} ${REMOVE_FROM_OPPONENT} ${SPLIT_WEEK_RUN}
  END`,
  `CREATE TRIGGER progressMoved AFTER UPDATE OF profileId ON sessions BEGIN
    ${REMOVE_FROM_TOTALS} ${SPLIT_WEEK_RUN}
    ${ADD_TO_TOTALS} ${JOIN_WEEK_RUNS} ${FLAG_LATER_ACHIEVEMENTS}
  END`,
  `CREATE TRIGGER opponentChanged AFTER UPDATE OF profileId, opponentName ON sessions BEGIN
    ${REMOVE_FROM_OPPONENT} ${ADD_TO_OPPONENT}
  END`,
];
