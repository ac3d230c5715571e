import { OWNER_PROFILE_ID } from '@tinless/core';
import memoizeOne from 'memoize-one';
import { abbreviateNames } from './abbreviateNames.js';

/** The characters that fit on a score tile, and on a full-width button, of the smallest screen. */
const MAX_SHORT_NAME_LENGTH = 7;
const MAX_LIST_NAME_LENGTH = 14;

const getFullName = (profile, t) => profile.name ?? t('terms:ownerProfileName');

function createProfileNameFormatter(maxLength) {
  const getAbbreviations = memoizeOne((profiles, t) => (
    abbreviateNames(profiles.map((profile) => getFullName(profile, t)), maxLength)
  ));
  return ({ settings, t }, profile) => (
    getAbbreviations(settings.getSettings().profiles, t).get(getFullName(profile, t))
  );
}

/** Each takes (model, profile), for a profile that the settings list. */
export const formatShortName = createProfileNameFormatter(MAX_SHORT_NAME_LENGTH);
export const formatListName = createProfileNameFormatter(MAX_LIST_NAME_LENGTH);
export const formatFullName = ({ t }, profile) => getFullName(profile, t);

export const abbreviateListNames = (names) => abbreviateNames(names, MAX_LIST_NAME_LENGTH);

/** Abbreviates players and opponents together, so that the two score tiles differ. */
const abbreviateMatchNames = memoizeOne((profiles, recentOpponentNames, opponentName) => {
  const names = [...profiles.map(({ name }) => name), ...recentOpponentNames, opponentName];
  return abbreviateNames(names.filter(Boolean), MAX_SHORT_NAME_LENGTH);
});

/** Returns the profile of the open session, or else the selected profile. */
function getWearerProfile({ sessionFlow, settings }) {
  const log = sessionFlow.getLog();
  return log ? settings.getProfile(log.data.setup.profileId) : settings.getSelectedProfile();
}

/** Returns the short name of the student who wears the watch, or null for the owner. */
export function formatStudentName(model) {
  const profile = getWearerProfile(model);
  return profile.id !== OWNER_PROFILE_ID && profile.name ? formatShortName(model, profile) : null;
}

/** Returns the short name of player, 'me' or 'opp', in the open match or the match being set up. */
export function formatPlayerName(model, player) {
  const {
    sessionFlow, homeFlow, settings, t,
  } = model;
  const { id, name, recentOpponentNames } = getWearerProfile(model);
  const { opponentName } = sessionFlow.getLog()?.data.setup ?? homeFlow.getMatchOptions();
  const fullName = player === 'opp' ? opponentName : id !== OWNER_PROFILE_ID && name;
  if (!fullName) return t(`terms:player.${player}`);
  const { profiles } = settings.getSettings();
  return abbreviateMatchNames(profiles, recentOpponentNames, opponentName).get(fullName);
}
