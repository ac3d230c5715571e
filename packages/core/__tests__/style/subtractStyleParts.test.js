import { describe, expect, it } from 'vitest';
import { createSwings } from '../../../../test/factories/session.js';
import {
  createStyleContribution, createStylePart, GRADING_VERSION, mergeStyleParts, subtractStyleParts,
} from '../../src/index.js';

/** sessionId is also the signature of each of its drill examples. */
function createDrillPart(sessionId, learnedAt, swingFields) {
  const learningData = { example: { signature: sessionId, ruleType: 'drive' } };
  const swings = createSwings(5, { learningData, ...swingFields });
  const drillType = swings[0].type;
  const session = { swings, drillType, gradingVersion: GRADING_VERSION };
  return createStylePart(sessionId, learnedAt, createStyleContribution(session));
}

describe('subtractStyleParts', () => {
  const lostPart = createDrillPart('lost', 300, { peakSpeed: 90, score: 80 });
  const storedParts = [
    createDrillPart('slow', 100, { peakSpeed: 50, score: 40 }),
    createDrillPart('drop', 200, { type: 'drop' }),
  ];
  const remainder = subtractStyleParts(mergeStyleParts([...storedParts, lostPart]), storedParts);

  it('leaves the keys of the other sessions', () => {
    expect(remainder.sessionKeys).toEqual(lostPart.sessionKeys);
  });

  it.each(['baselines', 'drills'])('leaves the %s of the other sessions', (field) => {
    expect(remainder.contribution[field]).toEqual(lostPart.contribution[field]);
  });

  it('dates the remainder after the removed parts', () => {
    expect(remainder.learnedAt).toBeGreaterThan(200);
  });
});
