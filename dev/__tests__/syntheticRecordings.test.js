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

const analyzeShot = (shot) => analyzeRecording(generateRecording({ shots: [shot] }).samples);

function readCommittedRecording(fileName) {
  const url = new URL(`../recordings/${fileName}`, import.meta.url);
  return parseRecording(readFileSync(url, 'utf8'), fileName);
}

it('repeats a recording from its seed', () => {
  const options = { seed: 5, shots: [{ type: 'lob' }] };

  expect(generateRecording(options)).toEqual(generateRecording(options));
});

describe.each(STROKE_SIDES)('on the %s', (strokeSide) => {
  it.each(SHOT_TYPES)('generates a %s that the pipeline names alike', (type) => {
    expect(analyzeShot({ type, strokeSide })).toMatchObject([{ type, strokeSide }]);
  });
});

it.each([[0.9, 'green'], [0.4, 'yellow'], [0.1, 'red']])('grades quality %d as %s on average', (quality, grade) => {
  const swings = analyzeShots(repeatShot({ type: 'drive', quality }, REPEAT_COUNT));

  expect(getGrade(mean(swings.map((swing) => swing.score)))).toBe(grade);
});

it.each(SHOT_TYPES)('gives a %s of quality 0.6 both full and short finishes', (type) => {
  const swings = analyzeShots(repeatShot({ type, quality: 0.6 }, REPEAT_COUNT));

  const fullFinishCount = swings.filter((swing) => getGrade(swing.followThroughScore) === 'green').length;
  expect(fullFinishCount).toBeGreaterThan(REPEAT_COUNT / 5);
  expect(fullFinishCount).toBeLessThan(REPEAT_COUNT);
});

describe.each(SKILL_LEVELS)('the committed drive, at %s level', (skillLevel) => {
  it.each([0, 1000, 30000])('loops into ten confident drives with pauses of %i ms', (pauseMs) => {
    const samples = readCommittedRecording('synthetic-drive.csv');
    const analyzer = createSwingAnalyzer({ skillLevel });
    const playLoop = (_, loopIndex) => analyzer.pushSamples(samples.map((value, offset) => (
      offset % VALUES_PER_SAMPLE === 0 ? value + loopIndex * (DRIVE_DURATION_MS + pauseMs) : value
    )));

    const swings = Array.from({ length: 10 }, playLoop).flat();

    expect(swings.map((swing) => isConfidentSwing(swing) && swing.type))
      .toEqual(Array(10).fill('drive'));
  });
});

it('has every shot type in the committed rally', () => {
  const swings = analyzeRecording(readCommittedRecording('synthetic-rally.csv'));

  expect(new Set(swings.map((swing) => swing.type))).toEqual(new Set(SHOT_TYPES));
});
