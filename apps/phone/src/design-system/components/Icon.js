import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import PropTypes from 'prop-types';
import { useTheme } from '../../context/ThemeContext.js';
import { colorNamePropType } from '../propTypes.js';

/** A decorative Ionicon, hidden from screen readers. It grows with text up to maxFontScale. */
export default function Icon({
  name, size = 22, color = 'accent', maxFontScale = 1,
}) {
  const { foregroundColors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={foregroundColors[color]}
      allowFontScaling={maxFontScale !== 1}
      maxFontSizeMultiplier={maxFontScale}
      aria-hidden
    />
  );
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: colorNamePropType,
  maxFontScale: PropTypes.number,
};
