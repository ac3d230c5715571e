import PropTypes from 'prop-types';

export const trendPointPropType = PropTypes.shape({
  id: PropTypes.string,
  mean: PropTypes.number.isRequired,
  swingCount: PropTypes.number.isRequired,
});

export const trendPropType = PropTypes.shape({
  metric: PropTypes.string.isRequired,
  mean: PropTypes.number,
  swingCount: PropTypes.number.isRequired,
  bucketUnit: PropTypes.oneOf(['day', 'week']).isRequired,
  firstDayIndex: PropTypes.number.isRequired,
  lastDayIndex: PropTypes.number.isRequired,
  points: PropTypes.arrayOf(trendPointPropType).isRequired,
  buckets: PropTypes.arrayOf(PropTypes.shape({
    dayIndex: PropTypes.number.isRequired,
    mean: PropTypes.number.isRequired,
    points: PropTypes.arrayOf(trendPointPropType).isRequired,
  })).isRequired,
});

export const changePropType = PropTypes.shape({
  measurement: PropTypes.string.isRequired,
  status: PropTypes.string.isRequired,
  rating: PropTypes.string,
  earlier: PropTypes.shape({ mean: PropTypes.number }).isRequired,
  later: PropTypes.shape({ mean: PropTypes.number, swingCount: PropTypes.number }).isRequired,
  rows: PropTypes.arrayOf(trendPointPropType).isRequired,
});

export const opponentRecordPropType = PropTypes.shape({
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
