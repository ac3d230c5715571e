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
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.segment,
    backgroundColor: colors.surfaceRaised,
  },
}));

/** Marks point. Its title and caption, if any, sit beside the cursor on the side with more room. */
export default function ChartCursor({ layout, point }) {
  const styles = useStyles();
  const { width, padding } = layout;
  const left = layout.scaleX(point.x);
  const tooltipPosition = left > width / 2
    ? { top: 0, right: width - left + MARKER_SIZE }
    : { top: 0, left: left + MARKER_SIZE };

  return (
    <>
      <View style={[styles.line, { left: left - 0.5, top: padding.top, bottom: padding.bottom }]} />
      <View style={[styles.marker, { left, top: layout.scaleY(point.y) }]} />
      {point.title && (
        <View style={[styles.tooltip, tooltipPosition]}>
          <AppText variant="figureSmall" maxFontSizeMultiplier={MAX_FONT_SCALE}>{point.title}</AppText>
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
