import { View } from 'react-native';
import {
  AppText, createThemedStyles, RADII, SPACING,
} from '../../design-system/index.js';
import { chartLayoutPropType, chartPointPropType } from './chartPropTypes.js';

const MARKER_SIZE = 14;
const MAX_FONT_SCALE = 1.3;

const useStyles = createThemedStyles(({ colors, outline }) => ({
  line: {
    position: 'absolute', width: 1, opacity: 0.5, backgroundColor: colors.textMuted,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  tooltip: {
    ...outline,
    position: 'absolute',
    top: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.segment,
    backgroundColor: colors.surfaceRaised,
  },
}));

/** Draws the cursor at point, with point.title and point.caption on its wider side. */
export default function ChartCursor({ layout, point }) {
  const styles = useStyles();
  const { width, padding } = layout;
  const left = layout.scaleX(point.x);
  const tooltipPosition = left > (padding.left + width) / 2
    ? { right: width - left + SPACING.sm, maxWidth: left - padding.left }
    : { left: left + SPACING.sm, maxWidth: width - left - SPACING.sm };

  return (
    <>
      <View style={[styles.line, { left: left - 0.5, top: padding.top, bottom: padding.bottom }]} />
      <View style={[styles.marker, { left, top: layout.scaleY(point.y) }]} />
      {point.title && (
        <View style={[styles.tooltip, tooltipPosition]}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>{point.title}</AppText>
          <AppText variant="footnote" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {point.caption}
          </AppText>
        </View>
      )}
    </>
  );
}

ChartCursor.propTypes = {
  layout: chartLayoutPropType.isRequired,
  point: chartPointPropType.isRequired,
};
