import {
  createPlayerStyle, epochMsSchema, idSchema, playerStyleSchema, updatePlayerStyle,
} from '@tinless/core';
import * as v from 'valibot';
import { FILE_SCHEMA_VERSION, openDocument } from './openDocument.js';

/** An id is needed only until its session reaches the outbox, and sessions do so in order. */
const MAX_LEARNED_SESSION_ID_COUNT = 20;

const styleDocumentSchema = v.object({
  schemaVersion: v.literal(FILE_SCHEMA_VERSION),
  styleResetAt: epochMsSchema,
  learnedSessionIds: v.array(idSchema),
  playerStyle: playerStyleSchema,
});

/** Holds each profile's learned style. A file is parsed when its profile first plays. */
export function createStyleStore(files, effects) {
  const styleFiles = files.filter((file) => file.name.startsWith('style-'));
  const documentByProfileId = new Map();

  function getDocument(profileId) {
    if (!documentByProfileId.has(profileId)) {
      documentByProfileId.set(profileId, openDocument(styleFiles, `style-${profileId}`, styleDocumentSchema));
    }
    return documentByProfileId.get(profileId);
  }

  /** The phone's baselines apply only to a profile with no style on this watch. */
  function getPlayerStyle(profile) {
    const { value } = getDocument(profile.id);
    if (!value) return createPlayerStyle(profile.baselines);
    return value.styleResetAt < profile.styleResetAt ? createPlayerStyle() : value.playerStyle;
  }

  /** Adds a session to the profile's style at most once, then calls onResult({ isSuccess }). */
  function learnSession(profile, { sessionId, swings, drillType }, onResult) {
    const { name, value: previousValue } = getDocument(profile.id);
    const learnedSessionIds = previousValue?.learnedSessionIds ?? [];
    if (swings.length === 0 || learnedSessionIds.includes(sessionId)) {
      onResult({ isSuccess: true });
      return;
    }
    const value = {
      schemaVersion: FILE_SCHEMA_VERSION,
      styleResetAt: Math.max(profile.styleResetAt, previousValue?.styleResetAt ?? 0),
      learnedSessionIds: [...learnedSessionIds, sessionId].slice(-MAX_LEARNED_SESSION_ID_COUNT),
      playerStyle: updatePlayerStyle(getPlayerStyle(profile), { swings, drillType }),
    };
    effects.requestEffect('writeFile', { name, text: JSON.stringify(value) }, (result) => {
      if (result.isSuccess) documentByProfileId.set(profile.id, { name, value });
      onResult(result);
    });
  }

  return { getPlayerStyle, learnSession };
}
