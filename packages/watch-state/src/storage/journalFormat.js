import {
  appendChecksum, createIntegerSchema, createNumberSchema, defineFormat, encodeDocument,
  epochMsSchema, gameIndexSchema, gameScoreSchema, hasChecksum, hasValidChecksum, idSchema,
  learningDataSchema, matchFormatSchema, parseDocument, playerSchema, serviceBoxSchema,
  sessionSchema, swingSchema, upgradeSwingToVersion2,
} from '@tinless/core';
import * as v from 'valibot';

/** Above any human total, and within the limit of session.calories. */
export const MAX_KILOCALORIES = 50000;

const recordedSwingSchema = v.object({
  ...v.omit(swingSchema, ['id', 'sessionId']).entries,
  learningData: learningDataSchema,
});

const setupSchema = v.object({
  ...v.pick(sessionSchema, [
    'profileId', 'skillLevel', 'gradingVersion', 'drillType', 'drill', 'opponentName', 'utcOffsetMinutes',
  ]).entries,
  sessionId: idSchema,
  matchSetup: v.nullable(v.object({
    firstServer: playerSchema, firstBox: serviceBoxSchema, format: matchFormatSchema,
  })),
});

const scoreCheckpointSchema = v.object({
  format: matchFormatSchema,
  games: v.array(gameScoreSchema),
  server: playerSchema,
  box: serviceBoxSchema,
});

const FIELDS_BY_ENTRY_TYPE = {
  swing: { swing: recordedSwingSchema },
  heartRate: { bpm: createIntegerSchema(1, 300), sampledAt: epochMsSchema },
  calories: { kilocalories: createNumberSchema(0, MAX_KILOCALORIES) },
  point: { winner: playerSchema },
  checkpoint: { score: v.nullable(scoreCheckpointSchema) },
  undo: {},
  box: { box: serviceBoxSchema },
  setScore: {
    gameIndex: gameIndexSchema, ...gameScoreSchema.entries, server: v.nullable(playerSchema),
  },
  format: { format: matchFormatSchema },
  nextSet: {},
  motion: { isMotionOn: v.boolean() },
  start: { setup: setupSchema, isMotionOn: v.boolean() },
  resume: {},
  end: { endedAt: epochMsSchema },
  save: { endedAt: epochMsSchema, shouldWriteWorkout: v.boolean() },
  discard: {},
  workout: { workoutId: sessionSchema.entries.healthWorkoutId },
};

const entrySchema = v.variant('type', Object.entries(FIELDS_BY_ENTRY_TYPE).map(([type, fields]) => (
  v.object({
    type: v.literal(type), seq: v.number(), timeMs: epochMsSchema, ...fields,
  })
)));

/** Version 1 did not record whether motion was on, so it counts as off until the first swing. */
function upgradeEntryToVersion2(entry) {
  switch (entry.type) {
    case 'start':
      return { ...entry, setup: { ...entry.setup, opponentName: null }, isMotionOn: false };
    case 'swing':
      return { ...entry, swing: upgradeSwingToVersion2(entry.swing) };
    case 'autosave':
      return { ...entry, type: 'checkpoint', score: null };
    default:
      return entry;
  }
}

/**
 * The format of one line. Each line holds its own schemaVersion, because a session that is resumed
 * after an update has lines of two versions. A line without one is version 1.
 */
const entryFormat = defineFormat(entrySchema, [upgradeEntryToVersion2]);

/** Throws on a host's invalid uuid or utcOffsetMinutes, before the session starts. */
export function parseSessionSetup(setup) {
  const { success, output, issues } = v.safeParse(setupSchema, setup);
  if (!success) throw new TypeError(`${v.getDotPath(issues[0])}: ${issues[0].message}`);
  return output;
}

const encodeLine = (entry) => appendChecksum(encodeDocument(entry, entryFormat));

/** Returns the result of parseDocument, or invalid for a wrong checksum. Version 1 has none. */
function parseLine(line) {
  const isDamaged = hasChecksum(line) && !hasValidChecksum(line);
  return isDamaged ? { kind: 'invalid' } : parseDocument(line, entryFormat, 1);
}

/**
 * Each line starts with a line break, which separates it from a preceding partial append. The start
 * entry is written twice, because no other entry can be read without it.
 */
export function encodeEntries(entries) {
  return entries
    .map((entry) => `\n${encodeLine(entry)}`.repeat(entry.type === 'start' ? 2 : 1))
    .join('');
}

/**
 * Returns `{ entries, hasVersion1Gap }` without invalid or repeated lines. hasVersion1Gap means
 * that an entry is missing where no checkpoint can restore the score. Returns null when text has
 * no start entry, or has a line of a newer version.
 */
export function decodeJournal(text) {
  const entries = [];
  let lastSeq = 0;
  let hasVersion1Gap = false;
  for (const line of text.split('\n').filter(Boolean)) {
    const { kind, value: entry, schemaVersion } = parseLine(line);
    if (kind === 'newerVersion') return null;
    if (entry?.seq > lastSeq) {
      hasVersion1Gap ||= schemaVersion === 1 && entry.seq > lastSeq + 1;
      entries.push(entry);
      lastSeq = entry.seq;
    }
  }
  return entries[0]?.type === 'start' ? { entries, hasVersion1Gap } : null;
}

/** Returns whether text holds at most one line, which is then a partial start entry. */
export function isEmptyJournal(text) {
  return !text.trim().includes('\n');
}
