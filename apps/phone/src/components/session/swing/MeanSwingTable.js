import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useMeasurementFormat } from '../../../hooks/useMeasurementFormat.js';
import FigureTable from '../FigureTable.js';
import { meanSwingPropType } from './swingPropTypes.js';

/** The measurements of swings, one column for each. */
export default function MeanSwingTable({ columnLabels, swings }) {
  const { t } = useTranslation();
  const formatByMeasurement = {
    backswingDegrees: useMeasurementFormat('backswingDegrees'),
    peakSpeed: useMeasurementFormat('peakSpeed'),
    followThroughDegrees: useMeasurementFormat('followThroughDegrees'),
  };
  const rows = Object.entries(formatByMeasurement).map(([measurement, { formatValue }]) => ({
    label: t(`terms:measurement.${measurement}`),
    values: swings.map((swing) => formatValue(swing[measurement])),
  }));
  return <FigureTable columnLabels={columnLabels} rows={rows} />;
}

MeanSwingTable.propTypes = {
  columnLabels: PropTypes.arrayOf(PropTypes.string).isRequired,
  swings: PropTypes.arrayOf(meanSwingPropType).isRequired,
};
