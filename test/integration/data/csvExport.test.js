import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { i18n } from '../../../apps/phone/src/locales/index.js';
import { writeCsvFile } from '../../../apps/phone/src/services/backup/exportCsv.js';
import { createFakeFiles } from '../../../dev/files.fake.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';

async function exportSession(sessionOptions, speedUnit = 'kmh') {
  const database = await createTestDatabase();
  const files = createFakeFiles();
  await importTestSession(database, sessionOptions);
  const { uri } = await writeCsvFile({
    database, files, speedUnit, t: i18n.t, onProgress() {},
  });
  const text = files.readExportBytes(uri).toString();
  return { text, row: parse(text, { bom: true, columns: true })[0] };
}

describe('CSV export', () => {
  it('gives a match its result and games', async () => {
    const { row } = await exportSession({ gameScores: [[11, 7], [9, 11], [11, 2], [11, 4]], opponentName: 'Søren' });

    expect(row).toMatchObject({
      Player: 'Me', Session: 'Match', Opponent: 'Søren', Result: 'Won', 'Games won': '3', 'Games lost': '1',
    });
  });

  it('dates a session by its own clock', async () => {
    const { row } = await exportSession({ startedAt: Date.parse('2027-01-06T23:30:00Z'), utcOffsetMinutes: 120 });

    expect(row).toMatchObject({ Date: '2027-01-07', Time: '01:30' });
  });

  it('gives speeds in the chosen unit', async () => {
    const { row } = await exportSession({}, 'mph');

    expect(row['Swing speed (mph)']).toBe('50');
  });

  it('leaves a figure that was not recorded empty', async () => {
    const { row } = await exportSession({ swings: [], avgHeartRate: null });

    expect(row).toMatchObject({ Quality: '', 'Heart rate (bpm)': '', 'Games won': '' });
  });

  it('keeps commas, quotes and line breaks inside one cell', async () => {
    const notes = 'Cold, "dead" ball\nVolleyed more';

    expect((await exportSession({ notes })).row.Notes).toBe(notes);
  });

  it.each(['=1+1', '+44 20', '-5 degrees', '@home', ' =1+1', '=1+1\nsecond line'])('keeps the note %j as text', async (notes) => {
    expect((await exportSession({ notes })).row.Notes).toBe(`'${notes}`);
  });

  it.each([';', '\t'])('has no formula cell when split on %j', async (separator) => {
    const { text } = await exportSession({ notes: 'ok;=1+1;\t@A1; "+2"\r\n-3', opponentName: 'Sam;=A1' });

    const cells = text.split(/[\r\n]/).flatMap((line) => line.split(separator));
    expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
  });

  it.each([
    ['11–7, 9–11', { gameScores: [[11, 7], [9, 11]] }],
    ['11–7, 2–1 (retired)', { gameScores: [[11, 7], [2, 1]], retiredPlayer: 'opp' }],
    ['', {}],
  ])('writes the game scores "%s"', async (expectedScores, options) => {
    expect((await exportSession(options)).row['Game scores']).toBe(expectedScores);
  });

  it('counts only the minutes played', async () => {
    const playIntervals = [[0, 5 * 60000], [35 * 60000, 40 * 60000]];

    expect((await exportSession({ startedAt: 0, playIntervals })).row.Minutes).toBe('10');
  });

  it('starts with a byte order mark', async () => {
    expect((await exportSession({})).text).toMatch(/^\uFEFFDate,/);
  });
});
