import * as v from 'valibot';
import { OWNER_PROFILE_ID, SKILL_LEVELS } from '../constants.js';
import { epochMsSchema, idSchema, nameSchema } from './fields.js';

/** An 'unassigned' profile holds sessions whose own profile is not on the phone. */
export const PROFILE_KINDS = ['owner', 'student', 'unassigned'];

/** The fields that the transfer, the watch's settings and a backup share. A time of 0 is never. */
export const profileSchema = v.object({
  id: idSchema,
  kind: v.picklist(PROFILE_KINDS),
  name: nameSchema,
  skillLevel: v.picklist(SKILL_LEVELS),
  skillLevelUpdatedAt: epochMsSchema,
  styleResetAt: epochMsSchema,
});

function inferProfileKind({ id, name, skillLevelUpdatedAt }) {
  if (id === OWNER_PROFILE_ID) return 'owner';
  // A profile that the user created has its creation time in skillLevelUpdatedAt.
  return name === 'Unassigned' && skillLevelUpdatedAt === 0 ? 'unassigned' : 'student';
}

export function upgradeProfileToVersion2(profile) {
  return { ...profile, kind: inferProfileKind(profile) };
}
