import * as v from 'valibot';
import { SHOT_TYPES, SPEED_UNITS } from '../constants.js';
import { stylePartSchema } from '../style/styleParts.js';
import { defineFormat, encodeDocument } from './document.js';
import { epochMsSchema, idSchema, nameSchema } from './fields.js';
import { profileSchema, upgradeProfileToVersion2 } from './profile.js';
import { drillSchema } from './session.js';
import { createSessionRecordSchema, upgradeSessionRecordToVersion2 } from './sessionRecord.js';

/** The transfer id of a watch report starts with this. That of a session is its session id. */
export const REPORT_ID_PREFIX = 'report-';

/** Every released watch app must be able to read an acknowledgement. */
const ACK_SCHEMA_VERSION = 1;

const profileStateSchema = v.pick(profileSchema, ['skillLevel', 'skillLevelUpdatedAt', 'styleResetAt']);

/** One finished session, sent from the watch to the phone. */
export const sessionPayloadSchema = createSessionRecordSchema({ profileState: profileStateSchema });

export const sessionPayloadFormat = defineFormat(
  sessionPayloadSchema,
  [upgradeSessionRecordToVersion2],
);

/** The schemaVersion of session payloads and phone messages. */
export const TRANSFER_SCHEMA_VERSION = sessionPayloadFormat.version;

/** The profiles whose state on the watch differs from the phone's, with the parts that it lacks. */
export const watchReportFormat = defineFormat(v.object({
  transferVersion: v.number(),
  profiles: v.array(v.object({
    id: idSchema, ...profileStateSchema.entries, styleParts: v.array(stylePartSchema),
  })),
}));

export const watchProfileSchema = v.object({
  ...profileSchema.entries,
  focusDrill: v.nullish(
    v.object({ shotType: v.picklist(SHOT_TYPES), ...drillSchema.entries }),
    null,
  ),
  recentOpponentNames: v.optional(v.array(nameSchema), []),
});

/** A profile's whole style as the phone derived it. checksum identifies the parts merged in it. */
export const styleSnapshotSchema = v.object({ ...stylePartSchema.entries, checksum: v.number() });

/**
 * Asks the watch, once for each id, to resend its files other than inboxSessionIds and to report
 * the profiles that differ. With isReportRequired it sends a report even when none differs.
 */
const syncRequestSchema = v.object({
  id: v.number(),
  inboxSessionIds: v.array(idSchema),
  styleChecksumByProfileId: v.record(idSchema, v.number()),
  isReportRequired: v.boolean(),
});

const phoneMessageSchema = v.variant('kind', [
  v.object({ kind: v.literal('ack'), sessionIds: v.array(idSchema) }),
  v.object({
    kind: v.literal('settings'),
    speedUnit: v.picklist(SPEED_UNITS),
    profiles: v.array(watchProfileSchema),
    deletedProfileIds: v.optional(v.array(idSchema), []),
    syncRequest: v.nullish(syncRequestSchema, null),
  }),
  v.object({
    kind: v.literal('style'),
    profileId: idSchema,
    styleResetAt: epochMsSchema,
    snapshot: styleSnapshotSchema,
    // Sessions that the phone knows and snapshot omits: deleted, reset or another profile's.
    excludedSessionKeys: v.array(v.number()),
  }),
]);

function upgradeMessageToVersion2(message) {
  if (message.kind !== 'settings') return message;
  return { ...message, profiles: message.profiles.map(upgradeProfileToVersion2) };
}

/** A message sent from the phone to the watch. */
export const phoneMessageFormat = defineFormat(phoneMessageSchema, [upgradeMessageToVersion2]);

export function encodeAckMessage(sessionIds) {
  return JSON.stringify({ schemaVersion: ACK_SCHEMA_VERSION, kind: 'ack', sessionIds });
}

export function encodeSettingsMessage(settings) {
  return encodeDocument({ kind: 'settings', ...settings }, phoneMessageFormat);
}

export function encodeStyleMessage(style) {
  return encodeDocument({ kind: 'style', ...style }, phoneMessageFormat);
}
