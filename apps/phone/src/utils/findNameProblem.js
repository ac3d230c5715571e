import { nameSchema } from '@tinless/core';
import * as v from 'valibot';

/**
 * Returns 'length', 'duplicate' or null. Names must differ in more than case, because the watch's
 * picker shows nothing else.
 */
export function findNameProblem(name, otherNames) {
  const result = v.safeParse(nameSchema, name);
  if (!result.success) return 'length';
  const lowerCaseName = result.output.toLowerCase();
  return otherNames.some((otherName) => otherName.toLowerCase() === lowerCaseName) ? 'duplicate' : null;
}
