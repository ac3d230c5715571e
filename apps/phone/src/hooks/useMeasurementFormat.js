import { convertSpeed } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { formatNumber, MISSING_VALUE } from '../utils/formatNumbers.js';
import { useSpeedFormat } from './useSpeedFormat.js';

function getUnitName(measurement) {
  if (measurement === 'peakSpeed') return 'speed';
  if (measurement.endsWith('Degrees')) return 'degrees';
  return measurement.endsWith('Percent') ? 'percent' : 'score';
}

/**
 * Returns the display functions for stored values of measurement. Any other name is a score.
 * - convertValue(value): the unrounded number in the selected unit.
 * - formatValue(value): "49°", "83 km/h", or a dash for null.
 * - getFigure(value): the value and unit props of a Figure.
 * - formatDifference(earlier, later): the absolute difference of the two values as displayed.
 */
export function useMeasurementFormat(measurement) {
  const { t } = useTranslation();
  const { speedUnit, speedUnitLabel } = useSpeedFormat();
  const unitName = getUnitName(measurement);
  const isSpeed = unitName === 'speed';
  const convertValue = (value) => (isSpeed ? convertSpeed(value, speedUnit) : value);
  const appendUnit = (number) => (
    t(`trends:unit.${unitName}.value`, { value: formatNumber(number), speedUnitLabel })
  );
  const formatValue = (value) => (value === null ? MISSING_VALUE : appendUnit(convertValue(value)));
  return {
    axisUnit: t(`trends:unit.${unitName}.axis`, { speedUnitLabel }),
    convertValue,
    formatValue,
    getFigure: (value) => (isSpeed
      ? { value: convertValue(value), unit: speedUnitLabel }
      : { value: formatValue(value), unit: null }),
    formatDifference: (earlier, later) => (
      appendUnit(Math.abs(Math.round(convertValue(later)) - Math.round(convertValue(earlier))))
    ),
  };
}
