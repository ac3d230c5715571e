// A backup or session file is UTF-8 JSON Lines: a header, profiles, sessions and an end line.
import {
  createIntegerSchema, createListSchema, createSessionRecordSchema, defineFormat, epochMsSchema,
  focusSchema, idSchema, parseDocument, profileSchema, SESSION_LIMITS, sessionSchema,
  stylePartSchema,
} from '@tinless/core';
import * as v from 'valibot';
import { EDIT_TIME_COLUMNS } from '../../database/sessionEdits.js';
import { settingsSchema } from '../settings/settingsStore.js';
import { decodeLine, encodeLine } from './lineCodec.js';
import { convertColumnsToSwings, convertSwingsToColumns } from './swingColumns.js';
import { upgradeLineToVersion2 } from './upgradeSteps.js';

const FORMAT_NAME = 'tinless';
const MAX_ACHIEVEMENT_COUNT = 200;

/** Android's file reads take a signed 32-bit position. */
export const MAX_FILE_SIZE_BYTES = 2e9;

/** Bounds the time and memory that inspecting a file of short lines takes. */
export const MAX_LINE_COUNT = 50000;

export const SIGNATURE_PATTERN = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);

const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const headerEntries = { format: v.literal(FORMAT_NAME), createdAt: epochMsSchema };
const editTimesSchema = v.object(v.entriesFromList(EDIT_TIME_COLUMNS, epochMsSchema));

const profileLineSchema = v.object({
  kind: v.literal('profile'),
  profile: v.object({
    ...profileSchema.entries, nameUpdatedAt: epochMsSchema, createdAt: epochMsSchema,
  }),
  seenAchievementCodes: createListSchema(idSchema, MAX_ACHIEVEMENT_COUNT),
  focus: v.nullable(focusSchema),
  inheritedStyles: v.array(stylePartSchema),
});

const sessionLineSchema = v.pipe(
  v.looseObject({
    kind: v.literal('session'),
    session: v.looseObject({ id: idSchema }),
    swings: v.looseObject({ t: createListSchema(v.unknown(), SESSION_LIMITS.swingCount) }),
  }),
  v.transform((line) => ({
    ...line, swings: convertColumnsToSwings(line.swings, line.session.id),
  })),
  createSessionRecordSchema({ kind: v.literal('session'), editTimes: editTimesSchema }),
);

export const fileFormat = defineFormat(
  v.variant('kind', [
    v.object({ ...headerEntries, kind: v.literal('backup'), settings: settingsSchema }),
    v.object({ ...headerEntries, kind: v.literal('sharedSession') }),
    profileLineSchema,
    sessionLineSchema,
    v.object({ kind: v.literal('end'), profileCount: countSchema, sessionCount: countSchema }),
  ]),
  [upgradeLineToVersion2],
);

/** Fields that a session line has in every version, so that reading them needs no upgrade. */
const sessionOutlineFormat = defineFormat(v.object({
  kind: v.literal('session'),
  session: v.pick(sessionSchema, ['id', 'profileId', 'startedAt', 'utcOffsetMinutes']),
  editTimes: v.optional(editTimesSchema),
}));

/** Returns the result of decodeLine. schemaVersion is the header's, and is omitted for a header. */
export function parseLine(text, schemaVersion) {
  return decodeLine(text, fileFormat, schemaVersion);
}

/** Returns the outline of a session line without validating its rows, or null for another line. */
export function parseSessionOutline(text) {
  const { value } = parseDocument(text, sessionOutlineFormat, sessionOutlineFormat.version);
  if (!value) return null;
  return { ...value.session, profileUpdatedAt: value.editTimes?.profileUpdatedAt ?? 0 };
}

export function encodeHeaderLine(fields) {
  return encodeLine({ format: FORMAT_NAME, schemaVersion: fileFormat.version, ...fields });
}

export function encodeProfileLine(profileRecord) {
  return encodeLine(v.parse(profileLineSchema, { kind: 'profile', ...profileRecord }));
}

function pickSchemaFields(row, objectSchema) {
  return Object.fromEntries(Object.keys(objectSchema.entries).map((key) => [key, row[key]]));
}

/** Omits the columns of record.session that the importer derives. */
export function encodeSessionLine(record) {
  return encodeLine({
    kind: 'session',
    ...record,
    session: pickSchemaFields(record.session, sessionSchema),
    swings: convertSwingsToColumns(record.swings),
    editTimes: pickSchemaFields(record.session, editTimesSchema),
  });
}

export function encodeEndLine({ profileCount, sessionCount }) {
  return encodeLine({ kind: 'end', profileCount, sessionCount });
}
