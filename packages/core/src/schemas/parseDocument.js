import * as v from 'valibot';

function describeIssue(issue) {
  const path = v.getDotPath(issue);
  return path ? `${path}: ${issue.message}` : issue.message;
}

/**
 * Parses the JSON text of a stored or transferred document. Returns `{ kind: 'valid', value }`,
 * `{ kind: 'newerVersion', schemaVersion }` when its schemaVersion exceeds supportedVersion,
 * or `{ kind: 'invalid', reason }`.
 */
export function parseDocument(text, schema, supportedVersion) {
  let content;
  try {
    content = JSON.parse(text);
  } catch (error) {
    return { kind: 'invalid', reason: error.message };
  }
  if (content?.schemaVersion > supportedVersion) {
    return { kind: 'newerVersion', schemaVersion: content.schemaVersion };
  }
  const result = v.safeParse(schema, content, { abortEarly: true });
  return result.success
    ? { kind: 'valid', value: result.output }
    : { kind: 'invalid', reason: describeIssue(result.issues[0]) };
}
