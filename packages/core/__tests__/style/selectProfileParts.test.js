import { describe, expect, it } from 'vitest';
import { selectProfileParts } from '../../src/index.js';

const NOW_MS = 1000;
const PROFILE = { id: 'owner', styleResetAt: 10 };

function createPart(sessionKeys, overrides) {
  return {
    profileId: PROFILE.id, learnedAt: 100, sessionKeys, ...overrides,
  };
}

function selectKeys({ sessionParts = [], inheritedParts = [], deletedKeys = [] }) {
  return selectProfileParts({ sessionParts, inheritedParts, deletedKeys }, PROFILE, NOW_MS)
    .map((part) => part.sessionKeys);
}

describe('session parts', () => {
  it.each([
    ['are ordered by learnedAt', { learnedAt: 50 }, [[2], [1]]],
    ['dated in the future come first', { learnedAt: NOW_MS + 1 }, [[2], [1]]],
    ['learned up to styleResetAt are omitted', { learnedAt: PROFILE.styleResetAt }, [[1]]],
    ['of another profile are omitted', { profileId: 'amy' }, [[1]]],
  ])('%s', (_, overrides, expectedKeys) => {
    const sessionParts = [createPart([1]), createPart([2], overrides)];

    expect(selectKeys({ sessionParts })).toEqual(expectedKeys);
  });
});

describe('an inherited part', () => {
  const inheritedParts = [createPart([1, 2])];

  it('replaces the stored sessions that it includes', () => {
    const sessionParts = [createPart([2]), createPart([3])];

    expect(selectKeys({ sessionParts, inheritedParts })).toEqual([[1, 2], [3]]);
  });

  it('is unused when each of its sessions has a part of its own', () => {
    const index = {
      sessionParts: [createPart([1])], inheritedParts: [...inheritedParts, createPart([2])],
    };

    expect(selectKeys(index)).toEqual([[1], [2]]);
  });

  it('is unused when one of its sessions was deleted', () => {
    expect(selectKeys({ inheritedParts, deletedKeys: [2] })).toEqual([]);
  });

  it('is unused when one of its sessions belongs to another profile', () => {
    const sessionParts = [createPart([2], { profileId: 'amy' })];

    expect(selectKeys({ sessionParts, inheritedParts })).toEqual([]);
  });

  it('is unused when it overlaps a larger one', () => {
    const index = { inheritedParts: [...inheritedParts, createPart([1, 2, 3])] };

    expect(selectKeys(index)).toEqual([[1, 2, 3]]);
  });
});
