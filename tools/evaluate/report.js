import { roundTo } from '@tinless/core';
import formatTable from 'text-table';
import { MEASURES } from './measures.js';

const SYMBOL_BY_BOUND = { minimum: '≥', maximum: '≤' };

function getFigure(figures, { path }) {
  return path.split('.').reduce((value, key) => value[key], figures);
}

function isBeyond(figure, threshold, { bound }) {
  if (figure === null || threshold === undefined) return false;
  return !(bound === 'minimum' ? figure >= threshold : figure <= threshold);
}

function formatStatus(figure, measure) {
  if (isBeyond(figure, measure.limit, measure)) return 'REGRESSION';
  return isBeyond(figure, measure.target, measure) ? 'target missed' : '';
}

function formatValue(value, { unit }) {
  if (value === null) return 'no data';
  return `${unit === '%' ? roundTo(value * 100, 1) : roundTo(value, 2)}${unit}`;
}

function formatBound(value, measure) {
  return value === undefined ? '' : `${SYMBOL_BY_BOUND[measure.bound]} ${formatValue(value, measure)}`;
}

/** Returns a sentence for each figure that is beyond its measure's limit. */
export function listRegressions(figures) {
  return MEASURES
    .filter((measure) => isBeyond(getFigure(figures, measure), measure.limit, measure))
    .map((measure) => {
      const figure = formatValue(getFigure(figures, measure), measure);
      return `${measure.name} must be ${formatBound(measure.limit, measure)}, measured ${figure}`;
    });
}

function formatMeasureTable(figures) {
  const rows = MEASURES.map((measure) => {
    const figure = getFigure(figures, measure);
    return [
      measure.name,
      formatValue(figure, measure),
      formatBound(measure.target, measure),
      formatBound(measure.limit, measure),
      formatStatus(figure, measure),
    ];
  });
  return formatTable(
    [['Measure', 'Figure', 'Target', 'Limit', ''], ...rows],
    { align: ['l', 'r', 'r', 'r', 'l'] },
  );
}

function formatSequenceTable(sequences) {
  const rows = Object.entries(sequences).map(([name, sequence]) => [
    name,
    sequence.swingCount,
    formatValue(sequence.meanConfidence, { unit: '' }),
    sequence.returnCount,
    formatValue(sequence.sideChangeShare, { unit: '%' }),
    formatValue(sequence.medianReturnSeconds, { unit: ' s' }),
  ]);
  return formatTable(
    [['Squash shot', 'Swings', 'Confidence', 'Returned', 'Side changed', 'Median return'], ...rows],
    { align: ['l', 'r', 'r', 'r', 'r', 'r'] },
  );
}

export function formatReport(figures) {
  return `${formatMeasureTable(figures)}\n\n${formatSequenceTable(figures.sequences)}`;
}
