import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { defineFormat, encodeDocument, parseDocument } from '../../src/index.js';

const format = defineFormat(v.object({ durationsMs: v.array(v.number()) }), [
  ({ minutes }) => ({ seconds: minutes.map((value) => value * 60) }),
  ({ seconds }) => ({ durationsMs: seconds.map((value) => value * 1000) }),
]);

function parseContent(content, defaultVersion) {
  return parseDocument(JSON.stringify(content), format, defaultVersion);
}

describe('parseDocument', () => {
  it.each([
    { schemaVersion: 1, minutes: [2] },
    { schemaVersion: 2, seconds: [120] },
    { schemaVersion: 3, durationsMs: [120000] },
  ])('upgrades schemaVersion $schemaVersion to the current version', (content) => {
    expect(parseContent(content)).toEqual({
      kind: 'valid', value: { durationsMs: [120000] }, schemaVersion: content.schemaVersion,
    });
  });

  it('upgrades content without a schemaVersion from defaultVersion', () => {
    expect(parseContent({ seconds: [1] }, 2).value).toEqual({ durationsMs: [1000] });
  });

  it('reports a schemaVersion above the current version', () => {
    expect(parseContent({ schemaVersion: 4 })).toEqual({ kind: 'newerVersion', schemaVersion: 4 });
  });

  it.each([undefined, 0, -1, 1.5, '1'])('rejects the schemaVersion %j', (schemaVersion) => {
    const result = parseContent({ schemaVersion, durationsMs: [] });

    expect(result).toMatchObject({ kind: 'invalid', reason: expect.stringContaining('schemaVersion') });
  });

  it('rejects content on which an upgrade step throws', () => {
    expect(parseContent({ schemaVersion: 1, minutes: null }).kind).toBe('invalid');
  });

  it('validates the upgraded content', () => {
    expect(parseContent({ schemaVersion: 1, minutes: ['two'] }).reason).toContain('durationsMs.0');
  });
});

describe('encodeDocument', () => {
  it('writes the current schemaVersion', () => {
    expect(encodeDocument({ durationsMs: [] }, format)).toBe('{"schemaVersion":3,"durationsMs":[]}');
  });
});
