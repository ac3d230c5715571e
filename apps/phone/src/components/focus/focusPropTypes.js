import PropTypes from 'prop-types';
import { profilePropType } from '../profiles/profilePropType.js';

export const subjectPropType = PropTypes.shape({
  shotType: PropTypes.string.isRequired,
  strokeSide: PropTypes.string.isRequired,
  measurement: PropTypes.string.isRequired,
});

const zonePropType = PropTypes.shape({ min: PropTypes.number, max: PropTypes.number });

export const assessmentPropType = PropTypes.shape({
  focus: subjectPropType.isRequired,
  status: PropTypes.string.isRequired,
  zone: zonePropType.isRequired,
  meanZone: zonePropType.isRequired,
  rows: PropTypes.arrayOf(PropTypes.shape({ group: PropTypes.string.isRequired })).isRequired,
});

export const focusOverviewPropType = PropTypes.shape({
  profile: profilePropType.isRequired,
  assessment: assessmentPropType,
  suggestion: subjectPropType,
});
