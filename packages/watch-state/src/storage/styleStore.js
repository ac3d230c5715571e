import {
  createPlayerStyle, defineFormat, encodeDocument, epochMsSchema, idSchema, playerStyleSchema,
  updatePlayerStyle,
} from '@tinless/core';
import * as v from 'valibot';
import { openDocument } from './openDocument.js';

/** An id is needed only until its session reaches the outbox, and sessions do so in order. */
const MAX_LEARNED_SESSION_ID_COUNT = 20;

const styleFileFormat = defineFormat(v.object({
  styleResetAt: epochMsSchema,
  learnedSessionIds: v.array(idSchema),
  playerStyle: playerStyleSchema,
}));

/**
 * Holds each profile's learned style. A file is parsed when its profile first plays. It outlives
 * its profile, because a reinstalled phone app lists no student until a backup is restored.
 */
export function createStyleStore(files, { effects, settings }) {
  const styleFiles = files.filter((file) => file.name.startsWith('style-'));
  const documentByProfileId = new Map();

  function getDocument(profileId) {
    if (!documentByProfileId.has(profileId)) {
      documentByProfileId.set(profileId, openDocument(styleFiles, `style-${profileId}`, styleFileFormat));
    }
    return documentByProfileId.get(profileId);
  }

  /** The phone's baselines apply only to a profile with no style on this watch. */
  function getPlayerStyle(profileId) {
    const profile = settings.getProfile(profileId);
    const { value } = getDocument(profileId);
    if (!value) return createPlayerStyle(profile.baselines);
    return value.styleResetAt < profile.styleResetAt ? createPlayerStyle() : value.playerStyle;
  }

  /** Adds a session to its profile's style at most once, then calls onResult({ isSuccess }). */
  function learnSession({ setup: { sessionId, profileId, drillType }, swings }, onResult) {
    const { name, value: previousValue } = getDocument(profileId);
    const learnedSessionIds = previousValue?.learnedSessionIds ?? [];
    if (swings.length === 0 || learnedSessionIds.includes(sessionId)) {
      onResult({ isSuccess: true });
      return;
    }
    const { styleResetAt } = settings.getProfile(profileId);
    const value = {
      styleResetAt: Math.max(styleResetAt, previousValue?.styleResetAt ?? 0),
      learnedSessionIds: [...learnedSessionIds, sessionId].slice(-MAX_LEARNED_SESSION_ID_COUNT),
      playerStyle: updatePlayerStyle(getPlayerStyle(profileId), { swings, drillType }),
    };
    effects.requestEffect('writeFile', { name, text: encodeDocument(value, styleFileFormat) }, (result) => {
      if (result.isSuccess) documentByProfileId.set(profileId, { name, value });
      onResult(result);
    });
  }

  return { getPlayerStyle, learnSession };
}
