import * as v from 'valibot';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../constants.js';

/** 2200-01-01T00:00:00Z. */
const MAX_EPOCH_MS = 7258118400000;

export function createIntegerSchema(minimum, maximum) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

export function createNumberSchema(minimum, maximum) {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

export function createListSchema(itemSchema, maxItemCount) {
  return v.pipe(v.array(itemSchema), v.maxLength(maxItemCount));
}

/** Identifiers become file names on both devices, so they hold no path characters. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,80}$/));
export const epochMsSchema = createIntegerSchema(0, MAX_EPOCH_MS);
export const scoreSchema = createIntegerSchema(0, 100);
export const speedSchema = createNumberSchema(0, 500);
export const nameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));
export const notesSchema = v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH));
