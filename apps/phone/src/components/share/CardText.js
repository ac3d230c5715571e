import { FONT_FAMILIES } from '@tinless/core';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { AppText, colorNamePropType } from '../../design-system/index.js';
import { toPoints } from './cardLayout.js';

function createTextStyle(fontFamily, fontSizePx, lineHeightPx) {
  return { fontFamily, fontSize: toPoints(fontSizePx), lineHeight: toPoints(lineHeightPx) };
}

const UPPERCASE = { textTransform: 'uppercase', letterSpacing: toPoints(3) };

const styles = StyleSheet.create({
  brand: { ...createTextStyle(FONT_FAMILIES.displayStrong, 74, 90), ...UPPERCASE },
  overline: { ...createTextStyle(FONT_FAMILIES.bodyStrong, 34, 46), ...UPPERCASE },
  // iOS clips glyphs to a shorter line, so margins remove the spare leading instead.
  headline: {
    ...createTextStyle(FONT_FAMILIES.displayStrong, 290, 348),
    marginTop: toPoints(-40),
    marginBottom: toPoints(-28),
  },
  compactHeadline: createTextStyle(FONT_FAMILIES.displayStrong, 130, 156),
  figure: createTextStyle(FONT_FAMILIES.display, 92, 110),
  names: createTextStyle(FONT_FAMILIES.bodyStrong, 44, 58),
  caption: createTextStyle(FONT_FAMILIES.body, 43, 60),
  label: createTextStyle(FONT_FAMILIES.body, 38, 50),
  shortNote: createTextStyle(FONT_FAMILIES.body, 46, 62),
  mediumNote: createTextStyle(FONT_FAMILIES.body, 35, 47),
  longNote: createTextStyle(FONT_FAMILIES.body, 26, 34),
});

/** Text on the card. It ignores the system text size, which must not change the image. */
export default function CardText({
  variant, color = 'text', maxLineCount = 2, children,
}) {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={maxLineCount}
      color={color}
      style={styles[variant]}
    >
      {children}
    </AppText>
  );
}

CardText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(styles)).isRequired,
  color: colorNamePropType,
  maxLineCount: PropTypes.number,
  children: PropTypes.string.isRequired,
};
