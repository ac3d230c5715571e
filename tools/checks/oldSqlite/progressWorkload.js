import { getDayIndex, getWeekIndex } from '@tinless/core';
import {
  createFocusMergeStatements, endFocus, getLatestFocus, listActiveFocuses,
} from '../../../apps/phone/src/database/focus.js';
import { listFocusSuggestions } from '../../../apps/phone/src/database/focusAssessments.js';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { listProfileSummaries } from '../../../apps/phone/src/database/profileSummaries.js';
import {
  listWeekSessions, loadTrendHistory, SESSION_FILTERS,
} from '../../../apps/phone/src/database/trends.js';
import { loadCareerRecords, loadTrendsOverview } from '../../../apps/phone/src/database/trendsOverview.js';
import { importTestSession } from '../../../test/factories/database.js';
import {
  createFinishSessions, DRILL, FINISH_TIP, MATCH, startFinishFocus,
} from '../../../test/factories/focus.js';
import { FIXED_NOW_MS } from '../../../test/factories/time.js';

const profileId = 'focus-student';

async function readTrends(database, sessionFilter) {
  const filter = {
    profileId, sessionFilter, rangeName: 'fourWeeks', dayIndex: getDayIndex(FIXED_NOW_MS, 0),
  };
  await loadTrendsOverview(database, filter);
  await loadCareerRecords(database, filter);
  await loadTrendHistory(database, { ...filter, metric: 'score' });
  await loadTrendHistory(database, {
    ...filter, metric: 'consistency', shotType: 'drive', strokeSide: 'backhand',
  });
  await listWeekSessions(database, { ...filter, weekIndex: getWeekIndex(FIXED_NOW_MS, 0) });
}

/** Runs the queries of Trends, Focus and Profiles on a new profile with a focus. */
export async function runProgressWorkload(database) {
  await createProfile(database, { id: profileId, name: 'Cleo', nowMs: 1 });
  const sessions = [
    ...createFinishSessions(3, '2026-12-01', 'short', { profileId, ...MATCH, tips: [FINISH_TIP] }),
    ...createFinishSessions(3, '2026-12-20', 'full', { profileId, ...DRILL }),
    ...createFinishSessions(3, '2027-01-02', 'full', { profileId }),
  ];
  for (const session of sessions) await importTestSession(database, session);

  await listFocusSuggestions(database, profileId);
  await startFinishFocus(database, { profileId, sourceSessionId: sessions[0].id });
  await listActiveFocuses(database);
  await listProfileSummaries(database);
  for (const sessionFilter of SESSION_FILTERS) await readTrends(database, sessionFilter);

  const focus = await getLatestFocus(database, profileId);
  await endFocus(database, { profileId, nowMs: FIXED_NOW_MS });
  await database.sqlBatch(createFocusMergeStatements(profileId, focus));
  await getLatestFocus(database, profileId);
}
