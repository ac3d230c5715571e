import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { VALUES_PER_SAMPLE } from '@tinless/core';
import { PHONE_ARGUMENTS } from '../../../test/factories/androidMessages.js';

/** A reading is `[seconds, ax, ay, az, gx, gy, gz]` in Core Motion's units. */
function createFaceUpReadings(count) {
  return Array.from({ length: count }, (_, index) => [5000 + index / 100, 0, 0, -1, 0, 0, 0]);
}

function defineMotionTests(runDriver) {
  it('converts to milliseconds and m/s², and negates acceleration but not rotation', () => {
    const [{ samples }] = runDriver('batch', [[1, 1, -2, -1, 0.5, -3, 7], [2, 0, 0, -1, 0, 0, 0]]);

    assert.deepEqual(
      samples.slice(0, VALUES_PER_SAMPLE).map((value) => value.toFixed(2)),
      ['1000.00', '-9.81', '19.61', '9.81', '0.50', '-3.00', '7.00'],
    );
  });

  it('sends a batch for every 100 ms of readings', () => {
    const events = runDriver('batch', createFaceUpReadings(35));

    assert.deepEqual(events.map(({ samples }) => samples.length / VALUES_PER_SAMPLE), [11, 10, 10]);
  });

  it('sends a value that is not a number as null', () => {
    const [{ samples }] = runDriver('batch', [[1, null, 0, -1, 0, 0, 0], [2, 0, 0, -1, 0, 0, 0]]);

    assert.equal(samples[1], null);
  });
}

function defineEngineTests(runDriver) {
  it('reports a syntax error', () => {
    assert.match(runDriver('evaluate', 'function (').error, /^SyntaxError/);
  });

  it('reports unbounded recursion without crashing', () => {
    assert.match(runDriver('evaluate', 'function run() { return 1 + run(); }').error, /stack overflow/);
  });

  it('reports a missing function', () => {
    assert.match(runDriver('evaluate', '').error, /not a function/);
  });
}

function defineInboxTests(runDriver) {
  const createSession = (sessionId) => ({ sessionId, payloadText: '{"opponent":"Zoë"}' });
  const readInbox = (sessionIds, ackedIds = []) => runDriver('inbox', { sessions: sessionIds.map(createSession), ackedIds });

  it('is empty before the first transfer', () => {
    assert.deepEqual(readInbox([]), { value: [] });
  });

  it('keeps one copy of a session that arrives twice', () => {
    assert.deepEqual(readInbox(['a', 'a']), { value: [createSession('a')] });
  });

  it('deletes only the acknowledged sessions', () => {
    assert.deepEqual(readInbox(['a', 'b'], ['a', 'unknown']), { value: [createSession('b')] });
  });

  it('refuses a sessionId that is not a plain name', () => {
    assert.match(readInbox(['a/b']).error, /^sessionId must match/);
  });
}

function defineArgumentTests(runDriver) {
  it("decodes the health adapter's workout", () => {
    const { sessionId, playIntervals } = PHONE_ARGUMENTS.workout;

    assert.deepEqual(runDriver('workout', PHONE_ARGUMENTS.workout), { sessionId, playIntervals });
  });
}

function definePauseTests(runDriver) {
  const listPauses = (workoutStartMs, playIntervals) => runDriver('pauses', { workoutStartMs, playIntervals });

  it('pauses between two intervals', () => {
    assert.deepEqual(listPauses(1000, [[1000, 2000], [5000, 6000]]), [[2000, 5000]]);
  });

  it('pauses from the start of the workout to the first interval', () => {
    assert.deepEqual(listPauses(0, [[1000, 2000]]), [[0, 1000]]);
  });

  it('has no pause between adjacent intervals', () => {
    assert.deepEqual(listPauses(1000, [[1000, 2000], [2000, 3000]]), []);
  });

  it('starts no pause before the workout', () => {
    assert.deepEqual(listPauses(3000, [[1000, 2000], [5000, 6000]]), [[3000, 5000]]);
  });
}

/** Tests the Foundation-only Swift that a played match does not reach. */
export function definePartTests(runDriver) {
  describe('MotionBatcher', () => defineMotionTests(runDriver));
  describe('ScriptEngine', () => defineEngineTests(runDriver));
  describe('SessionInbox, through a BridgePromise', () => defineInboxTests(runDriver));
  describe('PlayIntervals', () => definePauseTests(runDriver));
  describe('decodeArgument', () => defineArgumentTests(runDriver));
}
