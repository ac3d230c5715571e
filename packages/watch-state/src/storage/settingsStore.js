import { OWNER_PROFILE_ID } from '@tinless/core';
import isDeepEqual from 'fast-deep-equal';
import { openDocument } from './openDocument.js';
import { createDefaultProfile, createDefaultSettings, settingsFormat } from './settingsFormat.js';

/** Returns profiles, each with any later level edit or style reset from otherProfiles. */
function mergeProfiles(profiles, otherProfiles) {
  return profiles.map((profile) => {
    const other = otherProfiles.find(({ id }) => id === profile.id) ?? profile;
    const isOtherLevelLater = other.skillLevelUpdatedAt > profile.skillLevelUpdatedAt;
    const { skillLevel, skillLevelUpdatedAt } = isOtherLevelLater ? other : profile;
    const styleResetAt = Math.max(profile.styleResetAt, other.styleResetAt);
    return {
      ...profile, skillLevel, skillLevelUpdatedAt, styleResetAt,
    };
  });
}

function mergeSettings(earlier, later) {
  const isLaterSelected = later.profileSelectedAt > earlier.profileSelectedAt;
  const { selectedProfileId, profileSelectedAt } = isLaterSelected ? later : earlier;
  const profiles = mergeProfiles(earlier.profiles, later.profiles);
  return {
    ...earlier, selectedProfileId, profileSelectedAt, profiles,
  };
}

/** Holds profiles, units, and match and drill options, and writes them on each change. */
export function createSettingsStore(files, { effects, clock }) {
  const { storedValue, writeValue } = openDocument(files, 'settings', {
    format: settingsFormat, mergeValues: mergeSettings, effects,
  });
  const editedProfileIds = [];
  let settings = storedValue ?? createDefaultSettings();
  let writtenSettings = settings;

  /** After a failed write the settings still apply, and the next update writes them again. */
  function updateSettings(changes) {
    settings = { ...settings, ...changes };
    if (isDeepEqual(settings, writtenSettings)) return;
    writtenSettings = settings;
    writeValue(settings, ({ isSuccess }) => {
      if (!isSuccess) writtenSettings = null;
    });
  }

  function findProfile(profileId) {
    return settings.profiles.find((profile) => profile.id === profileId);
  }

  /** Returns default values for an unlisted profileId, such as one deleted during its session. */
  function getProfile(profileId) {
    return findProfile(profileId) ?? createDefaultProfile(profileId);
  }

  function getSelectedProfile() {
    return findProfile(settings.selectedProfileId) ?? findProfile(OWNER_PROFILE_ID);
  }

  function selectProfile(selectedProfileId) {
    updateSettings({ selectedProfileId, profileSelectedAt: clock.epochMs });
  }

  function setSkillLevel(skillLevel) {
    const selectedProfile = getSelectedProfile();
    // Greater than the previous edit's time even when the watch's clock is behind the phone's.
    const skillLevelUpdatedAt = Math.max(clock.epochMs, selectedProfile.skillLevelUpdatedAt + 1);
    const profiles = settings.profiles.map((profile) => (
      profile === selectedProfile ? { ...profile, skillLevel, skillLevelUpdatedAt } : profile
    ));
    editedProfileIds.push(selectedProfile.id);
    updateSettings({ profiles });
  }

  /** A reinstalled phone lists no student, so the selected one stays unless it was deleted. */
  function mergePhoneSettings({ speedUnit, profiles: phoneProfiles, deletedProfileIds }) {
    const retainedProfiles = settings.profiles
      .filter(({ id }) => id === OWNER_PROFILE_ID || id === settings.selectedProfileId)
      .filter(({ id }) => !deletedProfileIds.includes(id))
      .filter(({ id }) => !phoneProfiles.some((profile) => profile.id === id));
    const profiles = [...mergeProfiles(phoneProfiles, settings.profiles), ...retainedProfiles]
      .sort((first, second) => (second.id === OWNER_PROFILE_ID) - (first.id === OWNER_PROFILE_ID));
    updateSettings({ speedUnit, profiles });
  }

  /** Also replaces a selectedProfileId that is no longer listed with the owner's. */
  function markSessionStarted() {
    updateSettings({
      hasStartedSession: true,
      selectedProfileId: getSelectedProfile().id,
      profileSelectedAt: clock.epochMs,
    });
  }

  function updateMatchFormat(changes) {
    updateSettings({ matchFormat: { ...settings.matchFormat, ...changes } });
  }

  function updateDrillSettings(changes) {
    updateSettings({ drillSettings: { ...settings.drillSettings, ...changes } });
  }

  return {
    getSettings: () => settings,
    getProfile,
    getSelectedProfile,
    selectProfile,
    markSessionStarted,
    setSkillLevel,
    /** Returns the ids of the profiles whose level was set since the previous call. */
    takeEditedProfileIds: () => editedProfileIds.splice(0),
    mergePhoneSettings,
    updateSettings,
    updateMatchFormat,
    updateDrillSettings,
  };
}
