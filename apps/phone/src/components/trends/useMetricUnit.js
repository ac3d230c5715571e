import { useSpeedFormat } from '../../hooks/useSpeedFormat.js';

/** Returns the unit label of a trend metric, or null for a score. */
export function useMetricUnit(metric) {
  const { speedUnitLabel } = useSpeedFormat();
  return metric === 'avgSpeed' ? speedUnitLabel : null;
}
