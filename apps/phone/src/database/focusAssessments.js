import {
  assessFocus, getTipFocus, groupBy, isCorrection, isSameSubject, listShownTips,
} from '@tinless/core';
import { decodeFocusRow, getLatestFocus } from './focus.js';

/** 13 weeks: the maximum age, at focus.startedAt, of a session in the assessment. */
const REFERENCE_PERIOD_MS = 13 * 7 * 24 * 3600 * 1000;

const SUGGESTION_SESSION_COUNT = 5;

/**
 * Returns the result of assessFocus, with its focus, for each active focus of the profiles that
 * profileFilter selects: `{ id }` or `{ kind }`.
 */
export async function listFocusAssessments(database, profileFilter) {
  const [[column, value]] = Object.entries(profileFilter);
  // CROSS JOIN fixes the join order, so that each later table is searched by an index.
  const activeFocuses = `profiles CROSS JOIN focuses
    ON focuses.profileId = profiles.id AND focuses.endedAt IS NULL AND profiles.${column} = ?`;
  const focusRows = await database.executeSql(`SELECT focuses.*, skillLevel FROM ${activeFocuses}`, [value]);
  const rowsByProfileId = groupBy(await database.executeSql(
    `SELECT profileId, sessionId, sessions.startedAt AS startedAt, utcOffsetMinutes, gradingVersion,
        sessions.kind AS kind, drillType, summary.swingCount AS swingCount, mean, standardDeviation
      FROM ${activeFocuses} CROSS JOIN sessions USING (profileId)
        CROSS JOIN measurementSummaries AS summary USING (shotType, strokeSide, measurement)
      WHERE sessionId = sessions.id
        AND sessions.startedAt >= focuses.startedAt - ${REFERENCE_PERIOD_MS}
      ORDER BY sessions.startedAt`,
    [value],
  ), (row) => row.profileId);
  return focusRows.map(decodeFocusRow).map(({ skillLevel, ...focus }) => {
    const { shotType, strokeSide, measurement } = focus;
    const rows = (rowsByProfileId.get(focus.profileId) ?? [])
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
  const suggestions = [...groupBy(tips, (tip) => tip.sessionId).values()]
    .flatMap(listShownTips)
    .filter(isCorrection)
    .map(({
      sessionId, startedAt, utcOffsetMinutes, ...tip
    }) => ({ ...getTipFocus(tip), session: { id: sessionId, startedAt, utcOffsetMinutes } }));
  return suggestions.filter((suggestion) => (
    suggestion === suggestions.find((other) => isSameSubject(other, suggestion))
  ));
}

/** Returns the first suggestion other than the profile's latest focus, or null. */
async function findNextSuggestion(database, profileId) {
  const latestFocus = await getLatestFocus(database, profileId);
  return (await listFocusSuggestions(database, profileId))
    .find((suggestion) => !latestFocus || !isSameSubject(suggestion, latestFocus)) ?? null;
}

/** Returns `{ profile, assessment, suggestion }`. Each may be null. */
export async function loadFocusOverview(database, profileId) {
  const [profile] = await database.executeSql(
    'SELECT id, kind, name, skillLevel, sessionCount FROM profiles WHERE id = ?',
    [profileId],
  );
  if (!profile) return { profile: null, assessment: null, suggestion: null };
  const [assessment = null] = await listFocusAssessments(database, { id: profileId });
  const suggestion = assessment ? null : await findNextSuggestion(database, profileId);
  return { profile, assessment, suggestion };
}
