import { createJournal } from '../storage/journal.js';
import { journalFormat } from '../storage/journalFormat.js';
import { createSessionData } from './sessionData.js';

export const IDLE_TIMEOUT_MS = 15 * 60000;

/** Bounds the time that a restart adds to a session, in case the wall clock changed meanwhile. */
const MAX_RESTART_GAP_MS = 60 * 60000;

/**
 * Returns a session rebuilt from storedEntries: its data, its journal and its clock. The clock is
 * epoch time that advances with the monotonic clock, so a wall-clock change does not affect it.
 */
export function openSessionLog(sessionId, storedEntries, { effects, clock }) {
  const { data, applyEntry } = createSessionData();
  const lastStoredEntry = storedEntries[storedEntries.length - 1];
  const journal = createJournal(sessionId, lastStoredEntry?.seq ?? 0, effects);
  let clockOffsetMs = null;
  storedEntries.forEach(applyEntry);

  function startClock() {
    const earliestMs = lastStoredEntry?.timeMs ?? clock.epochMs;
    const timeMs = Math.min(Math.max(clock.epochMs, earliestMs), earliestMs + MAX_RESTART_GAP_MS);
    clockOffsetMs = timeMs - clock.monotonicMs;
  }

  /** Until startClock is called, time stands at the last stored entry. */
  function getTimeMs() {
    return clockOffsetMs === null ? data.lastEntryAt : clock.monotonicMs + clockOffsetMs;
  }

  function getIdleMs() {
    return getTimeMs() - data.lastActivityAt;
  }

  /** Returns when play ended: now, or the last activity if that was 15 minutes ago or more. */
  function getEndTimeMs() {
    return data.endedAt ?? (getIdleMs() >= IDLE_TIMEOUT_MS ? data.lastActivityAt : getTimeMs());
  }

  function addEntry(type, fields = {}) {
    const entry = { type, timeMs: getTimeMs(), ...fields };
    applyEntry(entry);
    journal.addEntry(entry);
  }

  /** Adds an entry and writes the journal at once, then calls onResult({ isSuccess }). */
  function commitEntry(type, fields = {}, onResult = null) {
    addEntry(type, fields);
    journal.flushEntries(onResult);
  }

  return {
    sessionId, data, journal, startClock, getTimeMs, getIdleMs, getEndTimeMs, addEntry, commitEntry,
  };
}

export function startSessionLog(setup, services) {
  const log = openSessionLog(setup.sessionId, [], services);
  log.startClock();
  log.commitEntry('start', { schemaVersion: journalFormat.version, setup });
  return log;
}
