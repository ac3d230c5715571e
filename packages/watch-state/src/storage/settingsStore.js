import {
  baselinesSchema, DEFAULT_MATCH_FORMAT, DEFAULT_SKILL_LEVEL, DEFAULT_SPEED_UNIT, defineFormat,
  encodeDocument, epochMsSchema, idSchema, matchFormatSchema, nameSchema, OWNER_PROFILE_ID,
  SKILL_LEVELS, SPEED_UNITS,
} from '@tinless/core';
import * as v from 'valibot';
import { openDocument } from './openDocument.js';

const settingsFormat = defineFormat(v.object({
  hasStartedSession: v.boolean(),
  matchFormat: matchFormatSchema,
  speedUnit: v.picklist(SPEED_UNITS),
  selectedProfileId: idSchema,
  profiles: v.pipe(v.array(v.object({
    id: idSchema,
    name: v.nullable(nameSchema),
    skillLevel: v.picklist(SKILL_LEVELS),
    skillLevelUpdatedAt: epochMsSchema,
    styleResetAt: epochMsSchema,
    baselines: baselinesSchema,
  })), v.someItem((profile) => profile.id === OWNER_PROFILE_ID)),
}));

/** name is null until the phone sends one. */
const NEW_PROFILE = {
  name: null,
  skillLevel: DEFAULT_SKILL_LEVEL,
  skillLevelUpdatedAt: 0,
  styleResetAt: 0,
  baselines: [],
};

const DEFAULT_SETTINGS = {
  hasStartedSession: false,
  matchFormat: DEFAULT_MATCH_FORMAT,
  speedUnit: DEFAULT_SPEED_UNIT,
  selectedProfileId: OWNER_PROFILE_ID,
  profiles: [{ id: OWNER_PROFILE_ID, ...NEW_PROFILE }],
};

/** The phone's copy wins, except that the later level edit and the later style reset are kept. */
function mergeProfile(phoneProfile, watchProfile = phoneProfile) {
  const isWatchLevelLater = watchProfile.skillLevelUpdatedAt > phoneProfile.skillLevelUpdatedAt;
  const { skillLevel, skillLevelUpdatedAt } = isWatchLevelLater ? watchProfile : phoneProfile;
  const styleResetAt = Math.max(phoneProfile.styleResetAt, watchProfile.styleResetAt);
  return {
    ...phoneProfile, skillLevel, skillLevelUpdatedAt, styleResetAt,
  };
}

/** Holds profiles, units and match options, and writes them on each change. */
export function createSettingsStore(files, { effects, clock }) {
  const { name, value: storedSettings } = openDocument(files, 'settings', settingsFormat);
  let settings = storedSettings ?? DEFAULT_SETTINGS;
  let writtenText = encodeDocument(settings, settingsFormat);

  /** After a failed write the settings still apply, and the next update writes them again. */
  function updateSettings(changes) {
    settings = { ...settings, ...changes };
    const text = encodeDocument(settings, settingsFormat);
    if (text === writtenText) return;
    writtenText = text;
    effects.requestEffect('writeFile', { name, text }, ({ isSuccess }) => {
      if (!isSuccess) writtenText = null;
    });
  }

  function findProfile(profileId) {
    return settings.profiles.find((profile) => profile.id === profileId);
  }

  /** A profile deleted during its own session gets default values. */
  function getProfile(profileId) {
    return findProfile(profileId) ?? { id: profileId, ...NEW_PROFILE };
  }

  function getSelectedProfile() {
    return findProfile(settings.selectedProfileId) ?? findProfile(OWNER_PROFILE_ID);
  }

  function setSkillLevel(skillLevel) {
    const selectedProfile = getSelectedProfile();
    // This edit follows the previous one even if the watch's clock is behind the phone's.
    const skillLevelUpdatedAt = Math.max(clock.epochMs, selectedProfile.skillLevelUpdatedAt + 1);
    const profiles = settings.profiles.map((profile) => (
      profile === selectedProfile ? { ...profile, skillLevel, skillLevelUpdatedAt } : profile
    ));
    updateSettings({ profiles });
  }

  function mergePhoneSettings({ speedUnit, profiles: phoneProfiles }) {
    const profiles = phoneProfiles.map((profile) => mergeProfile(profile, findProfile(profile.id)));
    if (!profiles.some((profile) => profile.id === OWNER_PROFILE_ID)) {
      profiles.unshift(findProfile(OWNER_PROFILE_ID));
    }
    updateSettings({ speedUnit, profiles });
  }

  /** A selected profile that the phone stopped listing is forgotten once the owner plays. */
  function markSessionStarted() {
    updateSettings({ hasStartedSession: true, selectedProfileId: getSelectedProfile().id });
  }

  function updateMatchFormat(changes) {
    updateSettings({ matchFormat: { ...settings.matchFormat, ...changes } });
  }

  return {
    getSettings: () => settings,
    getProfile,
    getSelectedProfile,
    selectProfile: (selectedProfileId) => updateSettings({ selectedProfileId }),
    markSessionStarted,
    setSkillLevel,
    mergePhoneSettings,
    updateMatchFormat,
  };
}
