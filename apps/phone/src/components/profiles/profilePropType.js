import { SKILL_LEVELS } from '@tinless/core';
import PropTypes from 'prop-types';

export const profilePropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  skillLevel: PropTypes.oneOf(SKILL_LEVELS).isRequired,
  sessionCount: PropTypes.number.isRequired,
  baselines: PropTypes.arrayOf(PropTypes.shape({ n: PropTypes.number.isRequired })).isRequired,
});
