import { COLOR_BY_TOKEN, ICON_NAMES } from '@tinless/watch-state';
import PropTypes from 'prop-types';

export const colorPropType = PropTypes.oneOf(Object.keys(COLOR_BY_TOKEN));
export const iconPropType = PropTypes.oneOf(ICON_NAMES);
export const stylePropType = PropTypes.oneOfType([PropTypes.object, PropTypes.array]);

export const textPropType = PropTypes.shape({
  text: PropTypes.string.isRequired,
  color: colorPropType.isRequired,
  accessibilityLabel: PropTypes.string,
});

export const controlPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  label: PropTypes.string,
  caption: PropTypes.string,
  value: PropTypes.string,
  icon: iconPropType,
  accessibilityLabel: PropTypes.string.isRequired,
  action: PropTypes.string,
  isSelected: PropTypes.bool.isRequired,
  fillColor: colorPropType.isRequired,
  borderColor: colorPropType.isRequired,
  textColor: colorPropType.isRequired,
  captionColor: colorPropType.isRequired,
});

export const ringPropType = PropTypes.shape({
  color: colorPropType.isRequired,
  trackColor: colorPropType.isRequired,
  progress: PropTypes.number.isRequired,
});

export const statusItemPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  icon: iconPropType,
  iconColor: colorPropType.isRequired,
  text: PropTypes.string.isRequired,
  color: colorPropType.isRequired,
  accessibilityLabel: PropTypes.string.isRequired,
});
