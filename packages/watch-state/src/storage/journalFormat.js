import {
  createIntegerSchema, createNumberSchema, defineFormat, epochMsSchema, idSchema,
  learningDataSchema, matchFormatSchema, parseDocument, PLAYERS, SERVICE_BOXES, sessionSchema,
  swingSchema,
} from '@tinless/core';
import * as v from 'valibot';

/** Far above any human total, and within the session schema's limit. */
export const MAX_KILOCALORIES = 50000;

export const recordedSwingSchema = v.object({
  ...v.omit(swingSchema, ['id', 'sessionId']).entries,
  learningData: learningDataSchema,
});

const setupSchema = v.object({
  ...v.pick(sessionSchema, ['profileId', 'skillLevel', 'drillType', 'utcOffsetMinutes']).entries,
  sessionId: idSchema,
  matchSetup: v.nullable(v.object({
    firstServer: v.picklist(PLAYERS),
    firstBox: v.picklist(SERVICE_BOXES),
    format: matchFormatSchema,
  })),
});

const FIELDS_BY_ENTRY_TYPE = {
  swing: { swing: recordedSwingSchema },
  heartRate: { bpm: createIntegerSchema(1, 300), sampledAt: epochMsSchema },
  calories: { kilocalories: createNumberSchema(0, MAX_KILOCALORIES) },
  point: { winner: v.picklist(PLAYERS) },
  undo: {},
  box: { box: v.picklist(SERVICE_BOXES) },
  start: { setup: setupSchema },
  resume: {},
  end: { endedAt: epochMsSchema },
  autosave: { isAutosaved: v.boolean() },
  save: { endedAt: epochMsSchema, shouldWriteWorkout: v.boolean() },
  workout: { workoutId: sessionSchema.entries.healthWorkoutId },
};

const entrySchema = v.variant('type', Object.entries(FIELDS_BY_ENTRY_TYPE).map(([type, fields]) => (
  v.object({
    type: v.literal(type), seq: v.number(), timeMs: epochMsSchema, ...fields,
  })
)));

/** The format of one line. Only the start entry holds the schemaVersion. */
export const journalFormat = defineFormat(entrySchema);

/** Throws on a host's invalid uuid or utcOffsetMinutes, before any play depends on them. */
export function parseSessionSetup(setup) {
  const { success, output, issues } = v.safeParse(setupSchema, setup);
  if (!success) throw new TypeError(`${v.getDotPath(issues[0])}: ${issues[0].message}`);
  return output;
}

/** Each entry starts with a line break, which isolates whatever a torn append left before it. */
export function encodeEntries(entries) {
  return entries.map((entry) => `\n${JSON.stringify(entry)}`).join('');
}

/**
 * Returns the entries of a journal's text, without torn lines or the repeats of a retried append.
 * Returns null when there is no start entry of a supported version.
 */
export function decodeEntries(text) {
  const entries = [];
  let lastSeq = 0;
  for (const line of text.split('\n').filter(Boolean)) {
    const entry = parseDocument(line, journalFormat, 1).value;
    if (entry?.seq > lastSeq) {
      entries.push(entry);
      lastSeq = entry.seq;
    }
  }
  return entries[0]?.type === 'start' ? entries : null;
}

/** Returns whether text is only the remains of a first append, so that no play is in it. */
export function isEmptyJournal(text) {
  return !text.trim().includes('\n');
}
