import PropTypes from 'prop-types';
import { Animated, StyleSheet } from 'react-native';
import {
  Circle, G, Path, Svg,
} from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';
import OverlaySwing from './OverlaySwing.js';
import PlayerFigure from './PlayerFigure.js';
import RacketArm from './RacketArm.js';
import SampleSwings from './SampleSwings.js';
import {
  FLOOR_Y, FRONT_WALL_X, getProjection, RADIUS, VIEW_BOX,
} from './swingGeometry.js';
import SwingLabels from './SwingLabels.js';
import { meanSwingPropType, patternPropType } from './swingPropTypes.js';
import SwingTargets from './SwingTargets.js';
import UsualSwing from './UsualSwing.js';

const COURT_PATH = `M${-FRONT_WALL_X},${FLOOR_Y}H${FRONT_WALL_X}V${-RADIUS.label}`;
const TIN_PATH = `M${FRONT_WALL_X},${FLOOR_Y}h-5v-42l5,-4Z`;

/**
 * Draws pattern at its parent's size, with overlaySwing in place of the single swings when given.
 * racketDegrees is the swing angle of the foremost racket.
 */
export default function SwingPicture({
  pattern, overlaySwing = null, racketHand, racketDegrees,
}) {
  const { colors } = useTheme();
  const { strokeSide, contactHeight } = pattern;
  const projection = getProjection({ strokeSide, racketHand, contactHeight });
  const { scaleX, scaleY } = projection;
  const rotate = racketDegrees.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '-1deg'] });
  const racketStyle = { transform: [{ scaleX }, { scaleY }, { rotate }] };
  return (
    <>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} fill="none">
        <G transform={`scale(${scaleX} 1)`}>
          <Path d={COURT_PATH} stroke={colors.textMuted} strokeOpacity={0.4} strokeWidth={1.5} />
          <Path d={TIN_PATH} fill={colors.textMuted} fillOpacity={0.4} />
          <PlayerFigure strokeSide={strokeSide} isLunging={contactHeight === 'low'} />
        </G>
        <G transform={`scale(${scaleX} ${scaleY})`}>
          <SwingTargets pattern={pattern} />
          {overlaySwing
            ? <OverlaySwing swing={overlaySwing} />
            : <SampleSwings pattern={pattern} />}
          <UsualSwing pattern={pattern} />
          <Circle cy={RADIUS.racketHead} r={4.5} fill={colors.text} />
        </G>
        <SwingLabels pattern={pattern} projection={projection} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, racketStyle]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} fill="none">
          <RacketArm degrees={0} color={colors.text} />
        </Svg>
      </Animated.View>
    </>
  );
}

SwingPicture.propTypes = {
  pattern: patternPropType.isRequired,
  overlaySwing: meanSwingPropType,
  racketHand: PropTypes.oneOf(['left', 'right']).isRequired,
  racketDegrees: PropTypes.instanceOf(Animated.Value).isRequired,
};
