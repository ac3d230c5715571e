import { useProfileFilter } from '../context/ProfileFilterContext.js';
import { useProfiles } from './useProfiles.js';

/** Returns the profile, or undefined while profiles load and after it is deleted. */
export function useProfile(profileId) {
  return useProfiles().data?.find(({ id }) => id === profileId);
}

/** Like useProfile, for the player that Trends and the screens under it show. */
export function useSelectedProfile() {
  return useProfile(useProfileFilter().profileId);
}

/** Returns the selected player's name, or null for the owner. */
export function useSelectedPlayerName() {
  const profile = useSelectedProfile();
  return profile && profile.kind !== 'owner' ? profile.name : null;
}
