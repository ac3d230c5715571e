import { defineFormat, epochMsSchema, idSchema } from '@tinless/core';
import * as v from 'valibot';
import { getOutboxName } from '../storage/fileNames.js';
import { openDocument } from '../storage/openDocument.js';

/** Limits repeated transfers. The first transfer of a new file starts at once. */
export const MAX_ACTIVE_TRANSFER_COUNT = 3;

/** A transfer that failed or has no result stays active for this long. */
export const TRANSFER_TIMEOUT_MS = 5 * 60000;

/** Without a sync request, a few delivered files are resent after 3, 12, 48, … days. */
export const FIRST_RESEND_DELAY_MS = 3 * 24 * 60 * 60000;
const RESEND_DELAY_FACTOR = 4;

/** transfers has the least recently attempted first. */
const deliveriesFormat = defineFormat(v.object({
  transfers: v.array(v.tuple([idSchema, v.picklist(['due', 'queued', 'delivered'])])),
  backoff: v.nullable(v.object({ startedAt: epochMsSchema, delayMs: v.number() })),
}));

/**
 * Decides when each outbox file is sent. A file is 'due' until the system accepts it, 'queued'
 * until the system reports its result, and then 'delivered' or 'due' again.
 */
export function createTransferQueue(files, outboxIds, { effects, clock }) {
  const { storedValue, writeValue } = openDocument(files, 'deliveries', {
    format: deliveriesFormat, mergeValues: (earlier, later) => later, effects,
  });
  const statusById = new Map(outboxIds.map((id) => [id, 'due']));
  /** The monotonic start time of each active transfer. */
  const startMsById = new Map();
  const newIds = new Set();
  let isPhoneReachable = false;
  let isWriting = false;

  function moveToEnd(id, status) {
    if (statusById.delete(id)) statusById.set(id, status);
  }

  function listIds(...statuses) {
    return [...statusById.keys()].filter((id) => statuses.includes(statusById.get(id)));
  }

  storedValue?.transfers.forEach(([id, status]) => moveToEnd(id, status));
  let backoff = listIds('delivered').length > 0 ? storedValue.backoff : null;
  let hasUnwrittenChanges = false;

  function setStatus(id, status) {
    moveToEnd(id, status);
    hasUnwrittenChanges = true;
  }

  /** A failed write is not repeated: its only cost is a repeated transfer after a restart. */
  function writeChanges() {
    if (isWriting || !hasUnwrittenChanges) return;
    isWriting = true;
    hasUnwrittenChanges = false;
    writeValue({ transfers: [...statusById], backoff }, () => { isWriting = false; });
  }

  function startTransfer(id) {
    startMsById.set(id, clock.monotonicMs);
    setStatus(id, 'queued');
    effects.requestEffect('sendFile', { name: getOutboxName(id), sessionId: id }, (result) => {
      if (!result.isSuccess) setStatus(id, 'due');
    });
  }

  function recordResult({ sessionId: id, isDelivered }) {
    setStatus(id, isDelivered ? 'delivered' : 'due');
    if (!isDelivered) return;
    startMsById.delete(id);
    backoff ??= { startedAt: clock.epochMs, delayMs: FIRST_RESEND_DELAY_MS };
  }

  function expireDeadlines() {
    startMsById.forEach((startMs, id) => {
      if (clock.monotonicMs - startMs >= TRANSFER_TIMEOUT_MS) startMsById.delete(id);
    });
    // The absolute value ends a delay that started while the clock was ahead.
    if (!backoff || Math.abs(clock.epochMs - backoff.startedAt) < backoff.delayMs) return;
    backoff = { startedAt: clock.epochMs, delayMs: backoff.delayMs * RESEND_DELAY_FACTOR };
    listIds('delivered').slice(0, MAX_ACTIVE_TRANSFER_COUNT).forEach((id) => setStatus(id, 'due'));
  }

  /** A queued file is offered again in case its result was missed. The host ignores a duplicate. */
  function sendDueFiles() {
    if (isPhoneReachable) expireDeadlines();
    newIds.forEach(startTransfer);
    newIds.clear();
    (isPhoneReachable ? listIds('due', 'queued') : listIds('due'))
      .filter((id) => !startMsById.has(id))
      .slice(0, Math.max(0, MAX_ACTIVE_TRANSFER_COUNT - startMsById.size))
      .forEach(startTransfer);
    writeChanges();
  }

  function addFile(id) {
    statusById.set(id, 'due');
    newIds.add(id);
  }

  function removeFile(id) {
    [statusById, startMsById, newIds].forEach((collection) => collection.delete(id));
    if (statusById.size === 0) backoff = null;
  }

  function requestResend(excludedIds) {
    startMsById.clear();
    listIds('queued', 'delivered')
      .filter((id) => !excludedIds.includes(id))
      .forEach((id) => setStatus(id, 'due'));
  }

  function setReachable(isReachable) {
    isPhoneReachable = isReachable;
    startMsById.clear();
  }

  return {
    addFile, removeFile, sendDueFiles, recordResult, requestResend, setReachable,
  };
}
