import { describe, expect, it } from 'vitest';
import { generateRecording } from '../../../../dev/syntheticRecordings/index.js';
import {
  createSwingAnalyzer, isConfidentSwing, listTaughtShots, SHOT_TYPES,
} from '../../src/index.js';
import {
  analyzeShots, DRIVE, learnShots, repeatShot,
} from './support.js';

const getTypes = (swings) => swings.map((swing) => swing.type);
const driveStyle = learnShots(repeatShot(DRIVE, 20));

function learnDrill(drillType, shot, playerStyle = driveStyle) {
  return learnShots(repeatShot(shot, 20), { playerStyle, drillType });
}

function playRally(shots, rallyContext, playerStyle) {
  const analyzer = createSwingAnalyzer({ playerStyle });
  analyzer.setRallyContext(rallyContext);
  return getTypes(analyzer.pushSamples(generateRecording({ shots }).samples));
}

describe('in a match', () => {
  it("names only the server's first swing a serve", () => {
    expect(playRally([DRIVE, DRIVE], { isMyServe: true, rallyEndedAtMs: 0 }))
      .toEqual(['serve', 'drive']);
  });

  it("names the receiver's high first swing a volley", () => {
    expect(playRally([{ type: 'serve' }], { isMyServe: false, rallyEndedAtMs: 0 }))
      .toEqual(['volley']);
  });

  it('does not name a swing from before the point a serve', () => {
    expect(playRally([DRIVE], { isMyServe: true, rallyEndedAtMs: 2200 })).toEqual(['drive']);
  });

  it('does not name the first swing of a knock-up a serve', () => {
    expect(playRally([DRIVE, DRIVE, { type: 'serve' }], { isMyServe: true, rallyEndedAtMs: null }))
      .toEqual(['drive', 'drive', 'serve']);
  });

  it('finds the serve that follows a let', () => {
    expect(playRally(repeatShot({ type: 'serve' }, 2), { isMyServe: true, rallyEndedAtMs: 0 }))
      .toEqual(['serve', 'serve']);
  });

  it('names no drilled serve when isMyServe is false', () => {
    const playerStyle = learnDrill('serve', DRIVE);

    expect(playRally([DRIVE], { isMyServe: false, rallyEndedAtMs: 0 }, playerStyle))
      .toEqual(['drive']);
  });
});

it("judges speed against the player's own drives", () => {
  const playerStyle = learnShots(repeatShot({ ...DRIVE, speedFactor: 1.5 }, 40));

  const [swing] = analyzeShots([{ type: 'kill', quality: 1 }], { playerStyle });

  expect(swing.type).not.toBe('kill');
});

it('does not name a repeated stroke with little rotation a boast', () => {
  expect(getTypes(analyzeShots(repeatShot({ type: 'boast' }, 10)))).toEqual(Array(10).fill('drive'));
});

it('names the usual stroke of a slow player a drive', () => {
  expect(analyzeShots(repeatShot({ ...DRIVE, speedFactor: 0.4 }, 10)).at(-1).type).toBe('drive');
});

it('keeps naming drops through a practice of 50 drops by a known player', () => {
  const playerStyle = learnShots(repeatShot(DRIVE, 100));

  expect(analyzeShots(repeatShot({ type: 'drop' }, 50), { playerStyle }).at(-1).type).toBe('drop');
});

describe('a type that only the arm suggests', () => {
  const SLIGHT_BOAST = { type: 'drive', quality: 1, rollFactor: 0.25 };

  it('is below 0.5 confidence when it differs little from the usual stroke', () => {
    const [swing] = analyzeShots([SLIGHT_BOAST], { playerStyle: driveStyle });

    expect([swing.type, isConfidentSwing(swing)]).toEqual(['boast', false]);
  });

  it('is confident after a drill has taught it', () => {
    const playerStyle = learnDrill('boast', SLIGHT_BOAST, learnDrill('drive', DRIVE));

    const [swing] = analyzeShots([SLIGHT_BOAST], { playerStyle });

    expect(swing.confidence).toBeGreaterThan(0.7);
  });
});

