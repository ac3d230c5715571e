import { describe, expect, it } from 'vitest';
import { upgradeProfileToVersion2 } from '@tinless/core';

describe('upgradeProfileToVersion2', () => {
  it.each([
    ['owner', { id: 'owner', name: 'Unassigned', skillLevelUpdatedAt: 0 }],
    ['unassigned', { id: 'generated', name: 'Unassigned', skillLevelUpdatedAt: 0 }],
    ['student', { id: 'user-created', name: 'Unassigned', skillLevelUpdatedAt: 1000 }],
    ['student', { id: 'renamed', name: 'Asha', skillLevelUpdatedAt: 0 }],
  ])('sets kind to %s for %j', (expectedKind, profile) => {
    expect(upgradeProfileToVersion2(profile).kind).toBe(expectedKind);
  });
});
