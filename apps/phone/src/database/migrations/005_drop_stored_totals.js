// Totals, streaks and opponent records are computed from sessions on read.
export default [
  'DROP TRIGGER progressAdded',
  'DROP TRIGGER progressRemoved',
  'DROP TRIGGER progressMoved',
  'DROP TRIGGER opponentChanged',
  'DROP VIEW sessionAmounts',
  'DROP TABLE profileTotals',
  'DROP TABLE weekRuns',
  'DROP TABLE opponentRecords',
  'DROP INDEX sessionsByQuality',
];
