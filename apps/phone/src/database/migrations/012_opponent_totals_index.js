// Covers the query of listOpponentRecords, which then needs no sort and no table row.
export default [
  `CREATE INDEX sessionsByOpponentName ON sessions (
    profileId, opponentKey, opponentName, startedAt, matchResult, myGameCount, oppGameCount
  )`,
];
