import { SESSION_LIMITS } from '@tinless/core';
import { describe, expect, it } from 'vitest';
import { encodeSessionLine } from '../../../apps/phone/src/services/backup/fileFormat.js';
import { createLineReader, isWithinLineLimits, LINE_LIMITS } from '../../../apps/phone/src/services/backup/lineReader.js';
import { createSessionRecord, createSwing } from '../../factories/session.js';

async function readAllLines(text, readSizeBytes = Infinity) {
  const bytes = Buffer.from(text);
  const reader = createLineReader({
    sizeBytes: bytes.length,
    readBytes: async (position, length) => (
      bytes.subarray(position, position + Math.min(length, readSizeBytes))
    ),
  });
  const lines = [];
  for (let line = await reader.readLine(); line !== null; line = await reader.readLine()) {
    lines.push(line);
  }
  return lines;
}

describe('createLineReader', () => {
  it.each([1, 2, 3, 5])('keeps multi-byte text intact with reads of %i bytes', async (readSizeBytes) => {
    expect(await readAllLines('Zoë 🥶\n壁球\n', readSizeBytes)).toEqual(['Zoë 🥶', '壁球']);
  });

  it.each([
    ['length', 'x'], ['containerCount', '['], ['containerCount', '{'], ['commaCount', ','],
  ])('skips a line over the %s limit with "%s"', async (limitName, character) => {
    const lines = await readAllLines(`first\n${character.repeat(LINE_LIMITS[limitName] + 1)}\nlast`);

    expect(lines.map((line) => line.slice(0, 5))).toEqual(['first', 'last']);
  });
});

describe('isWithinLineLimits', () => {
  const id = 'a'.repeat(80);
  const record = createSessionRecord({ gameScores: [[1, 0]] });
  const swing = createSwing({
    id, sessionId: id, type: 'crossCourt', confidence: 1 / 3, peakSpeed: 400 / 3, score: 100,
  });
  const point = {
    ...record.points[0], id, gameId: id, seq: SESSION_LIMITS.pointCount,
  };

  it('accepts the largest version 1 session', () => {
    const {
      backswingDegrees, downswingDegrees, followThroughDegrees, faceRotationDegrees,
      contactElevationDegrees, hesitationPercent, referenceSpeed, ...version1Swing
    } = swing;

    expect(isWithinLineLimits(JSON.stringify({
      ...record,
      swings: Array(SESSION_LIMITS.swingCount).fill(version1Swing),
      points: Array(SESSION_LIMITS.pointCount).fill(point),
    }))).toBe(true);
  });

  it('accepts the largest current session', () => {
    const format = record.session.matchFormat;
    const formatPoint = { ...point, kind: 'format', change: { previousFormat: format, format } };

    expect(isWithinLineLimits(encodeSessionLine({
      ...record,
      swings: Array(SESSION_LIMITS.swingCount).fill(swing),
      points: Array(SESSION_LIMITS.pointCount).fill(formatPoint),
    }))).toBe(true);
  });
});
