import { FOCUS_DRILL_SETS, summarizeOpponents, watchProfileSchema } from '@tinless/core';
import * as v from 'valibot';
import { listActiveFocuses } from './focus.js';
import { listProfiles } from './profiles.js';

const RECENT_OPPONENT_COUNT = 8;

/** Returns the profiles that the watch offers, in the shape of watchProfileSchema. */
export async function listWatchProfiles(database) {
  const profiles = await listProfiles(database);
  const focuses = await listActiveFocuses(database);
  const spellings = await database.executeSql(
    `SELECT profileId, opponentKey, opponentName, MAX(startedAt) AS lastPlayedAt,
        COUNT(*) AS matchCount
      FROM sessions WHERE opponentKey IS NOT NULL GROUP BY profileId, opponentKey, opponentName`,
  );
  return profiles.filter((profile) => profile.kind !== 'unassigned').map((profile) => {
    const isOfProfile = (row) => row.profileId === profile.id;
    const focus = focuses.find(isOfProfile);
    return v.parse(watchProfileSchema, {
      ...profile,
      focusDrill: focus && { ...focus, ...FOCUS_DRILL_SETS },
      recentOpponentNames: summarizeOpponents(spellings.filter(isOfProfile))
        .slice(0, RECENT_OPPONENT_COUNT)
        .map((opponent) => opponent.opponentName),
    });
  });
}
