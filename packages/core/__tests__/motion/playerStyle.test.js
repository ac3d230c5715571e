import * as v from 'valibot';
import { expect, it } from 'vitest';
import { createPlayerStyle, playerStyleSchema, updatePlayerStyle } from '../../src/index.js';
import { analyzeShots, DRIVE, repeatShot } from './support.js';

const drives = analyzeShots(repeatShot(DRIVE, 6), { drillType: 'drive' });
const DRIVE_BASELINE = {
  shotType: 'drive', meanSpeed: 60, meanScore: 50, n: 3,
};

it('updates a baseline as a running mean', () => {
  const swings = [{ ...drives[0], peakSpeed: 100, score: 90 }];

  const { baselines } = updatePlayerStyle(createPlayerStyle([DRIVE_BASELINE]), { swings });

  expect(baselines).toEqual([{
    shotType: 'drive', meanSpeed: 70, meanScore: 60, n: 4,
  }]);
});

it('leaves a swing below 0.5 confidence out of the baselines', () => {
  const swings = [{ ...drives[0], confidence: 0.49 }];

  const { baselines } = updatePlayerStyle(createPlayerStyle([DRIVE_BASELINE]), { swings });

  expect(baselines).toEqual([DRIVE_BASELINE]);
});

it('takes no examples from a session that is not a drill', () => {
  const { forehand } = updatePlayerStyle(createPlayerStyle(), { swings: drives, drillType: null });

  expect(forehand.examples).toEqual({});
});

it.each([[4, {}], [5, { boast: 'drive' }]])('after %i drives in a boast drill has the rule types %j', (swingCount, expectedTypes) => {
  const swings = drives.slice(0, swingCount);

  const { forehand } = updatePlayerStyle(createPlayerStyle(), { swings, drillType: 'boast' });

  expect(forehand.ruleTypes).toEqual(expectedTypes);
});

it("keeps the player's usual drive through a drill of another shot", () => {
  const { forehand } = updatePlayerStyle(createPlayerStyle(), { swings: drives, drillType: 'kill' });

  expect(forehand.driveMean).toEqual(createPlayerStyle().forehand.driveMean);
});

it('learns nothing from a drill that is played but not saved', () => {
  const playerStyle = createPlayerStyle();
  const originalStyle = structuredClone(playerStyle);

  analyzeShots(repeatShot(DRIVE, 6), { playerStyle, drillType: 'drive' });

  expect(playerStyle).toEqual(originalStyle);
});

it('survives storage as JSON', () => {
  const playerStyle = updatePlayerStyle(createPlayerStyle(), { swings: drives, drillType: 'drive' });

  expect(v.parse(playerStyleSchema, JSON.parse(JSON.stringify(playerStyle)))).toEqual(playerStyle);
});

it('rejects a stored example of the wrong length', () => {
  const playerStyle = createPlayerStyle();
  const forehand = { ...playerStyle.forehand, examples: { drive: ['AAAA'] } };

  expect(v.is(playerStyleSchema, { ...playerStyle, forehand })).toBe(false);
});
