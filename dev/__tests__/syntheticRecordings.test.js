import { readFileSync } from 'node:fs';
import {
  createSwingAnalyzer, getGrade, isConfidentSwing, SHOT_TYPES, SKILL_LEVELS, STROKE_SIDES,
  VALUES_PER_SAMPLE,
} from '@tinless/core';
import { mean } from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { analyzeShots, repeatShot } from '../../packages/core/__tests__/motion/support.js';
import { analyzeRecording } from '../../tools/recordings/analyzeRecording.js';
import { parseRecording } from '../../tools/recordings/parseRecording.js';
import { generateRecording } from '../syntheticRecordings/index.js';

const DRIVE_DURATION_MS = 2000;
const REPEAT_COUNT = 30;

function readCommittedRecording(fileName) {
  const url = new URL(`../recordings/${fileName}`, import.meta.url);
  return parseRecording(readFileSync(url, 'utf8'), fileName);
}

it('repeats a recording from its seed', () => {
  const options = { seed: 5, shots: [{ type: 'lob' }] };

  expect(generateRecording(options)).toEqual(generateRecording(options));
});

describe.each(STROKE_SIDES)('on the %s', (strokeSide) => {
  it.each(SHOT_TYPES)('generates a %s that the pipeline names the same', (type) => {
    const shots = [...repeatShot({ type: 'drive', strokeSide }, 5), { type, strokeSide }];

    expect(analyzeShots(shots)).toMatchObject(shots);
  });

  it.each(SHOT_TYPES)('generates a long %s drill that keeps its side', (type) => {
    const shots = repeatShot({ type, strokeSide }, REPEAT_COUNT);

    expect(analyzeShots(shots, { drillType: type })).toMatchObject(shots);
  });
});

it.each([[0.9, 'green'], [0.4, 'yellow'], [0.1, 'red']])('grades quality %d as %s on average', (quality, grade) => {
  const swings = analyzeShots(repeatShot({ type: 'drive', quality }, REPEAT_COUNT));

  expect(getGrade(mean(swings.map((swing) => swing.score)))).toBe(grade);
});

it.each([
  ['peakSpeed', 'speedFactor'],
  ['backswingDegrees', 'backswingFactor'],
  ['followThroughDegrees', 'followThroughFactor'],
  ['faceRotationDegrees', 'rollFactor'],
  ['hesitationPercent', 'hesitation'],
])('raises %s with %s', (measurement, option) => {
  const [lowSwing, highSwing] = analyzeShots([0.7, 1].map((value) => ({ type: 'drive', [option]: value })));

  expect(highSwing[measurement]).toBeGreaterThan(1.1 * lowSwing[measurement]);
});

describe.each(SKILL_LEVELS)('the committed drive, at %s level', (skillLevel) => {
  it.each([0, 1000, 30000])('loops into ten confident green drives with pauses of %i ms', (pauseMs) => {
    const samples = readCommittedRecording('synthetic-drive.csv');
    const analyzer = createSwingAnalyzer({ skillLevel });
    const playLoop = (_, loopIndex) => analyzer.pushSamples(samples.map((value, offset) => (
      offset % VALUES_PER_SAMPLE === 0 ? value + loopIndex * (DRIVE_DURATION_MS + pauseMs) : value
    )));

    const swings = Array.from({ length: 10 }, playLoop).flat();

    expect(swings.map((swing) => isConfidentSwing(swing) && `${swing.grade} ${swing.type}`))
      .toEqual(Array(10).fill('green drive'));
  });
});

it('has a confident swing of every type in the committed rally', () => {
  const swings = analyzeRecording(readCommittedRecording('synthetic-rally.csv'));

  expect(new Set(swings.filter(isConfidentSwing).map((swing) => swing.type)))
    .toEqual(new Set(SHOT_TYPES));
});
