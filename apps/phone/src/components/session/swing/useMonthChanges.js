import { assessChanges, PATTERN_MEASUREMENTS, summarizeMeasurements } from '@tinless/core';
import { listPreviousMonthRows } from '../../../database/previousMonth.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';

/** data is assessChanges for each of PATTERN_MEASUREMENTS: swings against the previous month. */
export function useMonthChanges(session, { shotType, strokeSide, swings }) {
  const {
    profileId, startedAt, drillType, gradingVersion,
  } = session;
  const filter = {
    profileId, startedAt, shotType, isDrill: drillType !== null,
  };
  const selectChanges = (earlierRows) => assessChanges({
    earlierRows,
    laterRows: summarizeMeasurements(swings).map((row) => ({ ...row, gradingVersion })),
    subjects: PATTERN_MEASUREMENTS.map((measurement) => ({ shotType, strokeSide, measurement })),
  });
  return useDatabaseQuery(
    ['previousMonthRows', filter],
    (database) => listPreviousMonthRows(database, filter),
    { select: selectChanges },
  );
}
