import PropTypes from 'prop-types';
import { G, Rect, Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';
import { SPACING, TYPOGRAPHY } from '../../design-system/index.js';
import { chartScalePropType } from './chartPropTypes.js';

/** A labelled green band between the y values min and max. A null bound is the plot's edge. */
export default function ChartZone({
  min = null, max = null, label, scale = null,
}) {
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = TYPOGRAPHY.overline;
  const [left, right] = scale.x.range();
  const [lowest, highest] = scale.y.domain();
  const top = scale.y(Math.min(max ?? highest, highest));
  const bottom = scale.y(Math.max(min ?? lowest, lowest));
  return (
    <G>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        rx={SPACING.xs}
        fill={colors.gradeFill.green}
        fillOpacity={isDark ? 0.14 : 0.08}
      />
      <Text
        x={left + SPACING.sm}
        y={top + fontSize + SPACING.xs}
        fontFamily={fontFamily}
        fontSize={fontSize}
        fill={colors.gradeText.green}
      >
        {label}
      </Text>
    </G>
  );
}

ChartZone.propTypes = {
  min: PropTypes.number,
  max: PropTypes.number,
  label: PropTypes.string.isRequired,
  scale: chartScalePropType,
};
