import PropTypes from 'prop-types';

export const achievementPropType = PropTypes.shape({
  code: PropTypes.string.isRequired,
  target: PropTypes.number.isRequired,
  unlockedAt: PropTypes.number,
  progress: PropTypes.number,
});

export const achievementsPropType = PropTypes.shape({
  unlocked: PropTypes.arrayOf(achievementPropType).isRequired,
  locked: PropTypes.arrayOf(achievementPropType).isRequired,
});
