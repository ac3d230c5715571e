import { rateChangeAtLevel } from '@tinless/core';
import { formatChangeHeadline } from './formatChanges.js';

/** Returns the headline of a change whose later period is session, rated at its skillLevel. */
export function formatSessionChange(change, { skillLevel, profileKind, profileName }, t) {
  return formatChangeHeadline(change, {
    t,
    rating: rateChangeAtLevel(change, skillLevel),
    playerName: profileKind === 'owner' ? null : profileName,
  });
}
