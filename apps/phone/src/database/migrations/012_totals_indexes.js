// These cover the GROUP BY queries of opponent records and achievements, which then need no sort.
export default [
  `CREATE INDEX sessionsByOpponentName ON sessions (
    profileId, opponentKey, opponentName, startedAt, matchResult, myGameCount, oppGameCount
  )`,
  `CREATE INDEX sessionsByResult ON sessions (
    profileId, drillType, matchResult, retiredPlayer, myGameCount, oppGameCount, playedMs,
    swingCount, greenCount, qualityScore
  )`,
];
