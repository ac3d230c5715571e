import { describe, expect, it } from 'vitest';
import { generateRecording } from '../../../../dev/syntheticRecordings/index.js';
import {
  createPlayerStyle, createSwingAnalyzer, isConfidentSwing, SHOT_TYPES, updatePlayerStyle,
} from '../../src/index.js';
import { analyzeShots, DRIVE, repeatShot } from './support.js';

const getTypes = (swings) => swings.map((swing) => swing.type);

function learnDrill(drillType, shot, playerStyle = createPlayerStyle()) {
  const swings = analyzeShots(repeatShot(shot, 20), { seed: 7, drillType });
  return updatePlayerStyle(playerStyle, { swings, drillType });
}

function playRally(shots, rallyContext, playerStyle) {
  const analyzer = createSwingAnalyzer({ playerStyle });
  analyzer.setRallyContext(rallyContext);
  return getTypes(analyzer.pushSamples(generateRecording({ shots }).samples));
}

describe('in a match', () => {
  it("calls only the server's first swing a serve", () => {
    expect(playRally([DRIVE, DRIVE], { isMyServe: true, rallyEndedAtMs: 0 }))
      .toEqual(['serve', 'drive']);
  });

  it("calls the receiver's high first swing a volley", () => {
    expect(playRally([{ type: 'serve' }], { isMyServe: false, rallyEndedAtMs: 0 }))
      .toEqual(['volley']);
  });

  it('does not call a swing from before the point a serve', () => {
    expect(playRally([DRIVE], { isMyServe: true, rallyEndedAtMs: 2200 })).toEqual(['drive']);
  });

  it('does not call the first swing of a knock-up a serve', () => {
    expect(playRally([DRIVE, DRIVE, { type: 'serve' }], { isMyServe: true, rallyEndedAtMs: null }))
      .toEqual(['drive', 'drive', 'serve']);
  });

  it('finds the serve that follows a let', () => {
    expect(playRally(repeatShot({ type: 'serve' }, 2), { isMyServe: true, rallyEndedAtMs: 0 }))
      .toEqual(['serve', 'serve']);
  });

  it('trusts the score over a drilled serve', () => {
    const playerStyle = learnDrill('serve', DRIVE);

    expect(playRally([DRIVE], { isMyServe: false, rallyEndedAtMs: 0 }, playerStyle))
      .toEqual(['drive']);
  });
});

it("judges speed against the player's own drives", () => {
  const hardDrives = analyzeShots(repeatShot({ ...DRIVE, speedFactor: 1.5 }, 40));
  const playerStyle = updatePlayerStyle(createPlayerStyle(), { swings: hardDrives });

  const [swing] = analyzeShots([{ type: 'kill', quality: 1 }], { playerStyle });

  expect(swing.type).not.toBe('kill');
});

describe('a drill', () => {
  it('makes every swing a confident one of its type', () => {
    const swings = analyzeShots([DRIVE, { type: 'kill' }], { drillType: 'boast' });

    expect(getTypes(swings.filter(isConfidentSwing))).toEqual(['boast', 'boast']);
  });

  it('teaches a boast that the rules call a cross-court', () => {
    const playerStyle = learnDrill('boast', { type: 'crossCourt' });

    const swings = analyzeShots(repeatShot({ type: 'crossCourt' }, 3), { playerStyle });

    expect(getTypes(swings)).toEqual(['boast', 'boast', 'boast']);
  });

  it.each(SHOT_TYPES)('of the %s does not attract other shots', (drillType) => {
    const playerStyle = learnDrill(drillType, { type: drillType });

    const swings = analyzeShots(SHOT_TYPES.map((type) => ({ type })), { playerStyle });

    expect(getTypes(swings)).toEqual(SHOT_TYPES);
  });

  it('of drops does not attract the drives that fed them', () => {
    const shots = [...repeatShot({ type: 'drop' }, 12), ...repeatShot(DRIVE, 8)];
    const swings = analyzeShots(shots, { drillType: 'drop' });
    const playerStyle = updatePlayerStyle(createPlayerStyle(), { swings, drillType: 'drop' });

    expect(getTypes(analyzeShots([DRIVE], { playerStyle }))).toEqual(['drive']);
  });

  it('of cross-courts is not mistaken for the usual drive as it goes on', () => {
    const swings = analyzeShots(repeatShot({ type: 'crossCourt' }, 60), { drillType: 'crossCourt' });

    expect(swings.at(-1).learningData.example.ruleType).toBe('crossCourt');
  });

  it('of serves names no serve in the middle of a rally', () => {
    const playerStyle = learnDrill('serve', DRIVE);

    expect(getTypes(analyzeShots([DRIVE, DRIVE], { playerStyle }))).toEqual(['serve', 'drive']);
  });

  it('on the forehand leaves the backhand alone', () => {
    const playerStyle = learnDrill('boast', DRIVE);

    const swings = analyzeShots([{ ...DRIVE, strokeSide: 'backhand' }], { playerStyle });

    expect(getTypes(swings)).toEqual(['drive']);
  });

  it('of two types decides between them for an unfamiliar swing', () => {
    const driveStyle = learnDrill('drive', { ...DRIVE, speedFactor: 0.8 });
    const playerStyle = learnDrill('kill', { ...DRIVE, speedFactor: 1.15 }, driveStyle);

    const swings = analyzeShots([{ ...DRIVE, speedFactor: 1.4 }], { playerStyle });

    expect(getTypes(swings)).toEqual(['kill']);
  });
});
