import { getLearnedAt, listSessionKeys, selectProfileParts } from '@tinless/core';
import { subtractStoredSessions } from '../../database/styles.js';
import {
  deriveStyle, getStyleChecksum, listSnapshotStates, loadStyleIndex, markStylesChecked,
  markStyleSent, saveStyleSnapshot,
} from '../../database/styleSnapshots.js';

function createStyleMessage(styleIndex, profile, { parts, playerStyle }) {
  const { sessionParts, inheritedParts, deletedKeys } = styleIndex;
  const sessionKeys = listSessionKeys(parts);
  const storedKeys = listSessionKeys([...sessionParts, ...inheritedParts]);
  const excludedKeys = new Set([...storedKeys, ...deletedKeys]);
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
  const profiles = await listSnapshotStates(database);
  const isSendDue = (profile) => canSend && !profile.isSent;
  if (profiles.every((profile) => profile.isChecked && !isSendDue(profile))) return;

  let styleIndex = await loadStyleIndex(database);
  if (await subtractStoredSessions(database, styleIndex, profiles)) {
    styleIndex = await loadStyleIndex(database);
  }
  for (const profile of profiles) {
    const parts = selectProfileParts(styleIndex, profile, Date.now());
    if (profile.checksum !== getStyleChecksum(profile, parts) || isSendDue(profile)) {
      const style = await deriveStyle(database, profile, parts);
      await saveStyleSnapshot(database, profile, style);
      if (canSend) {
        await watchLink.pushStyle(createStyleMessage(styleIndex, profile, style));
        await markStyleSent(database, profile.id);
        onSent(profile.id);
      }
    }
  }
  // revision was read before styleIndex, so a concurrent write leaves the snapshots unchecked.
  await markStylesChecked(database, profiles[0].revision);
}
