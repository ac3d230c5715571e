import * as v from 'valibot';
import { SHOT_TYPES, SKILL_LEVELS } from '../constants.js';
import { idSchema } from './fields.js';

const tipParameterSchema = v.nullable(v.union([v.pipe(v.string(), v.maxLength(80)), v.number()]));

export const tipSchema = v.object({
  id: idSchema,
  sessionId: v.string(),
  shotType: v.picklist(SHOT_TYPES),
  level: v.picklist(SKILL_LEVELS),
  text: v.pipe(v.string(), v.maxLength(1000)),
  code: idSchema,
  parameters: v.pipe(v.record(idSchema, tipParameterSchema), v.maxEntries(20)),
});
