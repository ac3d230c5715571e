// Pure updates of the content of a style file. See styleFormat.js.
import { mergeStyleParts, selectDisjointParts } from '@tinless/core';

/** Bounds the file of a watch that never receives a snapshot. A part takes 0.5 to 2.5 KB. */
export const MAX_PART_COUNT = 30;

export function listParts({ snapshot, parts }) {
  return snapshot ? [snapshot, ...parts] : parts;
}

/** Removes what was learned before styleResetAt. */
export function applyReset(styleFile, styleResetAt) {
  if (styleResetAt <= styleFile.styleResetAt) return styleFile;
  const parts = styleFile.parts.filter((part) => part.learnedAt > styleResetAt);
  return {
    styleResetAt, snapshot: null, parts, version1DrillParts: [],
  };
}

/** Adds newPart, which has one key, unless the style has that key already. */
export function addPart(styleFile, newPart) {
  const [sessionKey] = newPart.sessionKeys;
  if (listParts(styleFile).some((part) => part.sessionKeys.includes(sessionKey))) return styleFile;
  const parts = [...styleFile.parts, newPart];
  if (parts.length <= MAX_PART_COUNT) return { ...styleFile, parts };
  return { ...styleFile, parts: [mergeStyleParts(parts.slice(0, 2)), ...parts.slice(2)] };
}

function restoreVersion1Drills(styleFile) {
  return styleFile.version1DrillParts.reduce(addPart, styleFile);
}

/**
 * Replaces the parts whose keys are all in the message with its snapshot. When the message predates
 * a reset or lists only some keys of a part, every part is kept and snapshot becomes null.
 */
export function applyStyleMessage(storedFile, { styleResetAt, snapshot, excludedSessionKeys }) {
  const styleFile = applyReset(storedFile, styleResetAt);
  const knownKeys = new Set([...snapshot.sessionKeys, ...excludedSessionKeys]);
  const isKnown = (key) => knownKeys.has(key);
  const parts = listParts(styleFile).filter((part) => !part.sessionKeys.every(isKnown));
  const isRejected = styleResetAt < styleFile.styleResetAt
    || parts.some((part) => part.sessionKeys.some(isKnown));
  return isRejected
    ? { ...styleFile, snapshot: null, parts: listParts(styleFile) }
    : restoreVersion1Drills({ ...styleFile, snapshot, parts });
}

/** Merges a style file with the one that replaced it while it could not be read. */
export function mergeStyleFiles(earlier, later) {
  const styleResetAt = Math.max(earlier.styleResetAt, later.styleResetAt);
  const styleFiles = [earlier, later].map((styleFile) => applyReset(styleFile, styleResetAt));
  return {
    styleResetAt,
    snapshot: null,
    parts: selectDisjointParts(styleFiles.flatMap(listParts)),
    version1DrillParts: selectDisjointParts(styleFiles.flatMap((file) => file.version1DrillParts)),
  };
}
