import PropTypes from 'prop-types';
import Icon from './Icon.js';

/** The state of one option of a single choice. */
export default function SelectionIcon({ isSelected }) {
  return isSelected
    ? <Icon name="checkmark-circle" size={24} />
    : <Icon name="ellipse-outline" size={24} color="textMuted" />;
}

SelectionIcon.propTypes = { isSelected: PropTypes.bool.isRequired };
