import {
  isConfidentSwing, SCORE_COMPONENTS, summarizeShots, summarizeSwings, SWING_MEASUREMENTS,
} from '@tinless/core';
import formatTable from 'text-table';

const JSON_FIELDS = [
  'timeMs', 'type', 'strokeSide', 'grade', 'score', 'peakSpeed', 'confidence',
  ...SCORE_COMPONENTS, ...SWING_MEASUREMENTS,
];

/** A longer list would push the summary off the terminal. */
const MAX_LISTED_SWING_COUNT = 30;

export function formatJsonLine(file, swings) {
  return JSON.stringify({ file, swings }, ['file', 'swings', ...JSON_FIELDS]);
}

function formatSwingTable(swings) {
  const rows = swings.map((swing) => [
    (swing.timeMs / 1000).toFixed(1), swing.type, swing.strokeSide, swing.grade, swing.score,
    Math.round(swing.peakSpeed), swing.confidence.toFixed(2),
  ]);
  return formatTable(
    [['Time, s', 'Shot', 'Side', 'Grade', 'Score', 'km/h', 'Confidence'], ...rows],
    { align: ['r', 'l', 'l', 'l', 'r', 'r', 'r'] },
  );
}

function formatShotTable(swings) {
  const rows = [
    ...summarizeShots(swings),
    { shotType: 'unclear', ...summarizeSwings(swings.filter((swing) => !isConfidentSwing(swing))) },
    { shotType: 'total', ...summarizeSwings(swings) },
  ].filter((summary) => summary.swingCount > 0).map((summary) => [
    summary.shotType, summary.swingCount, summary.greenCount, summary.yellowCount,
    summary.redCount, summary.qualityScore, Math.round(summary.avgSpeed),
  ]);
  return formatTable(
    [['Shot', 'Swings', 'Green', 'Yellow', 'Red', 'Mean score', 'Mean km/h'], ...rows],
    { align: ['l', 'r', 'r', 'r', 'r', 'r', 'r'] },
  );
}

export function formatSummary(file, swings) {
  if (swings.length === 0) return `${file}: no swings\n`;
  return [
    `${file}: ${swings.length} ${swings.length === 1 ? 'swing' : 'swings'}`,
    formatShotTable(swings),
    swings.length <= MAX_LISTED_SWING_COUNT ? formatSwingTable(swings) : '--json lists every swing.',
  ].map((section) => `${section}\n`).join('\n');
}
