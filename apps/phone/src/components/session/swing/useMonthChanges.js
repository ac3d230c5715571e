import { assessChanges, PATTERN_MEASUREMENTS, summarizeMeasurements } from '@tinless/core';
import { listPreviousMonthRows } from '../../../database/previousMonth.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';

/** data is assessChanges for each of PATTERN_MEASUREMENTS: stroke against the previous month. */
export function useMonthChanges({ profileId, startedAt, drillType }, stroke) {
  const { shotType, strokeSide, swings } = stroke;
  const filter = {
    profileId, startedAt, shotType, isDrill: drillType !== null,
  };
  const select = (earlierRows) => assessChanges({
    earlierRows,
    laterRows: summarizeMeasurements(swings),
    subjects: PATTERN_MEASUREMENTS.map((measurement) => ({ shotType, strokeSide, measurement })),
  });
  return useDatabaseQuery(
    ['previousMonthRows', filter],
    (database) => listPreviousMonthRows(database, filter),
    { select },
  );
}
