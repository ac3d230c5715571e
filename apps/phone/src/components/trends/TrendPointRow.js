import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { formatSessionStart, formatSessionTitle } from '../../utils/formatSessions.js';
import FigureRow from './FigureRow.js';
import { trendPointPropType } from './trendPropTypes.js';
import { useMetricUnit } from './useMetricUnit.js';

/** One session of a trend with its value of metric. Pressing it opens the session. */
export default function TrendPointRow({ point, metric }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unit = useMetricUnit(metric);
  const { session, value } = point;

  return (
    <FigureRow
      title={formatSessionTitle(session, t)}
      subtitle={formatSessionStart(session)}
      figure={String(value)}
      unit={unit}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}

TrendPointRow.propTypes = {
  point: trendPointPropType.isRequired,
  metric: PropTypes.string.isRequired,
};
