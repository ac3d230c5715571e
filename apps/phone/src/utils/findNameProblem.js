import { nameSchema } from '@tinless/core';
import * as v from 'valibot';
import { getNameKey } from './getNameKey.js';

/**
 * Returns 'length', 'duplicate' or null. Names must differ in more than case, because the watch's
 * picker shows nothing else.
 */
export function findNameProblem(name, otherNames) {
  const result = v.safeParse(nameSchema, name);
  if (!result.success) return 'length';
  return otherNames.map(getNameKey).includes(getNameKey(result.output)) ? 'duplicate' : null;
}
