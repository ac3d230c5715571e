import { SCORE_COMPONENTS, SWING_MEASUREMENTS } from '@tinless/core';
import { expect, it } from 'vitest';
import { generateRecording } from '../../dev/syntheticRecordings/index.js';
import { formatRecording } from '../recordings/formatRecording.js';
import { runTool } from './recordings/support.js';

const lobText = formatRecording(generateRecording({ shots: [{ type: 'lob' }] }).samples);

it('prints a line of JSON with the documented fields', () => {
  const { stdout } = runTool('replay', ['--json', 'lob.csv'], { 'lob.csv': lobText });

  expect(JSON.parse(stdout)).toEqual({
    file: 'lob.csv',
    swings: [{
      timeMs: expect.closeTo(2000, -2),
      type: 'lob',
      strokeSide: 'forehand',
      grade: 'green',
      score: expect.any(Number),
      peakSpeed: expect.any(Number),
      confidence: expect.any(Number),
      ...Object.fromEntries(
        [...SCORE_COMPONENTS, ...SWING_MEASUREMENTS].map((field) => [field, expect.any(Number)]),
      ),
    }],
  });
});

it('lists each swing in its summary', () => {
  const { stdout } = runTool('replay', ['lob.csv'], { 'lob.csv': lobText });

  expect(stdout).toMatch(/2\.0 +lob +forehand +green/);
});

it('reports a faulty row on stderr and still succeeds', () => {
  const result = runTool('replay', ['lob.csv'], { 'lob.csv': `${lobText}9000,1,2,9,,0,0\n` });

  expect(result).toMatchObject({ status: 0, stderr: 'warning: lob.csv:282: no value for gx\n' });
});

it('replays the other files when one is missing, and fails', () => {
  const result = runTool('replay', ['missing.csv', 'lob.csv'], { 'lob.csv': lobText });

  expect(result).toMatchObject({
    status: 1,
    stderr: 'error: missing.csv: no such file\n',
    stdout: expect.stringContaining('lob.csv: 1 swing'),
  });
});

it.each([[[]], [['--jsno', 'lob.csv']]])('prints its usage for the arguments %j', (commandArguments) => {
  expect(runTool('replay', commandArguments))
    .toMatchObject({ status: 2, stdout: '', stderr: expect.stringContaining('Usage:') });
});
