import { expect, it } from 'vitest';
import { generateRecording } from '../../../dev/syntheticRecordings/index.js';
import { formatRecording } from '../../recordings/formatRecording.js';
import { runTool } from '../recordings/support.js';

const { samples, contactTimesMs } = generateRecording({ shots: [{ type: 'lob' }] });

function createTennisFiles(strokeTimesMs) {
  const strokes = strokeTimesMs.map((timeMs) => ({ timeMs, strokeSide: 'forehand' }));
  return {
    'data/tennis/monday.csv': formatRecording(samples),
    'data/tennis/monday.labels.json': JSON.stringify({ strokes, idleIntervals: [] }),
  };
}

it('prints figures as JSON, with null for a missing subdirectory', () => {
  const { stdout } = runTool('evaluate', ['--json', 'data'], createTennisFiles(contactTimesMs));

  expect(JSON.parse(stdout)).toMatchObject({
    tennis: { recall: 1 }, squash: { recall: null }, personalAccuracy: null, regressions: [],
  });
});

it('prints each figure beside its target', () => {
  expect(runTool('evaluate', ['data'], createTennisFiles(contactTimesMs)))
    .toMatchObject({ status: 0, stdout: expect.stringMatching(/Tennis: recall +100% +≥ 95%/) });
});

it('fails on a regression', () => {
  expect(runTool('evaluate', ['data'], createTennisFiles([...contactTimesMs, 500]))).toMatchObject({
    status: 1, stderr: expect.stringContaining('Tennis: recall must be ≥ 95%, measured 50%'),
  });
});

it.each([
  [{}, 'data: no such directory'],
  [{ 'data/notes.txt': '' }, 'data: no recordings in any of squash/'],
  [{ 'data/daily/walk.csv': '' }, 'walk.labels.json: no such file'],
  [{ 'data/matches/final.json': '{"games":3}' }, 'final.json: games: Invalid type'],
  [
    { 'data/windows/a.csv': 'stroke_index,label,ax,ay,az,gx,gy,gz\n0,lob,0,0,0,0,0,0' },
    'a.csv:2: a stroke must have 50 rows, received 1',
  ],
])('rejects a directory with the files %j', (files, expectedMessage) => {
  expect(runTool('evaluate', ['data'], files))
    .toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(expectedMessage) });
});
