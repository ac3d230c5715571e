import {
  baselinesSchema, createIntegerSchema, createListSchema, createSessionRecordSchema, defineFormat,
  epochMsSchema, idSchema, nameSchema, parseDocument, sessionSchema, SKILL_LEVELS,
} from '@tinless/core';
import CRC32 from 'crc-32';
import * as v from 'valibot';
import { settingsSchema } from '../settings/settingsStore.js';

// A backup or session file is UTF-8 JSON Lines: a header, profiles, sessions and an end line.
export const FILE_SCHEMA_VERSION = 1;
const FORMAT_NAME = 'tinless';
const CHECKSUM_PREFIX = ',"checksum":';
const MAX_ACHIEVEMENT_COUNT = 200;

/** About 11,000 sessions of 400 swings. Android's file reads take a 32-bit position. */
export const MAX_FILE_SIZE_BYTES = 2e9;

/** The largest session that SESSION_LIMITS allows takes about 16 MB. */
export const MAX_LINE_SIZE_BYTES = 32e6;

export const SIGNATURE_PATTERN = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);

const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const headerEntries = {
  format: v.literal(FORMAT_NAME),
  schemaVersion: v.literal(FILE_SCHEMA_VERSION),
  createdAt: epochMsSchema,
};

export const headerLineSchema = v.variant('kind', [
  v.object({ ...headerEntries, kind: v.literal('backup'), settings: settingsSchema }),
  v.object({ ...headerEntries, kind: v.literal('sharedSession') }),
]);

export const endLineSchema = v.object({
  kind: v.literal('end'), profileCount: countSchema, sessionCount: countSchema,
});

export const sessionLineSchema = createSessionRecordSchema({ kind: v.literal('session') });

const achievementSchema = v.object({
  code: idSchema,
  unlockedAt: epochMsSchema,
  utcOffsetMinutes: sessionSchema.entries.utcOffsetMinutes,
});

const profileLineSchema = v.object({
  kind: v.literal('profile'),
  id: idSchema,
  name: nameSchema,
  skillLevel: v.picklist(SKILL_LEVELS),
  skillLevelUpdatedAt: epochMsSchema,
  styleResetAt: epochMsSchema,
  baselines: baselinesSchema,
  baselinesUpdatedAt: epochMsSchema,
  createdAt: epochMsSchema,
  achievements: createListSchema(achievementSchema, MAX_ACHIEVEMENT_COUNT),
});

export const bodyLineSchema = v.variant('kind', [profileLineSchema, sessionLineSchema]);

/** Returns the last field and closing brace of the line that starts with fieldsText. */
function encodeChecksum(fieldsText) {
  return `${CHECKSUM_PREFIX}${CRC32.str(fieldsText)}}`;
}

function hasValidChecksum(text) {
  const checksumIndex = text.lastIndexOf(CHECKSUM_PREFIX);
  return text.slice(checksumIndex) === encodeChecksum(text.slice(0, checksumIndex));
}

/** Reverses an editor's changes to spacing and escapes, unless text is nested too deeply. */
function normalizeJson(text) {
  try {
    return JSON.stringify(JSON.parse(text));
  } catch {
    return text;
  }
}

/** Returns the result of parseDocument for one line, which is invalid if its checksum differs. */
export function parseLine(text, lineSchema) {
  const result = parseDocument(text, defineFormat(lineSchema), FILE_SCHEMA_VERSION);
  if (result.kind !== 'valid' || hasValidChecksum(text)) return result;
  if (hasValidChecksum(normalizeJson(text))) return result;
  return { kind: 'invalid', reason: 'checksum does not match the text of the line' };
}

/** Leaves out the columns that the database derives, which an import computes again. */
function selectSchemaFields(row, objectSchema) {
  return Object.fromEntries(Object.keys(objectSchema.entries).map((key) => [key, row[key]]));
}

function encodeLine(content) {
  const fieldsText = JSON.stringify(content).slice(0, -'}'.length);
  return `${fieldsText}${encodeChecksum(fieldsText)}\n`;
}

export function encodeHeaderLine(fields) {
  return encodeLine({ format: FORMAT_NAME, schemaVersion: FILE_SCHEMA_VERSION, ...fields });
}

export function encodeProfileLine(profile) {
  return encodeLine(selectSchemaFields({ ...profile, kind: 'profile' }, profileLineSchema));
}

export function encodeSessionLine(record) {
  return encodeLine({ kind: 'session', ...record, session: selectSchemaFields(record.session, sessionSchema) });
}

export function encodeEndLine({ profileCount, sessionCount }) {
  return encodeLine({ kind: 'end', profileCount, sessionCount });
}
