import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import {
  convertVersion1Baselines, convertVersion1Style, createPlayerStyle, createStyleContribution,
  derivePlayerStyle, getRacketHand, listTaughtShots, playerStyleSchema,
} from '../../src/index.js';
import { analyzeShots, DRIVE, repeatShot } from './support.js';

const [drive] = analyzeShots([DRIVE], { drillType: 'drive' });

function createContribution(swingCount, { drillType = null, gradingVersion = 2, ...fields } = {}) {
  const swings = Array(swingCount).fill({ ...drive, ...fields });
  return createStyleContribution({ swings, drillType, gradingVersion });
}

const createDrill = (swingCount, fields) => (
  createContribution(swingCount, { drillType: 'drive', ...fields })
);

describe('a baseline', () => {
  it('is the mean over all sessions', () => {
    const { baselines } = derivePlayerStyle([
      createContribution(3, { peakSpeed: 60, score: 50 }),
      createContribution(1, { peakSpeed: 100, score: 90 }),
    ]);

    expect(baselines).toMatchObject([{ meanSpeed: 70, meanScore: 60, n: 4 }]);
  });

  it('excludes swings below 0.5 confidence', () => {
    expect(createContribution(3, { confidence: 0.49 }).baselines).toEqual([]);
  });

  it.each([[1, 2], [2, 1]])('has the meanScore of grading 2 after gradings %i and %i', (...versions) => {
    const { baselines } = derivePlayerStyle(versions.map((gradingVersion) => (
      createContribution(3, { gradingVersion, score: 40 * gradingVersion })
    )));

    expect(baselines).toMatchObject([{ meanScore: 80, scoreCount: 3, n: 6 }]);
  });
});

describe('the usual stroke', () => {
  it.each([
    ['a drill of another shot', { drillType: 'kill', type: 'kill' }],
    ['drops', { type: 'drop', backswingDegrees: 50 }],
    ['volleys', { type: 'volley' }],
    ['version 1 swings', { faceRotationDegrees: null }],
  ])('excludes %s', (_, fields) => {
    expect(createContribution(6, fields).usualStrokes).toEqual(createPlayerStyle().usualStrokes);
  });

  it('gives earlier sessions the weight of at most 150 swings', () => {
    const { usualStrokes } = derivePlayerStyle([
      createContribution(900, { peakSpeed: 80 }),
      createContribution(50, { peakSpeed: 100 }),
    ]);

    expect(usualStrokes.forehand.peakSpeed).toBeCloseTo(85);
  });
});

describe('listTaughtShots', () => {
  it('gives the counts of the latest drill', () => {
    expect(listTaughtShots(derivePlayerStyle([createDrill(30), createDrill(8)]))).toEqual([{
      shotType: 'drive', strokeSide: 'forehand', swingCount: 8, unaidedCount: 8,
    }]);
  });

  it('keeps the counts of an earlier drill after one of 4 swings', () => {
    expect(listTaughtShots(derivePlayerStyle([createDrill(30), createDrill(4)])))
      .toMatchObject([{ swingCount: 30 }]);
  });

  it.each([
    ['a drill of 4 swings', createDrill(4)],
    ['a session that is not a drill', createContribution(6)],
    ['a drill without learningData', createDrill(6, { learningData: undefined })],
  ])('is empty after %s', (_, contribution) => {
    expect(listTaughtShots(derivePlayerStyle([contribution]))).toEqual([]);
  });
});

describe('getRacketHand', () => {
  const rightSession = createContribution(200);
  const leftSession = createContribution(200, { learningData: { wristEvidence: -1 } });

  it('is left after a first left-handed session', () => {
    expect(getRacketHand(derivePlayerStyle([leftSession]))).toBe('left');
  });

  it.each([[2, 'right'], [3, 'left']])('after %i left-handed sessions of a right-hander is %s', (sessionCount, expectedHand) => {
    const sessions = [...Array(10).fill(rightSession), ...Array(sessionCount).fill(leftSession)];

    expect(getRacketHand(derivePlayerStyle(sessions))).toBe(expectedHand);
  });
});

describe('derivePlayerStyle', () => {
  const contributions = [
    createDrill(25), createContribution(7, { peakSpeed: 51 }), createDrill(9, { score: 33 }),
  ];
  const playerStyle = derivePlayerStyle(contributions);

  it('keeps the 20 latest signatures of a drilled shot', () => {
    const example = { ...drive.learningData.example, signature: 'AAAA' };
    const drill = createDrill(5, { learningData: { example } });

    const { drills } = derivePlayerStyle([drill], playerStyle);

    expect(drills[0].signatures.slice(15)).toEqual(Array(5).fill('AAAA'));
  });

  it('gives the same style in two parts', () => {
    const baseStyle = derivePlayerStyle(contributions.slice(0, 2));

    expect(derivePlayerStyle(contributions.slice(2), baseStyle)).toEqual(playerStyle);
  });

  it('returns a style unchanged when it is the only contribution', () => {
    expect(derivePlayerStyle([playerStyle])).toEqual(playerStyle);
  });

  it('gives a style that round-trips through JSON and its schema', () => {
    expect(v.parse(playerStyleSchema, JSON.parse(JSON.stringify(playerStyle))))
      .toEqual(playerStyle);
  });
});

describe('a version 1 style', () => {
  const driveMean = {
    swingCount: 30, peakSpeed: 82, backswingDegrees: 111, faceRotationDegrees: 150,
  };
  const signatures = Array(5).fill(drive.learningData.example.signature);
  const version1Style = {
    baselines: [{
      shotType: 'drive', meanSpeed: 82, meanScore: 77, n: 30,
    }],
    forehand: { driveMean, examples: { boast: signatures }, ruleTypes: { boast: 'drive' } },
    backhand: { driveMean, examples: { boast: [] }, ruleTypes: {} },
  };

  it('converts to its drill examples', () => {
    expect(v.parse(playerStyleSchema, convertVersion1Style(version1Style))).toMatchObject({
      baselines: [], drills: [{ signatures, ruleType: 'drive', unaidedCount: null }],
    });
  });

  it('converts to its baselines and usual strokes', () => {
    expect(v.parse(playerStyleSchema, convertVersion1Baselines(version1Style))).toMatchObject({
      baselines: [{ n: 30, gradingVersion: 1 }], usualStrokes: { forehand: driveMean }, drills: [],
    });
  });
});

it('is not changed by the analyzer', () => {
  const playerStyle = createPlayerStyle();

  analyzeShots(repeatShot(DRIVE, 6), { playerStyle, drillType: 'drive' });

  expect(playerStyle).toEqual(createPlayerStyle());
});

it('is invalid with a signature of the wrong length', () => {
  const playerStyle = createDrill(6);
  const drills = [{ ...playerStyle.drills[0], signatures: ['AAAA'] }];

  expect(v.is(playerStyleSchema, { ...playerStyle, drills })).toBe(false);
});
