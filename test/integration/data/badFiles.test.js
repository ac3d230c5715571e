import { gzipSync } from 'node:zlib';
import {
  beforeAll, beforeEach, describe, expect, it, vi,
} from 'vitest';
import { getSession, moveSession } from '../../../apps/phone/src/database/sessions.js';
import { MAX_FILE_SIZE_BYTES, MAX_LINE_COUNT } from '../../../apps/phone/src/services/backup/fileFormat.js';
import { processPickedFile } from '../../../apps/phone/src/services/backup/inspectFile.js';
import { LINE_LIMITS } from '../../../apps/phone/src/services/backup/lineReader.js';
import { createFakeFiles } from '../../../dev/files.fake.js';
import { createCoachDatabase } from '../../factories/coachDatabase.js';
import { createTestDatabase, dumpDatabase, importTestSession } from '../../factories/database.js';
import { createBackupBytes, createSessionFileBytes, openFileBytes } from '../../factories/dataFiles.js';

const SESSION_LINE_PATTERN = /^\{"kind":"session".*$/m;

let backupText;
let sessionFileText;
let database;

beforeAll(async () => {
  const sourceDatabase = await createCoachDatabase();
  backupText = (await createBackupBytes(sourceDatabase)).toString();
  sessionFileText = (await createSessionFileBytes(sourceDatabase, 'match')).toString();
});
beforeEach(async () => { database = await createTestDatabase(); });

const openContent = (content) => openFileBytes(database, Buffer.from(content));
const replaceFirstSessionLine = (line) => backupText.replace(SESSION_LINE_PATTERN, line);

describe('a file that cannot be used', () => {
  it.each([
    ['an empty file', 'empty', () => ''],
    ['a spreadsheet', 'foreign', () => 'Date,Time\r\n2027-01-06,18:30\r\n'],
    ['another app’s JSON', 'foreign', () => '{"schemaVersion":7}'],
    ['a compressed backup', 'foreign', () => gzipSync(backupText)],
    ['a later format', 'newerVersion', () => backupText.replace(/"schemaVersion":\d+/, '"schemaVersion":999')],
    ['a copy of the database', 'databaseCopy', () => database.exportBytes()],
    ['a backup cut before its first session', 'truncated', () => backupText.slice(0, 400)],
    ['a session file cut inside its session', 'truncated', () => sessionFileText.slice(0, 400)],
    ['a backup with no readable session', 'damaged', () => backupText.replaceAll('"session":{', '')],
    ['a file with too many lines', 'tooLarge', () => backupText + '{}\n'.repeat(MAX_LINE_COUNT)],
    ['a backup with a broken header', 'damaged', () => backupText.replace('"createdAt"', '"created"')],
    ['an edited session file', 'damaged', () => sessionFileText.replace('"score":[75', '"score":[76')],
    ['two session files in one', 'damaged', () => sessionFileText.repeat(2)],
  ])('such as %s is refused as %s, and changes nothing', async (_, cause, createContent) => {
    const expectedDump = await dumpDatabase(database);

    expect(await openContent(createContent())).toEqual({ kind: 'refused', cause });
    expect(await dumpDatabase(database)).toEqual(expectedDump);
  });

  it('is refused before it is copied when it is over the size limit', async () => {
    const files = createFakeFiles({ chooseFile: () => ({ sizeBytes: MAX_FILE_SIZE_BYTES + 1 }) });
    vi.spyOn(files, 'openPickedFile');

    expect(await processPickedFile(files, vi.fn())).toEqual({ kind: 'refused', cause: 'tooLarge' });
    expect(files.openPickedFile).not.toHaveBeenCalled();
  });
});

describe('a truncated file', () => {
  it('restores every session when only the end line is cut', async () => {
    expect(await openContent(backupText.slice(0, -10)))
      .toMatchObject({ importedCount: 2, damagedSessionCount: 0, isTruncated: true });
  });

  it('restores the sessions before a cut inside a session line', async () => {
    expect(await openContent(backupText.slice(0, -200)))
      .toMatchObject({ importedCount: 1, isTruncated: true });
  });

  it('opens as a session file when its session line is complete', async () => {
    expect(await openContent(sessionFileText.slice(0, -10))).toMatchObject({ kind: 'sharedSession' });
  });
});

describe('a backup with one bad line', () => {
  it.each([
    ['is missing', () => ''],
    ['is not JSON', () => '{"kind":"session",\u0000\u0000'],
    ['has one changed digit', () => backupText.match(SESSION_LINE_PATTERN)[0].replace('"score":[75', '"score":[76')],
    ['is deeply nested', () => '['.repeat(1e6) + ']'.repeat(1e6)],
    ['has a deeply nested extra field', () => backupText.match(SESSION_LINE_PATTERN)[0].replace('{', `{"extra":${'['.repeat(4e4)}${']'.repeat(4e4)},`)],
    ['is over the size limit', () => 'x'.repeat(LINE_LIMITS.length + 1)],
  ])('restores the rest and counts the session whose line %s', async (_, createLine) => {
    const result = await openContent(replaceFirstSessionLine(createLine()));

    expect(result).toMatchObject({ importedCount: 1, damagedSessionCount: 1 });
  });

  it('gives the sessions of a damaged profile to Unassigned', async () => {
    const result = await openContent(backupText.replace('"name":"Asha"', '"name":""'));

    expect(result).toMatchObject({ importedCount: 2, damagedProfileCount: 1 });
    expect(await getSession(database, 'practice')).toMatchObject({ profileName: 'Unassigned' });
  });

  it('does not move a stored session to a damaged profile', async () => {
    const sourceDatabase = await createCoachDatabase();
    await moveSession(sourceDatabase, { sessionId: 'match', profileId: 'student' });
    const text = (await createBackupBytes(sourceDatabase)).toString();
    await importTestSession(database, { id: 'match' });

    await openContent(text.replace('"name":"Asha"', '"name":""'));

    expect(await getSession(database, 'match')).toMatchObject({ profileId: 'owner' });
  });

  it('counts a repeated session line once', async () => {
    expect(await openContent(replaceFirstSessionLine('$&\n$&')))
      .toMatchObject({ importedCount: 2, duplicateCount: 0 });
  });

  it('is completed by an intact copy, which returns those sessions to their profile', async () => {
    await openContent(backupText.replace('"name":"Asha"', '"name":""'));

    await openContent(backupText);

    expect(await getSession(database, 'practice')).toMatchObject({ profileName: 'Asha' });
  });
});

describe('a backup saved by a text editor', () => {
  it.each([
    ['a byte order mark', () => `\uFEFF${backupText}`],
    ['Windows line endings', () => backupText.replaceAll('\n', '\r\n')],
    ['blank lines', () => `\n${backupText.replaceAll('\n', '\n\n')}`],
    ['no final line feed', () => backupText.trimEnd()],
    ['a space after each key', () => backupText.replaceAll('":', '": ')],
    ['escaped accents', () => backupText.replaceAll('ø', '\\u00f8')],
  ])('restores in full with %s', async (_, createContent) => {
    expect(await openContent(createContent())).toMatchObject({
      importedCount: 2, damagedSessionCount: 0, damagedProfileCount: 0, isTruncated: false,
    });
  });
});
