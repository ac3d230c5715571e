import PropTypes from 'prop-types';

const rowsPropType = PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string.isRequired }));

export const sessionPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  profileId: PropTypes.string.isRequired,
  startedAt: PropTypes.number.isRequired,
  endedAt: PropTypes.number.isRequired,
});

export const swingsPropType = rowsPropType;

export const recordPropType = PropTypes.shape({
  session: sessionPropType.isRequired,
  swings: swingsPropType.isRequired,
  games: rowsPropType.isRequired,
  points: rowsPropType.isRequired,
  tips: rowsPropType.isRequired,
});

/** A result of summarizeSwings. */
export const swingSummaryPropType = PropTypes.shape({
  swingCount: PropTypes.number.isRequired,
  qualityScore: PropTypes.number,
});

/** A result of analyzeMatch. */
export const insightsPropType = PropTypes.shape({
  games: PropTypes.arrayOf(PropTypes.shape({ gameIndex: PropTypes.number.isRequired })).isRequired,
  closingStage: PropTypes.shape({ points: PropTypes.number }).isRequired,
});

/** A result of useTimeAxis. */
export const timeAxisPropType = PropTypes.shape({
  getScale: PropTypes.func.isRequired,
  formatTime: PropTypes.func.isRequired,
});

/** An item of the result of assessChanges. */
export const changePropType = PropTypes.shape({
  measurement: PropTypes.string.isRequired,
  status: PropTypes.string.isRequired,
});
