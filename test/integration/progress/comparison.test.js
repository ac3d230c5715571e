import { describe, expect, it } from 'vitest';
import { loadComparison } from '../../../apps/phone/src/database/comparison.js';
import { createHistory } from './support.js';

const ENTRIES = [
  { localTime: '2027-01-02T19:00Z', gameScores: [[11, 5]] },
  { localTime: '2027-01-04T19:00Z' },
  { localTime: '2027-01-06T19:00Z', gameScores: [[11, 9]] },
];

async function listComparedIds(entries, options) {
  const comparison = await loadComparison(await createHistory(entries), { speedUnit: 'kmh', ...options });
  return comparison && [comparison.earlierSession.id, comparison.laterSession.id];
}

describe('loadComparison', () => {
  it('defaults to the previous session of the same kind', async () => {
    expect(await listComparedIds(ENTRIES, { sessionId: 'session-2' })).toEqual(['session-0', 'session-2']);
  });

  it('defaults to a later session for the first one played', async () => {
    expect(await listComparedIds(ENTRIES.slice(0, 2), { sessionId: 'session-0' })).toEqual(['session-0', 'session-1']);
  });

  it('defaults to a session with swings behind 40 without', async () => {
    const scoreOnlyMatches = Array(40).fill({ ...ENTRIES[0], localTime: '2027-01-05T19:00Z', swings: [] });
    const entries = [ENTRIES[1], ENTRIES[2], ...scoreOnlyMatches];

    expect(await listComparedIds(entries, { sessionId: 'session-1' })).toEqual(['session-0', 'session-1']);
  });

  it('uses the chosen session', async () => {
    const options = { sessionId: 'session-2', otherSessionId: 'session-1' };

    expect(await listComparedIds(ENTRIES, options)).toEqual(['session-1', 'session-2']);
  });

  it('returns null for the only session', async () => {
    expect(await listComparedIds(ENTRIES.slice(0, 1), { sessionId: 'session-0' })).toBeNull();
  });
});
