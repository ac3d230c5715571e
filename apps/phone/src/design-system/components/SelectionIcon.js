import PropTypes from 'prop-types';
import { MAX_ICON_FONT_SCALE } from '../typography.js';
import Icon from './Icon.js';

/** The state of one option of a single choice. */
export default function SelectionIcon({ isSelected }) {
  return isSelected
    ? <Icon name="checkmark-circle" size={24} maxFontScale={MAX_ICON_FONT_SCALE} />
    : <Icon name="ellipse-outline" size={24} color="textMuted" maxFontScale={MAX_ICON_FONT_SCALE} />;
}

SelectionIcon.propTypes = { isSelected: PropTypes.bool.isRequired };
