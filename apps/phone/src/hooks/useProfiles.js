import { useServices } from '../context/ServicesContext.js';
import {
  createProfile, deleteProfile, listProfiles, renameProfile, resetProfileStyle, updateSkillLevel,
} from '../database/profiles.js';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabaseQuery.js';

export function useProfiles() {
  return useDatabaseQuery(['profiles'], listProfiles);
}

/** Takes `{ name, skillLevel }` and resolves to the new profile's id. */
export function useCreateProfile() {
  const { createUuid } = useServices();
  return useDatabaseMutation((database, { name, skillLevel }) => createProfile(database, {
    id: createUuid(), name, skillLevel, nowMs: Date.now(),
  }));
}

/** Takes `{ profileId, name }`. */
export function useRenameProfile() {
  return useDatabaseMutation(renameProfile);
}

/** Takes `{ profileId, skillLevel }`. */
export function useUpdateSkillLevel() {
  return useDatabaseMutation((database, { profileId, skillLevel }) => (
    updateSkillLevel(database, { profileId, skillLevel, nowMs: Date.now() })
  ));
}

/** Takes a profileId. */
export function useResetProfileStyle() {
  return useDatabaseMutation((database, profileId) => (
    resetProfileStyle(database, { profileId, nowMs: Date.now() })
  ));
}

/** Takes a profileId. */
export function useDeleteProfile() {
  return useDatabaseMutation(deleteProfile);
}
