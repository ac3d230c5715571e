import * as v from 'valibot';

/**
 * Returns the format of a stored or transferred JSON document. schema describes the current
 * version only. upgradeSteps[N - 1] takes unvalidated content of version N and returns content of
 * version N + 1, so appending a step raises format.version.
 */
export function defineFormat(schema, upgradeSteps = []) {
  return { schema, upgradeSteps, version: upgradeSteps.length + 1 };
}

/** Returns the JSON text of content, with the current schemaVersion of format. */
export function encodeDocument(content, format) {
  return JSON.stringify({ schemaVersion: format.version, ...content });
}

function upgradeContent(content, schemaVersion, { upgradeSteps }) {
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
    throw new RangeError(`schemaVersion must be a positive integer, received ${schemaVersion}`);
  }
  return upgradeSteps.slice(schemaVersion - 1).reduce((value, runStep) => runStep(value), content);
}

function describeIssue(issue) {
  const path = v.getDotPath(issue);
  return path ? `${path}: ${issue.message}` : issue.message;
}

/**
 * Parses text, upgrades it to the current version of format and validates it. Returns
 * `{ kind: 'valid', value, schemaVersion }`, `{ kind: 'newerVersion', schemaVersion }` or
 * `{ kind: 'invalid', reason }`, where schemaVersion is the version that text was written in.
 * defaultVersion applies to content without a schemaVersion, such as a line after a header line.
 */
export function parseDocument(text, format, defaultVersion = null) {
  try {
    const content = JSON.parse(text);
    const schemaVersion = content?.schemaVersion ?? defaultVersion;
    if (schemaVersion > format.version) return { kind: 'newerVersion', schemaVersion };
    const upgradedContent = upgradeContent(content, schemaVersion, format);
    const result = v.safeParse(format.schema, upgradedContent, { abortEarly: true });
    return result.success
      ? { kind: 'valid', value: result.output, schemaVersion }
      : { kind: 'invalid', reason: describeIssue(result.issues[0]) };
  } catch (error) {
    // Thrown by JSON.parse, or by an upgrade step on content that lacks its version's structure.
    return { kind: 'invalid', reason: error.message };
  }
}
