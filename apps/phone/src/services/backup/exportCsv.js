import { convertSpeed, getDurationMinutes } from '@tinless/core';
import Papa from 'papaparse';
import { visitSessions } from '../../database/sessions.js';
import { formatSessionDate } from '../../utils/formatDates.js';
import { formatSessionKind } from '../../utils/formatSessions.js';
import { writeExportFile } from './exportFiles.js';

const ROW_SEPARATOR = '\r\n';

// Papa Parse's own pattern misses a formula in a cell that has several lines.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

const COLUMNS = [
  'date', 'time', 'profileName', 'kind', 'opponentName', 'result', 'gamesWon', 'gamesLost',
  'minutes', 'swingCount', 'qualityScore', 'greenCount', 'yellowCount', 'redCount', 'avgSpeed',
  'maxSpeed', 'consistency', 'smoothnessScore', 'speedScore', 'followThroughScore', 'topShot',
  'avgHeartRate', 'calories', 'notes',
];

function encodeRow(cells) {
  return Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN }) + ROW_SEPARATOR;
}

/**
 * Figures are whole numbers, and games won and lost have a column each, because spreadsheets read
 * "3-1" as a date and, where the decimal mark is a comma, "12.5" too.
 */
function createCells(session, { speedUnit, t }) {
  const { matchResult, topShotType } = session;
  const values = {
    ...session,
    date: formatSessionDate(session, 'isoDate'),
    time: formatSessionDate(session, 'time'),
    kind: formatSessionKind(session, t),
    result: matchResult && t(`data:csv.result.${matchResult}`),
    gamesWon: matchResult && session.myGameCount,
    gamesLost: matchResult && session.oppGameCount,
    minutes: getDurationMinutes(session.endedAt - session.startedAt),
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
