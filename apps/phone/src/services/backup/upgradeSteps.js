import { upgradeProfileToVersion2, upgradeSessionRecordToVersion2 } from '@tinless/core';
import { convertSwingsToColumns } from './swingColumns.js';

/** Version 1 has no edit times. A time of 1 wins a merge only against a field never edited. */
function getVersion1EditTime(isEdited) {
  return isEdited ? 1 : 0;
}

function upgradeProfileLine(line) {
  const profile = upgradeProfileToVersion2(line);
  const isNamed = profile.kind === 'student' || (profile.kind === 'owner' && profile.name !== 'Me');
  return {
    kind: 'profile',
    profile: { ...profile, nameUpdatedAt: getVersion1EditTime(isNamed) },
    seenAchievementCodes: line.achievements.map(({ code }) => code),
    focus: null,
    inheritedStyles: [],
  };
}

function upgradeSessionLine(line) {
  const record = upgradeSessionRecordToVersion2(line);
  return {
    ...record,
    swings: convertSwingsToColumns(record.swings),
    editTimes: {
      notesUpdatedAt: getVersion1EditTime(line.session.notes !== ''),
      opponentUpdatedAt: getVersion1EditTime(line.session.opponentName !== null),
      profileUpdatedAt: getVersion1EditTime(true),
      matchUpdatedAt: getVersion1EditTime(false),
    },
  };
}

export function upgradeLineToVersion2(line) {
  if (line.kind === 'profile') return upgradeProfileLine(line);
  if (line.kind === 'session') return upgradeSessionLine(line);
  return line;
}
