import { FONT_FAMILIES } from '@tinless/core';
import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { Text, useWindowDimensions } from 'react-native';
import { stylePropType, textPropType } from './propTypes.js';
import { createStylesHook } from './scale.js';

const {
  body, bodyStrong, display, displayStrong,
} = FONT_FAMILIES;

function createFont(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return {
    fontFamily, fontSize, lineHeight, letterSpacing,
  };
}

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

const FONT_BY_VARIANT = {
  points: { ...createFont(displayStrong, 46, 48), ...TABULAR_DIGITS },
  shot: createFont(displayStrong, 32, 41),
  headline: createFont(displayStrong, 28, 31),
  figure: { ...createFont(display, 22, 24), ...TABULAR_DIGITS },
  title: createFont(display, 20, 24),
  subtitle: createFont(display, 17, 21),
  brand: createFont(displayStrong, 18, 20, 1),
  button: createFont(bodyStrong, 13, 17),
  buttonSmall: createFont(bodyStrong, 11, 14),
  status: { ...createFont(bodyStrong, 11, 14), ...TABULAR_DIGITS },
  body: createFont(body, 11, 14),
  label: createFont(bodyStrong, 10, 13, 0.8),
  badge: createFont(displayStrong, 11, 12, 0.8),
  footnote: createFont(body, 10, 13),
};

const HEADING_VARIANTS = ['headline', 'title', 'label'];

/** The live layouts fill the circle and cannot scroll, so their single lines grow less. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.1;

const useStyles = createStylesHook({
  ...FONT_BY_VARIANT,
  base: { textAlign: 'center', includeFontPadding: false },
});

/** Titles and figures are large already, and would grow past the rim. */
function getMaxFontScale({ fontFamily }, isSingleLine) {
  if ([display, displayStrong].includes(fontFamily)) return 1;
  return isSingleLine ? MAX_SINGLE_LINE_FONT_SCALE : Infinity;
}

/** Replaces maxFontSizeMultiplier, which on Android limits fontSize but not lineHeight. */
function useScaledFont(font, isSingleLine) {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(font, isSingleLine));
  return { ...font, fontSize: font.fontSize * fontScale, lineHeight: font.lineHeight * fontScale };
}

/** overflowMode says what text that is too wide for one line does. */
function WatchText({
  content, variant, overflowMode = 'shrink', style = null,
}) {
  const styles = useStyles();
  const { text, color, accessibilityLabel } = content;
  const isSingleLine = overflowMode !== 'wrap';
  const font = useScaledFont(styles[variant], isSingleLine);

  return (
    <Text
      style={[styles.base, font, { color: COLOR_BY_TOKEN[color] }, style]}
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      aria-label={accessibilityLabel === text ? undefined : accessibilityLabel}
      numberOfLines={isSingleLine ? 1 : undefined}
      adjustsFontSizeToFit={overflowMode === 'shrink'}
      allowFontScaling={false}
    >
      {text}
    </Text>
  );
}

WatchText.propTypes = {
  content: textPropType.isRequired,
  variant: PropTypes.oneOf(Object.keys(FONT_BY_VARIANT)).isRequired,
  overflowMode: PropTypes.oneOf(['shrink', 'truncate', 'wrap']),
  style: stylePropType,
};

export default WatchText;
