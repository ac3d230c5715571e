import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Svg } from 'react-native-svg';
import { ringPropType } from '../design-system/propTypes.js';
import { BASE_DIAMETER } from '../design-system/scale.js';

const CENTER = BASE_DIAMETER / 2;
const STROKE_WIDTH = 5;
const DIMMED_STROKE_WIDTH = 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });

function RimRing({ ring, isDimmed }) {
  const strokeWidth = isDimmed ? DIMMED_STROKE_WIDTH : STROKE_WIDTH;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} aria-hidden>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BASE_DIAMETER} ${BASE_DIAMETER}`}>
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
          <Circle cx={CENTER} cy={CENTER} r={RADIUS} stroke={COLOR_BY_TOKEN[ring.trackColor]} />
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            stroke={COLOR_BY_TOKEN[ring.color]}
            strokeDasharray={[CIRCUMFERENCE * ring.progress, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </G>
      </Svg>
    </View>
  );
}

RimRing.propTypes = { ring: ringPropType.isRequired, isDimmed: PropTypes.bool.isRequired };

export default RimRing;
