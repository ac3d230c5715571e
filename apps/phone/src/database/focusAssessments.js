import {
  assessFocus, getTipFocus, isCorrection, isSameSubject, listShownTips,
} from '@tinless/core';
import { listActiveFocuses } from './focus.js';

/** 13 weeks. Older sessions do not count as the form before a focus. */
const REFERENCE_PERIOD_MS = 13 * 7 * 24 * 3600 * 1000;

const SUGGESTION_SESSION_COUNT = 5;

function groupBy(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return groups;
}

/** Returns the result of assessFocus, with its focus, for each of profiles that has one active. */
export async function listFocusAssessments(database, profiles) {
  const focuses = await listActiveFocuses(database);
  const profileIds = profiles.length === 1 ? [profiles[0].id] : [];
  // CROSS JOIN fixes the join order, so that each step is an index search.
  const rowsByProfileId = groupBy(await database.executeSql(
    `SELECT profileId, sessionId, sessions.startedAt AS startedAt, utcOffsetMinutes, kind,
        drillType, summary.swingCount AS swingCount, mean, standardDeviation
      FROM focuses CROSS JOIN sessions USING (profileId)
        CROSS JOIN measurementSummaries AS summary USING (shotType, strokeSide, measurement)
      WHERE sessionId = sessions.id AND focuses.endedAt IS NULL
        AND sessions.startedAt >= focuses.startedAt - ${REFERENCE_PERIOD_MS}
        ${profileIds.length > 0 ? 'AND focuses.profileId = ?' : ''}
      ORDER BY sessions.startedAt`,
    profileIds,
  ), 'profileId');
  return profiles.flatMap(({ id, skillLevel }) => {
    const focus = focuses.find(({ profileId }) => profileId === id);
    if (!focus) return [];
    const { shotType, strokeSide, measurement } = focus;
    const rows = (rowsByProfileId.get(id) ?? [])
      .map((row) => Object.assign(row, { shotType, strokeSide, measurement }));
    return { focus, ...assessFocus({ focus, rows, skillLevel }) };
  });
}

/**
 * Returns the subject of each correction in the profile's latest sessions, newest first and once
 * each, with the `session` that gave it.
 */
export async function listFocusSuggestions(database, profileId) {
  const rows = await database.executeSql(
    `SELECT sessionId, startedAt, utcOffsetMinutes, shotType, code, parameters
      FROM (SELECT id AS sessionId, startedAt, utcOffsetMinutes FROM sessions
        WHERE profileId = ? AND swingCount > 0
        ORDER BY startedAt DESC LIMIT ${SUGGESTION_SESSION_COUNT})
      CROSS JOIN tips USING (sessionId) ORDER BY startedAt DESC, position`,
    [profileId],
  );
  const tips = rows.map((row) => ({ ...row, parameters: JSON.parse(row.parameters) }));
  const suggestions = [...groupBy(tips, 'sessionId').values()]
    .flatMap(listShownTips)
    .filter(isCorrection)
    .map(({
      sessionId, startedAt, utcOffsetMinutes, ...tip
    }) => ({ ...getTipFocus(tip), session: { id: sessionId, startedAt, utcOffsetMinutes } }));
  return suggestions.filter((suggestion) => (
    suggestion === suggestions.find((other) => isSameSubject(other, suggestion))
  ));
}

/** Returns `{ profile, assessment, suggestion }`. The last two may be null. */
export async function loadFocusOverview(database, profileId) {
  const [profile] = await database.executeSql(
    'SELECT id, kind, name, skillLevel, sessionCount FROM profiles WHERE id = ?',
    [profileId],
  );
  if (!profile) return { profile: null, assessment: null, suggestion: null };
  const [assessment = null] = await listFocusAssessments(database, [profile]);
  const [suggestion = null] = assessment ? [] : await listFocusSuggestions(database, profileId);
  return { profile, assessment, suggestion };
}
