import { STROKE_SIDES } from '@tinless/core';
import PropTypes from 'prop-types';

export const meanSwingPropType = PropTypes.shape({
  swingCount: PropTypes.number.isRequired,
  backswingDegrees: PropTypes.number.isRequired,
  followThroughDegrees: PropTypes.number.isRequired,
  peakSpeed: PropTypes.number.isRequired,
});

/** A result of createSwingPattern. */
export const patternPropType = PropTypes.shape({
  strokeSide: PropTypes.oneOf(STROKE_SIDES).isRequired,
  contactHeight: PropTypes.oneOf(['low', 'shoulder', 'overhead']).isRequired,
  usualSwing: meanSwingPropType.isRequired,
  finishZone: PropTypes.shape({ min: PropTypes.number, max: PropTypes.number }).isRequired,
});

/** A result of getProjection. */
export const projectionPropType = PropTypes.shape({
  scaleX: PropTypes.number.isRequired,
  scaleY: PropTypes.number.isRequired,
});
