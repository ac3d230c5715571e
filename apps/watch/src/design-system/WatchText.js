import { FONT_FAMILIES } from '@tinless/core';
import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import { stylePropType, textPropType } from './propTypes.js';
import { ScaleContext } from './scale.js';

const {
  body, bodyStrong, display, displayStrong,
} = FONT_FAMILIES;

function createFont(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return {
    fontFamily, fontSize, lineHeight, letterSpacing,
  };
}

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

/** Sizes are in sp on a 192 dp screen. Wear OS's minimum is 12. */
const FONT_BY_VARIANT = {
  points: { ...createFont(displayStrong, 46, 48), ...TABULAR_DIGITS },
  shot: { ...createFont(displayStrong, 32, 38), ...TABULAR_DIGITS },
  headline: createFont(displayStrong, 28, 31),
  figure: { ...createFont(display, 22, 24), ...TABULAR_DIGITS },
  title: createFont(display, 20, 24),
  brand: createFont(displayStrong, 20, 24, 1),
  subtitle: createFont(display, 17, 20),
  button: createFont(bodyStrong, 13, 15),
  status: { ...createFont(bodyStrong, 12, 14), ...TABULAR_DIGITS },
  statusCondensed: { ...createFont(display, 13, 14), ...TABULAR_DIGITS },
  body: createFont(body, 12, 14),
  cue: createFont(body, 12, 14),
  label: createFont(bodyStrong, 12, 14, 0.6),
  badge: createFont(displayStrong, 12, 13, 0.8),
};

const HEADING_VARIANTS = ['headline', 'title', 'label'];

/** As in Wear OS's own type scale, display text does not grow past 20 sp. */
const MAX_SCALED_DISPLAY_FONT_SIZE = 20;

/** Wear OS's largest font setting. Text with a maxLineCount is laid out for it. */
const LARGEST_SYSTEM_FONT_SCALE = 1.24;

const CONDENSABLE_VARIANTS = ['status', 'cue'];

/** Above this font scale, CONDENSABLE_VARIANTS fit the circle only in the condensed face. */
const MAX_UNCONDENSED_FONT_SCALE = 1.06;

function getMaxFontScale({ fontFamily, fontSize }, maxLineCount) {
  const layoutLimit = maxLineCount ? LARGEST_SYSTEM_FONT_SCALE : Infinity;
  if (![display, displayStrong].includes(fontFamily)) return layoutLimit;
  return Math.min(layoutLimit, Math.max(1, MAX_SCALED_DISPLAY_FONT_SIZE / fontSize));
}

/** Replaces maxFontSizeMultiplier, which on Android limits fontSize but not lineHeight. */
function useScaledFont(variant, maxLineCount) {
  const { fontScale } = useWindowDimensions();
  const isCondensed = CONDENSABLE_VARIANTS.includes(variant)
    && fontScale > MAX_UNCONDENSED_FONT_SCALE;
  const font = FONT_BY_VARIANT[isCondensed ? 'statusCondensed' : variant];
  const scale = useContext(ScaleContext) * Math.min(fontScale, getMaxFontScale(font, maxLineCount));
  return { ...font, fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale };
}

const styles = StyleSheet.create({ text: { textAlign: 'center', includeFontPadding: false } });

/** Text never shrinks: it wraps, and is truncated after maxLineCount lines. 0 is no limit. */
function WatchText({
  content, variant, maxLineCount = 1, style = null,
}) {
  const { text, color, accessibilityLabel } = content;
  const font = useScaledFont(variant, maxLineCount);

  return (
    <Text
      style={[styles.text, font, { color: COLOR_BY_TOKEN[color] }, style]}
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      aria-label={accessibilityLabel === text ? undefined : accessibilityLabel}
      numberOfLines={maxLineCount}
      allowFontScaling={false}
    >
      {text}
    </Text>
  );
}

WatchText.propTypes = {
  content: textPropType.isRequired,
  variant: PropTypes.oneOf(Object.keys(FONT_BY_VARIANT)).isRequired,
  maxLineCount: PropTypes.number,
  style: stylePropType,
};

export default WatchText;
