import { expect, it } from 'vitest';
import { createSwing } from '../../../test/factories/session.js';
import { measureCoachAgreement } from '../../evaluate/coachAgreement.js';

function createPlayer(coachScore, swingFields) {
  return { coachScores: { swingPath: coachScore }, swings: [createSwing(swingFields)] };
}

it('gives tied coachScores their mean rank', () => {
  const players = [[1, 10], [1, 20], [2, 90]]
    .map(([coachScore, score]) => createPlayer(coachScore, { score }));

  expect(measureCoachAgreement(players).coachAgreement).toBeCloseTo(Math.sqrt(3) / 2);
});

it('fits the cross-validated weights to the component that agrees with coachScores', () => {
  const players = Array.from({ length: 20 }, (_, index) => createPlayer(index, {
    smoothnessScore: index, speedScore: 20 - index, followThroughScore: 20 - index,
  }));

  expect(measureCoachAgreement(players).crossValidatedCoachAgreement).toBeCloseTo(1);
});

it('is null without coachScores', () => {
  expect(measureCoachAgreement([{ swings: [createSwing()] }]).coachAgreement).toBeNull();
});
