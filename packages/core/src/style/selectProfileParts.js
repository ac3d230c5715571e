import { listSessionKeys, selectDisjointParts } from './styleParts.js';

const hasOneSession = (part) => part.sessionKeys.length === 1;

/**
 * An inherited part replaces the stored sessions that it includes. It is not used when it includes
 * a deleted or moved session, or only sessions that have a part of their own.
 */
function addInheritedParts(sessionParts, inheritedParts, withdrawnKeys) {
  const validParts = inheritedParts
    .filter((part) => !part.sessionKeys.some((key) => withdrawnKeys.has(key)));
  const singleParts = [...sessionParts, ...validParts.filter(hasOneSession)];
  const singleKeys = new Set(listSessionKeys(singleParts));
  const mergedParts = validParts
    .filter((part) => part.sessionKeys.some((key) => !singleKeys.has(key)));
  const parts = selectDisjointParts([...mergedParts, ...singleParts]);
  return parts.some((part) => part.includesVersion1Sessions)
    ? parts.filter((part) => part.gradingVersion !== 1)
    : parts;
}

/**
 * Returns the parts of a profile's style on the phone, oldest first, with each session in at most
 * one. sessionParts has a part for each stored session, and inheritedParts those that a watch
 * uploaded; both cover all profiles. A part dated after nowMs has a wrong date, and comes first.
 */
export function selectProfileParts({ sessionParts, inheritedParts, deletedKeys }, profile, nowMs) {
  const isCurrent = (part) => (
    part.profileId === profile.id && part.learnedAt > profile.styleResetAt
  );
  let parts = sessionParts.filter(isCurrent);
  if (inheritedParts.some(isCurrent)) {
    const otherParts = sessionParts.filter((part) => part.profileId !== profile.id);
    const withdrawnKeys = new Set([...deletedKeys, ...listSessionKeys(otherParts)]);
    parts = addInheritedParts(parts, inheritedParts.filter(isCurrent), withdrawnKeys);
  }
  const getSortKey = ({ learnedAt }) => (learnedAt > nowMs ? 0 : learnedAt);
  return parts.sort((first, second) => getSortKey(first) - getSortKey(second));
}
