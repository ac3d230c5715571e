import { TREND_METRICS, TREND_RANGE_NAMES } from '@tinless/core';
import PropTypes from 'prop-types';

export const rangePropType = PropTypes.shape({
  name: PropTypes.oneOf(TREND_RANGE_NAMES).isRequired,
  bucketUnit: PropTypes.oneOf(['day', 'week']).isRequired,
  firstDayIndex: PropTypes.number.isRequired,
  lastDayIndex: PropTypes.number.isRequired,
});

export const trendPointPropType = PropTypes.shape({
  value: PropTypes.number.isRequired,
  session: PropTypes.shape({ id: PropTypes.string }).isRequired,
});

export const trendPropType = PropTypes.shape({
  metric: PropTypes.oneOf(TREND_METRICS).isRequired,
  laterValue: PropTypes.number,
  delta: PropTypes.number,
  points: PropTypes.arrayOf(trendPointPropType).isRequired,
  buckets: PropTypes.arrayOf(PropTypes.shape({
    dayIndex: PropTypes.number.isRequired,
    value: PropTypes.number.isRequired,
    points: PropTypes.arrayOf(trendPointPropType).isRequired,
  })).isRequired,
});

export const opponentRecordPropType = PropTypes.shape({
  profileId: PropTypes.string.isRequired,
  opponentName: PropTypes.string.isRequired,
  matchCount: PropTypes.number.isRequired,
  winCount: PropTypes.number.isRequired,
  lossCount: PropTypes.number.isRequired,
  myGameCount: PropTypes.number.isRequired,
  oppGameCount: PropTypes.number.isRequired,
});

export const streakPropType = PropTypes.shape({
  currentWeekCount: PropTypes.number.isRequired,
  bestWeekCount: PropTypes.number.isRequired,
  hasPlayedThisWeek: PropTypes.bool.isRequired,
  recentWeeks: PropTypes.arrayOf(PropTypes.shape({
    weekIndex: PropTypes.number.isRequired,
    isPlayed: PropTypes.bool.isRequired,
  })).isRequired,
});
