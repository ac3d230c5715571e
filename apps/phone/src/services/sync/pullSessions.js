import { importWatchPayload } from '../../database/importer.js';

/** Import results after which the watch may delete its copy. */
const ACKNOWLEDGED_KINDS = ['imported', 'duplicate', 'deleted'];

/**
 * Imports each session that the watch has delivered, then acknowledges those that are committed.
 * A session that cannot be read or stored stays on the watch and blocks no other. Returns one
 * `{ sessionId, kind }` for each, where kind is the importer's result or 'failed'.
 */
export async function pullSessions({ database, watchLink }) {
  const results = [];
  for (const { sessionId, readPayloadText } of await watchLink.pullPending()) {
    const result = await readPayloadText()
      .then((payloadText) => importWatchPayload(database, payloadText))
      .catch((error) => ({ kind: 'failed', reason: error.message }));
    results.push({ sessionId, ...result });
  }
  const acknowledgedIds = results
    .filter((result) => ACKNOWLEDGED_KINDS.includes(result.kind))
    .map((result) => result.sessionId);
  if (acknowledgedIds.length > 0) await watchLink.ack(acknowledgedIds);
  return results;
}
