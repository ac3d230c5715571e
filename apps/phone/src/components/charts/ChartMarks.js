import PropTypes from 'prop-types';
import { G, Path, Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';
import { TYPOGRAPHY } from '../../design-system/index.js';
import { chartScalePropType } from './chartPropTypes.js';

const LABEL_OFFSET = 6;
/** The width in points of the y axis unit, which shares the row above the plot. */
const UNIT_WIDTH = 64;

/** A dashed vertical line at each of xValues. label is drawn on the wider side of the last. */
export default function ChartMarks({
  xValues, label, isLabelAbove = false, scale = null,
}) {
  const { colors } = useTheme();
  const [left, right] = scale.x.range();
  const [bottom, top] = scale.y.range();
  const lastX = scale.x(xValues.at(-1));
  const isLabelBefore = lastX > (left + right) / 2;
  return (
    <G>
      <Path
        d={xValues.map((x) => `M${scale.x(x)},${top}V${bottom}`).join('')}
        stroke={colors.textMuted}
        strokeDasharray="3 4"
      />
      <Text
        x={isLabelBefore ? lastX - LABEL_OFFSET : Math.max(UNIT_WIDTH, lastX + LABEL_OFFSET)}
        y={(isLabelAbove ? top : bottom) - LABEL_OFFSET}
        textAnchor={isLabelBefore ? 'end' : 'start'}
        fontFamily={TYPOGRAPHY.footnote.fontFamily}
        fontSize={TYPOGRAPHY.footnote.fontSize}
        fill={colors.textMuted}
      >
        {label}
      </Text>
    </G>
  );
}

ChartMarks.propTypes = {
  xValues: PropTypes.arrayOf(PropTypes.number).isRequired,
  label: PropTypes.string.isRequired,
  isLabelAbove: PropTypes.bool,
  scale: chartScalePropType,
};