describe('unaidedCount', () => {
  const getUnaidedCount = (playerStyle) => listTaughtShots(playerStyle)[0].unaidedCount;

  it('counts the swings that the rules name as the drill does', () => {
    expect(getUnaidedCount(learnDrill('drop', { type: 'drop' }))).toBe(20);
  });

  it('is 0 for a first drill that the rules name otherwise', () => {
    expect(getUnaidedCount(learnDrill('kill', { type: 'drop' }))).toBe(0);
  });

  it('counts the swings that earlier drills name as the drill does', () => {
    const playerStyle = learnDrill('kill', { type: 'drop' });

    expect(getUnaidedCount(learnDrill('kill', { type: 'drop' }, playerStyle))).toBe(20);
  });

  it('excludes swings below 0.5 confidence', () => {
    expect(getUnaidedCount(learnDrill('boast', { ...DRIVE, quality: 1, rollFactor: 0.3 })))
      .toBeLessThan(5);
  });
});

describe('a drill', () => {
  it('makes every swing a confident one of its type', () => {
    const swings = analyzeShots([DRIVE, { type: 'kill' }], { drillType: 'boast' });

    expect(getTypes(swings.filter(isConfidentSwing))).toEqual(['boast', 'boast']);
  });

  it('neither renames nor learns from a swing that isDrillSwing excludes', () => {
    const isDrillSwing = ({ strokeSide }) => strokeSide === 'backhand';

    const swings = analyzeShots([DRIVE], { drillType: 'drop', isDrillSwing });

    expect(swings).toMatchObject([{ type: 'drive', learningData: { example: null } }]);
  });

  it('teaches a boast that the rules name a cross-court', () => {
    const playerStyle = learnDrill('boast', { type: 'crossCourt' });

    const swings = analyzeShots(repeatShot({ type: 'crossCourt' }, 3), { playerStyle });

    expect(getTypes(swings)).toEqual(['boast', 'boast', 'boast']);
  });

  it.each(SHOT_TYPES)('of the %s does not rename other shots', (drillType) => {
    const playerStyle = learnDrill(drillType, { type: drillType });

    const swings = analyzeShots(SHOT_TYPES.map((type) => ({ type })), { playerStyle });

    expect(getTypes(swings)).toEqual(SHOT_TYPES);
  });

  it('of drops does not rename the drives that fed them', () => {
    const shots = [...repeatShot({ type: 'drop' }, 12), ...repeatShot(DRIVE, 8)];
    const playerStyle = learnShots(shots, { drillType: 'drop' });

    expect(getTypes(analyzeShots([DRIVE], { playerStyle }))).toEqual(['drive']);
  });

  it('of cross-courts does not update the usual stroke', () => {
    const swings = analyzeShots(repeatShot({ type: 'crossCourt' }, 60), { drillType: 'crossCourt' });

    expect(swings.at(-1).learningData.example.ruleType).toBe('crossCourt');
  });

  it('of kills does not update the usual stroke with swings that the rules name drives', () => {
    const shots = [...repeatShot({ ...DRIVE, speedFactor: 1.5 }, 10), { type: 'kill' }];

    const swings = analyzeShots(shots, { drillType: 'kill' });

    expect(swings.at(-1).learningData.example.ruleType).toBe('kill');
  });

  it('of serves names no serve in the middle of a rally', () => {
    const playerStyle = learnDrill('serve', DRIVE);

    expect(getTypes(analyzeShots([DRIVE, DRIVE], { playerStyle }))).toEqual(['serve', 'drive']);
  });

  it('on the forehand does not rename a backhand', () => {
    const playerStyle = learnDrill('boast', DRIVE);

    const swings = analyzeShots([{ ...DRIVE, strokeSide: 'backhand' }], { playerStyle });

    expect(getTypes(swings)).toEqual(['drive']);
  });

  it('of two types decides between them for a swing far from both', () => {
    const slowDriveStyle = learnDrill('drive', { ...DRIVE, speedFactor: 0.8 });
    const playerStyle = learnDrill('kill', { ...DRIVE, speedFactor: 1.15 }, slowDriveStyle);

    const swings = analyzeShots([{ ...DRIVE, speedFactor: 1.4 }], { playerStyle });

    expect(getTypes(swings)).toEqual(['kill']);
  });
});
