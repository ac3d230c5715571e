import CRC32 from 'crc-32';
import * as v from 'valibot';
import { derivePlayerStyle } from '../motion/playerStyle.js';
import { styleContributionSchema } from '../motion/styleSchemas.js';
import { epochMsSchema } from '../schemas/fields.js';

/**
 * The style contribution of the sessions in sessionKeys. It applies while learnedAt is greater
 * than the profile's styleResetAt. includesVersion1Sessions marks the baselines of a version 1
 * style file, which include every version 1 session of the profile but list only the last 20.
 */
export const stylePartSchema = v.object({
  sessionKeys: v.array(v.number()),
  learnedAt: epochMsSchema,
  includesVersion1Sessions: v.boolean(),
  contribution: styleContributionSchema,
});

/** Returns the CRC-32 of the JSON text of value. */
export function getChecksum(value) {
  return CRC32.str(JSON.stringify(value));
}

/** Returns a 32-bit hash of sessionId. The keys of 2,000 sessions take 22 KB, their ids 78 KB. */
export function getSessionKey(sessionId) {
  return CRC32.str(sessionId);
}

/** Returns a learnedAt that is greater than styleResetAt even when the clock of timeMs is wrong. */
export function getLearnedAt(timeMs, styleResetAt) {
  return Math.max(timeMs, styleResetAt + 1);
}

export function createStylePart(sessionId, learnedAt, contribution) {
  const sessionKeys = [getSessionKey(sessionId)];
  return {
    sessionKeys, learnedAt, includesVersion1Sessions: false, contribution,
  };
}

export function listSessionKeys(parts) {
  return parts.flatMap((part) => part.sessionKeys);
}

/** Returns one part for parts, which must be disjoint, not empty and ordered oldest first. */
export function mergeStyleParts(parts) {
  return {
    sessionKeys: listSessionKeys(parts),
    learnedAt: Math.min(...parts.map((part) => part.learnedAt)),
    includesVersion1Sessions: parts.some((part) => part.includesVersion1Sessions),
    contribution: derivePlayerStyle(parts.map((part) => part.contribution)),
  };
}

/** Returns parts, in order, without those that share a key with a larger or an earlier part. */
export function selectDisjointParts(parts) {
  const selectedParts = new Set();
  const selectedKeys = new Set();
  const partsBySize = [...parts]
    .sort((first, second) => second.sessionKeys.length - first.sessionKeys.length);
  for (const part of partsBySize) {
    if (!part.sessionKeys.some((key) => selectedKeys.has(key))) {
      selectedParts.add(part);
      part.sessionKeys.forEach((key) => selectedKeys.add(key));
    }
  }
  return parts.filter((part) => selectedParts.has(part));
}
