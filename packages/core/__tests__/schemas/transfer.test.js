import { describe, expect, it } from 'vitest';
import { createSessionPayload, createSessionRecord, createSwing } from '../../../../test/factories/session.js';
import {
  encodeAckMessage, parseDocument, phoneMessageFormat, sessionPayloadFormat,
} from '../../src/index.js';

function parsePayload(payload) {
  return parseDocument(JSON.stringify(payload), sessionPayloadFormat);
}

describe('a session payload', () => {
  it('parses to the value that was sent', () => {
    const options = { gameScores: [[11, 7], [3, 2]] };

    const { value } = parsePayload(createSessionPayload(options));

    expect(value).toMatchObject(createSessionRecord(options));
  });

  it('reports a newer schemaVersion', () => {
    expect(parsePayload({ schemaVersion: 99 })).toEqual({ kind: 'newerVersion', schemaVersion: 99 });
  });

  it('is invalid when truncated', () => {
    const text = JSON.stringify(createSessionPayload()).slice(0, -20);

    expect(parseDocument(text, sessionPayloadFormat).kind).toBe('invalid');
  });

  it('names the field that is out of range', () => {
    const payload = createSessionPayload({ swings: [createSwing({ confidence: 2 })] });

    expect(parsePayload(payload).reason).toContain('swings.0.confidence');
  });

  it('is invalid when a child belongs to another session', () => {
    const payload = { ...createSessionPayload(), swings: [createSwing({ sessionId: 'other' })] };

    expect(parsePayload(payload).reason).toContain('sessionId');
  });

  it('is invalid when the session id holds a path separator', () => {
    expect(parsePayload(createSessionPayload({ id: '../a' })).reason).toContain('session.id');
  });

  it('is invalid when it ends before it starts', () => {
    const payload = createSessionPayload({ endedAt: 1, playIntervals: [[0, 1]] });

    expect(parsePayload(payload).reason).toContain('endedAt');
  });
});

describe('an acknowledgement', () => {
  it('has the text that a version 1 watch reads', () => {
    expect(encodeAckMessage(['a'])).toBe('{"schemaVersion":1,"kind":"ack","sessionIds":["a"]}');
  });

  it('carries its session ids', () => {
    const text = encodeAckMessage(['a', 'b']);

    const { value } = parseDocument(text, phoneMessageFormat);

    expect(value).toMatchObject({ kind: 'ack', sessionIds: ['a', 'b'] });
  });
});
