import {
  createStylePart, derivePlayerStyle, getLearnedAt, getSessionKey,
} from '@tinless/core';
import { listDocumentFiles, openDocument } from './openDocument.js';
import {
  addPart, applyReset, applyStyleMessage, listParts, mergeStyleFiles,
} from './styleFile.js';
import { EMPTY_STYLE_FILE, hasOnlySnapshot, styleFileFormat } from './styleFormat.js';

const getBaseName = (profileId) => `style-${profileId}`;

/**
 * Holds each profile's learned style. A file is parsed on first use. It is kept when the phone no
 * longer lists its profile, because a reinstalled phone lists no student until a restore.
 */
export function createStyleStore(files, { effects, settings }) {
  const styleFiles = files.filter((file) => file.name.startsWith('style-'));
  const documentByProfileId = new Map();

  function getDocument(profileId) {
    if (!documentByProfileId.has(profileId)) {
      const { storedValue, writeValue } = openDocument(styleFiles, getBaseName(profileId), {
        format: styleFileFormat, mergeValues: mergeStyleFiles, effects,
      });
      documentByProfileId.set(profileId, { value: storedValue ?? EMPTY_STYLE_FILE, writeValue });
    }
    return documentByProfileId.get(profileId);
  }

  function getStyleFile(profileId) {
    return applyReset(getDocument(profileId).value, settings.getProfile(profileId).styleResetAt);
  }

  /** After a failed write the new content still applies until the app closes. */
  function writeStyleFile(profileId, styleFile, onResult = null) {
    const document = getDocument(profileId);
    document.value = styleFile;
    document.writeValue(styleFile, onResult);
  }

  function getPlayerStyle(profileId) {
    return derivePlayerStyle(listParts(getStyleFile(profileId)).map((part) => part.contribution));
  }

  /** Adds a session's contribution at most once, then calls onResult({ isSuccess }). */
  function learnSession({ setup: { sessionId, profileId }, startedAt }, contribution, onResult) {
    const styleFile = getStyleFile(profileId);
    const learnedAt = getLearnedAt(startedAt, styleFile.styleResetAt);
    const part = createStylePart(sessionId, learnedAt, contribution);
    writeStyleFile(profileId, addPart(styleFile, part), onResult);
  }

  function applySnapshot(message) {
    writeStyleFile(message.profileId, applyStyleMessage(getStyleFile(message.profileId), message));
  }

  /** Returns the parts with a session that is neither in the snapshot nor in pendingSessionIds. */
  function listUnsyncedParts(profileId, pendingSessionIds) {
    const pendingKeys = new Set(pendingSessionIds.map(getSessionKey));
    return getStyleFile(profileId).parts
      .filter((part) => part.sessionKeys.some((key) => !pendingKeys.has(key)));
  }

  /** Returns whether the style is the snapshot with this checksum plus pending sessions only. */
  function isSynced(profileId, checksum, pendingSessionIds) {
    if (!documentByProfileId.has(profileId)) {
      const profileFiles = listDocumentFiles(styleFiles, getBaseName(profileId));
      if (profileFiles.length === 1 && hasOnlySnapshot(profileFiles[0].text, checksum)) return true;
    }
    return getStyleFile(profileId).snapshot?.checksum === checksum
      && listUnsyncedParts(profileId, pendingSessionIds).length === 0;
  }

  /** Returns the styleResetAt and styleParts of a profile in a watch report. */
  function getReportFields(profileId, pendingSessionIds) {
    const { styleResetAt } = getStyleFile(profileId);
    return { styleResetAt, styleParts: listUnsyncedParts(profileId, pendingSessionIds) };
  }

  return {
    getPlayerStyle, learnSession, applySnapshot, isSynced, getReportFields,
  };
}
