import { PROFILE_KINDS, SKILL_LEVELS } from '@tinless/core';
import PropTypes from 'prop-types';

export const profilePropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(PROFILE_KINDS).isRequired,
  name: PropTypes.string.isRequired,
  skillLevel: PropTypes.oneOf(SKILL_LEVELS).isRequired,
  sessionCount: PropTypes.number.isRequired,
});
