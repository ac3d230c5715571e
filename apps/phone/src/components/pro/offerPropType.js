import { PLANS } from '@tinless/core';
import PropTypes from 'prop-types';

export const offerPropType = PropTypes.shape({
  plan: PropTypes.oneOf(PLANS).isRequired,
  displayPrice: PropTypes.string.isRequired,
});
