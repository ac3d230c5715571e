import {
  convertVersion1Baselines, convertVersion1Style, createStylePart, defineFormat, epochMsSchema,
  getLearnedAt, getSessionKey, parseDocument, stylePartSchema, styleSnapshotSchema,
} from '@tinless/core';
import * as v from 'valibot';

/**
 * The style is snapshot followed by parts. version1DrillParts keeps a copy of the drill examples
 * of a version 1 file, which no session holds, in case a later snapshot omits them.
 */
const styleFileSchema = v.object({
  styleResetAt: epochMsSchema,
  snapshot: v.nullable(styleSnapshotSchema),
  parts: v.array(stylePartSchema),
  version1DrillParts: v.array(stylePartSchema),
});

export const EMPTY_STYLE_FILE = {
  styleResetAt: 0, snapshot: null, parts: [], version1DrillParts: [],
};

/** The phone can derive the baselines from its sessions, but not the drill examples. */
function upgradeStyleFileToVersion2({ styleResetAt, learnedSessionIds, playerStyle }) {
  const learnedAt = getLearnedAt(0, styleResetAt);
  const baselinePart = {
    sessionKeys: learnedSessionIds.map(getSessionKey),
    learnedAt,
    includesVersion1Sessions: true,
    contribution: convertVersion1Baselines(playerStyle),
  };
  const drillContribution = convertVersion1Style(playerStyle);
  const version1DrillParts = drillContribution.drills.length > 0
    ? [createStylePart(`drills:${learnedSessionIds}`, learnedAt, drillContribution)]
    : [];
  return {
    styleResetAt, snapshot: null, parts: [baselinePart, ...version1DrillParts], version1DrillParts,
  };
}

export const styleFileFormat = defineFormat(styleFileSchema, [upgradeStyleFileToVersion2]);

/** Validates two fields only, so that checking the files of 61 profiles stays cheap. */
const syncedFileFormat = {
  ...styleFileFormat,
  schema: v.object({ snapshot: v.object({ checksum: v.number() }), parts: v.strictTuple([]) }),
};

/** Returns whether text is a style file with no parts and a snapshot of this checksum. */
export function hasOnlySnapshot(text, checksum) {
  return parseDocument(text, syncedFileFormat).value?.snapshot.checksum === checksum;
}
