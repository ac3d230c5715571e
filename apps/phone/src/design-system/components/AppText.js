import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { colorNamePropType, stylePropType } from '../propTypes.js';
import { MAX_FONT_SCALE_BY_VARIANT, TYPOGRAPHY } from '../typography.js';

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  tabular: { fontVariant: ['tabular-nums'] },
});

/** Themed text. Other props go to React Native's Text. */
export default function AppText({
  variant = 'body', color = 'text', align = undefined, isTabular = false, style = null, ...textProps
}) {
  const { foregroundColors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        { color: foregroundColors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPOGRAPHY)),
  color: colorNamePropType,
  align: PropTypes.oneOf(['left', 'center', 'right']),
  isTabular: PropTypes.bool,
  style: stylePropType,
};
