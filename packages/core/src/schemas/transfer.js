import * as v from 'valibot';
import { SHOT_TYPES, SKILL_LEVELS, SPEED_UNITS } from '../constants.js';
import { defineFormat } from './document.js';
import {
  createIntegerSchema, createListSchema, createNumberSchema, epochMsSchema, idSchema, nameSchema,
  speedSchema,
} from './fields.js';
import { createSessionRecordSchema } from './sessionRecord.js';

/** The schemaVersion of everything sent between the watch and the phone. */
export const TRANSFER_SCHEMA_VERSION = 1;

export const baselinesSchema = createListSchema(v.object({
  shotType: v.picklist(SHOT_TYPES),
  meanSpeed: speedSchema,
  meanScore: createNumberSchema(0, 100),
  n: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
}), SHOT_TYPES.length);

/** Profile fields that both devices hold. A timestamp of 0 means never. */
const profileStateEntries = {
  skillLevel: v.picklist(SKILL_LEVELS),
  skillLevelUpdatedAt: epochMsSchema,
  styleResetAt: epochMsSchema,
  baselines: baselinesSchema,
};

/** One finished session, sent from the watch to the phone. */
export const sessionPayloadSchema = createSessionRecordSchema({
  schemaVersion: v.literal(TRANSFER_SCHEMA_VERSION),
  profileState: v.object(profileStateEntries),
});

export const sessionPayloadFormat = defineFormat(sessionPayloadSchema);

/** A message sent from the phone to the watch. */
export const phoneMessageSchema = v.variant('kind', [
  v.object({
    schemaVersion: v.literal(TRANSFER_SCHEMA_VERSION),
    kind: v.literal('ack'),
    sessionIds: v.array(idSchema),
  }),
  v.object({
    schemaVersion: v.literal(TRANSFER_SCHEMA_VERSION),
    kind: v.literal('settings'),
    speedUnit: v.picklist(SPEED_UNITS),
    profiles: v.array(v.object({ id: idSchema, name: nameSchema, ...profileStateEntries })),
  }),
]);

export const phoneMessageFormat = defineFormat(phoneMessageSchema);

export function encodeAckMessage(sessionIds) {
  return JSON.stringify({ schemaVersion: TRANSFER_SCHEMA_VERSION, kind: 'ack', sessionIds });
}

export function encodeSettingsMessage({ speedUnit, profiles }) {
  return JSON.stringify({
    schemaVersion: TRANSFER_SCHEMA_VERSION, kind: 'settings', speedUnit, profiles,
  });
}
