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

  it.each(['=1+1', '+44 20', '-5 degrees', '@home', ' =1+1', '\tx', '=1+1\nsecond line'])('keeps the note %j as text', async (notes) => {
    expect((await exportSession({ notes })).row.Notes).toBe(`'${notes}`);
  });

  it('starts with a byte order mark', async () => {
    expect((await exportSession({})).text).toMatch(/^\uFEFFDate,/);
  });
});
