import { convertSpeed, getDurationMinutes } from '@tinless/core';
import Papa from 'papaparse';
import { visitSessions } from '../../database/sessions.js';
import { formatSessionDate } from '../../utils/formatDates.js';
import { formatSessionKind } from '../../utils/formatSessions.js';
import { writeExportFile } from './exportFiles.js';

const ROW_SEPARATOR = '\r\n';

/**
 * Matches where a formula could start a cell. A spreadsheet that splits on semicolons or tabs
 * ignores this file's quotes, so a cell can also start after those or after a line break.
 */
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=(?:[^\S\t\r\n]|")*[=+\-@])/g;

const COLUMNS = [
  'date', 'time', 'profileName', 'kind', 'opponentName', 'result', 'gamesWon', 'gamesLost',
  'minutes', 'swingCount', 'qualityScore', 'greenCount', 'yellowCount', 'redCount', 'avgSpeed',
  'maxSpeed', 'consistency', 'smoothnessScore', 'speedScore', 'followThroughScore', 'topShot',
  'avgHeartRate', 'calories', 'notes', 'gameScores',
];

function escapeFormulas(cell) {
  return typeof cell === 'string' ? cell.replace(FORMULA_START_PATTERN, "$1'") : cell;
}

function encodeRow(cells) {
  return Papa.unparse([cells.map(escapeFormulas)]) + ROW_SEPARATOR;
}

/** Uses en dashes, because spreadsheets read "11-7" as a date. */
function formatGameScores({ gameScores, retiredPlayer }, t) {
  const scores = gameScores.map((points) => points.join('–')).join(', ');
  return retiredPlayer ? t('data:csv.retired', { scores }).trim() : scores;
}

/** Figures are integers, because "12.5" is read as a date where the decimal mark is a comma. */
function createCells(session, { speedUnit, t }) {
  const { matchResult, topShotType } = session;
  const values = {
    ...session,
    date: formatSessionDate(session, 'isoDate'),
    time: formatSessionDate(session, 'isoTime'),
    kind: formatSessionKind(session, t),
    result: matchResult && t(`data:csv.result.${matchResult}`),
    gamesWon: matchResult && session.myGameCount,
    gamesLost: matchResult && session.oppGameCount,
    gameScores: formatGameScores(session, t),
    minutes: getDurationMinutes(session.playedMs),
    avgSpeed: convertSpeed(session.avgSpeed, speedUnit),
    maxSpeed: convertSpeed(session.maxSpeed, speedUnit),
    topShot: topShotType && t(`terms:shotType.${topShotType}`),
  };
  return COLUMNS
    .map((column) => values[column])
    .map((value) => (typeof value === 'number' ? Math.round(value) : value));
}

/** Writes one row for each session, newest first. */
export function writeCsvFile({
  database, files, speedUnit, t, onProgress,
}) {
  const fileType = { baseName: 'sessions', extension: 'csv', mimeType: 'text/csv' };
  return writeExportFile(files, fileType, async (appendText) => {
    const unit = t(`terms:speedUnit.${speedUnit}`);
    const headings = COLUMNS.map((column) => t(`data:csv.column.${column}`, { unit }));
    // Excel reads a file as UTF-8 only when it starts with a byte order mark.
    await appendText(Papa.BYTE_ORDER_MARK + encodeRow(headings));
    await visitSessions(database, async (session, fraction) => {
      await appendText(encodeRow(createCells(session, { speedUnit, t })));
      onProgress(fraction);
    });
  });
}
