import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { VictoryLine } from 'victory-native';
import { useTheme } from '../../context/ThemeContext.js';
import { chartPointPropType } from './chartPropTypes.js';
import { useMeasuredWidth } from './useMeasuredWidth.js';

const HEIGHT = 30;
const STROKE_WIDTH = 2;
/** Added above and below the values, so that a change of 1 does not fill the height. */
const Y_MARGIN = 2;

const styles = StyleSheet.create({ frame: { height: HEIGHT, pointerEvents: 'none' } });

/** A small line without axes, hidden from screen readers. A null y in data is a gap. */
export default function Sparkline({ data }) {
  const { colors } = useTheme();
  const [width, measureWidth] = useMeasuredWidth();
  const values = data.map(({ y }) => y).filter((y) => y !== null);
  const lineStyle = {
    stroke: colors.accent, strokeWidth: STROKE_WIDTH, strokeLinecap: 'round', strokeLinejoin: 'round',
  };

  return (
    <View aria-hidden onLayout={measureWidth} style={styles.frame}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <VictoryLine
            standalone={false}
            width={width}
            height={HEIGHT}
            padding={STROKE_WIDTH}
            domain={{ y: [Math.min(...values) - Y_MARGIN, Math.max(...values) + Y_MARGIN] }}
            data={data}
            interpolation="monotoneX"
            groupComponent={<G />}
            style={{ data: lineStyle }}
          />
        </Svg>
      )}
    </View>
  );
}

Sparkline.propTypes = { data: PropTypes.arrayOf(chartPointPropType).isRequired };
