import { StyleSheet, View } from 'react-native';
import {
  Circle, Path, Rect, Svg,
} from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';
import { stylePropType } from '../propTypes.js';

const VIEW_BOX = { width: 352, height: 184 };
const WALL_EDGES = 'M76 2H276V132H76Z M76 2L1 46 M276 2L351 46 M76 132L1 182 M276 132L351 182';
const FRONT_WALL_LINES = 'M76 18H276 M76 76H276 M76 114H276';
const BALL_FLIGHT = 'M49 176Q134 42 227 102';

const styles = StyleSheet.create({ defaultSize: { width: '100%', height: VIEW_BOX.height } });

/** The front wall with a ball just above the tin, scaled to fit the box that style sets. */
export default function CourtIllustration({ style = styles.defaultSize }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`} fill="none">
        <Rect x={76} y={114} width={200} height={18} fill={colors.accent} opacity={0.16} />
        <Path d={WALL_EDGES} stroke={colors.textMuted} strokeWidth={1.5} opacity={0.25} />
        <Path d={FRONT_WALL_LINES} stroke={colors.accent} strokeWidth={2.5} opacity={0.6} />
        <Path d={BALL_FLIGHT} stroke={colors.accent} strokeWidth={3.5} strokeLinecap="round" strokeDasharray="1.5 9" />
        <Circle cx={227} cy={102} r={9} fill={colors.text} />
      </Svg>
    </View>
  );
}

CourtIllustration.propTypes = { style: stylePropType };
