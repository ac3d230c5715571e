import { describe, expect, it } from 'vitest';
import { analyzeMatch } from '../../../src/index.js';
import { createMatchRecord, playRallies } from './createMatchRecord.js';

const listFindings = (steps) => analyzeMatch(createMatchRecord(steps)).findings;
const listCodes = (steps) => listFindings(steps).map((finding) => finding.code);
const playGame = (swingFields) => playRallies(11, 0, 3, swingFields);

describe('findings about rallies won', () => {
  it('report long rallies against short ones with their counts', () => {
    const [finding] = listFindings([playRallies(8, 0, 8), playRallies(1, 8, 1)]);

    expect(finding).toMatchObject({
      code: 'longRalliesBetter',
      better: { wonCount: 8, rallyCount: 8 },
      worse: { wonCount: 1, rallyCount: 9 },
    });
  });

  it('need eight rallies in each group', () => {
    expect(listCodes([playRallies(7, 0, 8), playRallies(1, 9, 1)])).not.toContain('longRalliesBetter');
  });

  it('leave out a difference with a z-score of 2.2', () => {
    expect(listCodes([playRallies(6, 2, 8), playRallies(2, 7, 1)])).not.toContain('longRalliesBetter');
  });

  it('report a stronger return in a score-only match', () => {
    expect(listCodes(playRallies(11, 9, 0))).toEqual(['returnBetter']);
  });
});

describe('findings about the swing', () => {
  it('report a shot that slows from the first game to the last', () => {
    const [{ change }] = listFindings([playGame({ peakSpeed: 80 }), playGame({ peakSpeed: 68 })]);

    expect(change).toMatchObject({ shotType: 'drive', measurement: 'peakSpeed', status: 'decreased' });
  });

  it('ignore a larger share of drops in the last game', () => {
    const lastGame = [playRallies(5, 0), playRallies(6, 0, 3, { type: 'drop', peakSpeed: 35 })];

    expect(listCodes([playGame(), lastGame])).toEqual([]);
  });

  it('ignore a change in score alone', () => {
    expect(listCodes([playGame({ score: 85 }), playGame({ score: 60 })])).toEqual([]);
  });

  it('use the last game that has enough swings', () => {
    const steps = [playGame(), playRallies(0, 11), playGame({ peakSpeed: 68 }), playRallies(2, 0)];

    expect(listFindings(steps).at(-1)).toMatchObject({ code: 'lastGame', lastGameIndex: 3 });
  });

  it('pass over a last game that shares no shot with the first', () => {
    const steps = [playGame(), playGame({ peakSpeed: 68 }), playGame({ type: 'lob' })];

    expect(listFindings(steps)).toMatchObject([{ code: 'lastGame', lastGameIndex: 2 }]);
  });

  it('use the first game that has enough swings', () => {
    const steps = [playRallies(11, 0, 0), playGame(), playGame({ peakSpeed: 68 })];

    expect(listFindings(steps)).toMatchObject([{ code: 'lastGame', firstGameIndex: 2 }]);
  });

  it('report a follow-through that shortens in the closing stage', () => {
    const game = [playRallies(9, 0), playRallies(2, 0, 3, { followThroughDegrees: 55 })];

    expect(listCodes([game, game])).toEqual(['closingStage']);
  });

  it('follow one finding about rallies won', () => {
    const playComeback = (fields) => [playRallies(0, 9, 1, fields), playRallies(11, 0, 6, fields)];

    expect(listCodes([playComeback(), playComeback({ peakSpeed: 60 })]))
      .toEqual(['longRalliesBetter', 'lastGame']);
  });
});
