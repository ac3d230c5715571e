import PropTypes from 'prop-types';

export const valueComparisonPropType = PropTypes.shape({
  metric: PropTypes.string.isRequired,
  earlierValue: PropTypes.number,
  laterValue: PropTypes.number,
  delta: PropTypes.number,
});

export const shotComparisonsPropType = PropTypes.arrayOf(PropTypes.shape({
  shotType: PropTypes.string.isRequired,
  comparisonByMetric: PropTypes.objectOf(valueComparisonPropType).isRequired,
}));

export const comparedSessionPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  profileId: PropTypes.string.isRequired,
  profileName: PropTypes.string.isRequired,
  qualityScore: PropTypes.number,
  swingCount: PropTypes.number.isRequired,
});

/** A result of compareSessions. */
export const comparisonPropType = PropTypes.shape({
  earlierSession: comparedSessionPropType.isRequired,
  laterSession: comparedSessionPropType.isRequired,
  pairing: PropTypes.oneOf(['sameKind', 'drillAndPlay', 'twoPlayers']).isRequired,
});
