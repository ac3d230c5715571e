import { roundTo } from '@tinless/core';
import formatTable from 'text-table';
import { MEASURES } from './measures.js';

const SYMBOL_BY_BOUND = { minimum: '≥', maximum: '≤' };

function getFigure(figures, { path }) {
  return path.split('.').reduce((value, key) => value[key], figures);
}

function isRegression(figure, { bound, limit }) {
  if (figure === null || !bound) return false;
  return !(bound === 'minimum' ? figure >= limit : figure <= limit);
}

function formatValue(value, { unit }) {
  return `${unit === '%' ? roundTo(value * 100, 1) : roundTo(value, 2)}${unit}`;
}

function formatBound(value, measure) {
  return value === undefined ? '' : `${SYMBOL_BY_BOUND[measure.bound]} ${formatValue(value, measure)}`;
}

/** Returns a sentence for each figure that is beyond its measure's limit. */
export function listRegressions(figures) {
  return MEASURES
    .filter((measure) => isRegression(getFigure(figures, measure), measure))
    .map((measure) => {
      const figure = formatValue(getFigure(figures, measure), measure);
      return `${measure.name} must be ${formatBound(measure.limit, measure)}, measured ${figure}`;
    });
}

export function formatReport(figures) {
  const rows = MEASURES.map((measure) => {
    const figure = getFigure(figures, measure);
    return [
      measure.name,
      figure === null ? 'no data' : formatValue(figure, measure),
      formatBound(measure.target, measure),
      formatBound(measure.limit, measure),
      isRegression(figure, measure) ? 'REGRESSION' : '',
    ];
  });
  return formatTable(
    [['Measure', 'Figure', 'Target', 'Limit', ''], ...rows],
    { align: ['l', 'r', 'r', 'r', 'l'] },
  );
}
