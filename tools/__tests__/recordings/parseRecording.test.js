import { expect, it, vi } from 'vitest';
import { parseRecording } from '../../recordings/parseRecording.js';

const HEADER = 'time_ms,ax,ay,az,gx,gy,gz';
const FIRST_ROW = '0,1,2,9.5,0.1,0.2,-0.3';

const createText = (...rows) => [HEADER, FIRST_ROW, ...rows].join('\n');

it.each([
  ['plain rows', createText()],
  ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${FIRST_ROW}\r\n`],
  ['empty rows', createText('', ',,,,,,')],
  ['semicolons', createText().replaceAll(',', ';')],
  ['tabs', createText().replaceAll(',', '\t')],
  ['reordered and extra columns', 'GZ,note,time_ms,ax,ay,az,gx,gy\n-0.3,warm-up,0,1,2,9.5,0.1,0.2'],
])('reads %s', (_, text) => {
  expect(parseRecording(text, 'a.csv')).toEqual([0, 1, 2, 9.5, 0.1, 0.2, -0.3]);
});

it.each([
  ['', 'a.csv: the file is empty'],
  [HEADER, 'a.csv: the file has a header but no samples'],
  ['time_ms,ax,ay,az\n0,1,2,9', 'a.csv:1: the header has no gx column'],
  [`${HEADER},ax\n${FIRST_ROW},1`, 'a.csv:1: the header repeats ax'],
  [createText('', '10,1,2'), 'a.csv:4: expected 7 fields, received 3'],
  [createText('10,1,5,2,9,0,0,0'), 'a.csv:3: expected 7 fields, received 8 (decimals take a point'],
  [createText('10,1,0x1F,9,0,0,0'), 'a.csv:3: ay must be a number such as -1.25, received "0x1F"'],
  [createText('10,"1,2,9,0,0,0'), 'a.csv:3: Quoted field unterminated'],
  [createText('0.01,1,2,9,0,0,0'), 'a.csv: time_ms must be in milliseconds'],
  [createText('10,0,0,1,0,0,0'), 'a.csv: ax, ay and az must be in m/s² and include gravity'],
  [createText('10,0,0,9,400,0,0'), 'a.csv: gx, gy and gz must be in rad/s'],
])('rejects %j', (text, expectedMessage) => {
  expect(() => parseRecording(text, 'a.csv')).toThrow(expectedMessage);
});

it.each([
  ['10,1,2,9,,,', 'a.csv:3: no value for gx, gy, gz'],
  ['10,NaN,2,9,0,0,0', 'a.csv:3: no value for ax'],
  ['0,1,2,9,0,0,0', 'a.csv:3: time_ms must increase, received 0 after 0'],
])('warns about the faulty row %s', (row, expectedWarning) => {
  const onWarning = vi.fn();

  parseRecording(createText(row), 'a.csv', onWarning);

  expect(onWarning.mock.calls).toEqual([[expectedWarning]]);
});

it('reads an empty field as missing, not as zero', () => {
  expect(parseRecording(createText('10,1,2,9,0,0,'), 'a.csv').at(-1)).toBeNaN();
});
