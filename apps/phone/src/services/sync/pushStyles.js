import { getLearnedAt, selectProfileParts } from '@tinless/core';
import { listProfiles } from '../../database/profiles.js';
import {
  deriveStyle, getStyleChecksum, listStyleSnapshots, loadStyleIndex, markStyleSent,
  saveStyleSnapshot,
} from '../../database/styleSnapshots.js';

const listKeys = (parts) => parts.flatMap((part) => part.sessionKeys);

function createStyleMessage(styleIndex, profile, { parts, playerStyle }) {
  const { sessionParts, inheritedParts, deletedKeys } = styleIndex;
  const sessionKeys = listKeys(parts);
  const excludedKeys = new Set([...listKeys([...sessionParts, ...inheritedParts]), ...deletedKeys]);
  sessionKeys.forEach((key) => excludedKeys.delete(key));
  return {
    profileId: profile.id,
    styleResetAt: profile.styleResetAt,
    snapshot: {
      checksum: getStyleChecksum(profile, parts),
      sessionKeys,
      learnedAt: getLearnedAt(0, profile.styleResetAt),
      includesVersion1Sessions: parts.some((part) => part.includesVersion1Sessions),
      contribution: playerStyle,
    },
    excludedSessionKeys: [...excludedKeys],
  };
}

/**
 * Updates the stored snapshot of each profile whose parts have changed. With canSend it also sends
 * each snapshot that is not yet sent, and then calls onSent(profileId).
 */
export async function pushStyles({ database, watchLink }, { canSend, onSent }) {
  const styleIndex = await loadStyleIndex(database);
  const snapshots = await listStyleSnapshots(database);
  const profiles = await listProfiles(database);
  for (const profile of profiles.filter(({ kind }) => kind !== 'unassigned')) {
    const parts = selectProfileParts(styleIndex, profile, Date.now());
    const snapshot = snapshots.find(({ profileId }) => profileId === profile.id);
    const isCurrent = snapshot?.checksum === getStyleChecksum(profile, parts);
    if (!isCurrent || (canSend && !snapshot.isSent)) {
      const style = await deriveStyle(database, profile, parts);
      await saveStyleSnapshot(database, profile, style);
      if (canSend) {
        await watchLink.pushStyle(createStyleMessage(styleIndex, profile, style));
        await markStyleSent(database, profile.id);
        onSent(profile.id);
      }
    }
  }
}
