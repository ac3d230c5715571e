import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import { formatSessionStart, formatSessionTitle, joinWithDots } from '../../utils/formatSessions.js';
import FigureRow from './FigureRow.js';
import { trendPointPropType } from './trendPropTypes.js';

/** One session of a trend with its mean of metric. Pressing it opens the session. */
export default function TrendPointRow({ point, metric }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue } = useMeasurementFormat(metric);

  return (
    <FigureRow
      title={formatSessionTitle(point, t)}
      subtitle={joinWithDots([formatSessionStart(point), t('swingCount', { count: point.swingCount })])}
      figure={formatValue(point.mean)}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: point.id })}
    />
  );
}

TrendPointRow.propTypes = {
  point: trendPointPropType.isRequired,
  metric: PropTypes.string.isRequired,
};
