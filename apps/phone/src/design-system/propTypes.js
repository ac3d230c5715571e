import PropTypes from 'prop-types';
import { FOREGROUND_COLOR_NAMES } from './themes.js';

export const stylePropType = PropTypes.oneOfType([
  PropTypes.object, PropTypes.array, PropTypes.bool,
]);

export const colorNamePropType = PropTypes.oneOf(FOREGROUND_COLOR_NAMES);

export const optionValuePropType = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

export const optionsPropType = PropTypes.arrayOf(PropTypes.shape({
  value: optionValuePropType,
  label: PropTypes.string.isRequired,
  description: PropTypes.string,
}));
