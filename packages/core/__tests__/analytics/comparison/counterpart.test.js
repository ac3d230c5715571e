import { describe, expect, it } from 'vitest';
import { selectCounterpart } from '../../../src/index.js';

const SESSION = {
  id: 'session',
  profileId: 'owner',
  startedAt: 100,
  swingCount: 200,
  kind: 'practice',
  drillType: 'drive',
  drill: { strokeSide: 'backhand' },
  gradingVersion: 2,
  skillLevel: 'advanced',
};

function selectId(nearOverrides, session = SESSION) {
  return selectCounterpart(session, [
    { ...SESSION, id: 'far', startedAt: 10 },
    {
      ...SESSION, id: 'near', startedAt: 99, ...nearOverrides,
    },
  ]).id;
}

describe('selectCounterpart', () => {
  it('selects the nearest of equally comparable sessions', () => {
    expect(selectId({})).toBe('near');
  });

  it.each([
    { profileId: 'student' },
    { swingCount: 0 },
    { swingCount: 9 },
    { drillType: 'drop' },
    { drill: { strokeSide: 'forehand' } },
    { kind: 'match' },
    { gradingVersion: 1 },
    { skillLevel: 'beginner' },
    { startedAt: 101 },
  ])('passes over a nearer session with %j', (overrides) => {
    expect(selectId(overrides)).toBe('far');
  });

  it('prefers a few swings of another kind to none of the same kind', () => {
    const candidates = [
      { ...SESSION, id: 'none', swingCount: 0 },
      {
        ...SESSION, id: 'few', swingCount: 2, kind: 'match',
      },
    ];

    expect(selectCounterpart(SESSION, candidates).id).toBe('few');
  });

  it('does not require swings for a session that has none', () => {
    expect(selectId({ swingCount: 0 }, { ...SESSION, swingCount: 0 })).toBe('near');
  });

  it('never selects the session itself', () => {
    expect(selectCounterpart(SESSION, [SESSION])).toBeNull();
  });
});
