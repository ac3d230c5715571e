import {
  DEFAULT_MATCH_FORMAT, DEFAULT_SKILL_LEVEL, DEFAULT_SPEED_UNIT, defineFormat, epochMsSchema,
  idSchema, matchFormatSchema, nameSchema, OWNER_PROFILE_ID, SPEED_UNITS, upgradeProfileToVersion2,
  watchProfileSchema,
} from '@tinless/core';
import * as v from 'valibot';
import { DEFAULT_DRILL_SETTINGS, drillSettingsSchema } from '../drills/drillSettings.js';

/** name is null until the phone sends one. */
const storedProfileSchema = v.object({
  ...watchProfileSchema.entries, name: v.nullable(nameSchema),
});

const settingsSchema = v.object({
  hasStartedSession: v.boolean(),
  matchFormat: matchFormatSchema,
  drillSettings: v.optional(drillSettingsSchema, DEFAULT_DRILL_SETTINGS),
  speedUnit: v.picklist(SPEED_UNITS),
  selectedProfileId: idSchema,
  profileSelectedAt: v.optional(epochMsSchema, 0),
  profiles: v.pipe(
    v.array(storedProfileSchema),
    v.someItem((profile) => profile.id === OWNER_PROFILE_ID),
  ),
  phoneTransferVersion: v.nullish(v.number(), null),
  handledSyncRequestId: v.nullish(v.number(), null),
});

function upgradeSettingsToVersion2(settings) {
  return { ...settings, profiles: settings.profiles.map(upgradeProfileToVersion2) };
}

export const settingsFormat = defineFormat(settingsSchema, [upgradeSettingsToVersion2]);

export function createDefaultProfile(id) {
  return v.parse(storedProfileSchema, {
    id,
    kind: id === OWNER_PROFILE_ID ? 'owner' : 'student',
    name: null,
    skillLevel: DEFAULT_SKILL_LEVEL,
    skillLevelUpdatedAt: 0,
    styleResetAt: 0,
  });
}

export function createDefaultSettings() {
  return v.parse(settingsSchema, {
    hasStartedSession: false,
    matchFormat: DEFAULT_MATCH_FORMAT,
    speedUnit: DEFAULT_SPEED_UNIT,
    selectedProfileId: OWNER_PROFILE_ID,
    profiles: [createDefaultProfile(OWNER_PROFILE_ID)],
  });
}
