import { STROKE_SIDES } from '@tinless/core';
import PropTypes from 'prop-types';
import { Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';

/** Path data with the origin between the shoulders. Each limb is `[path, strokeWidth]`. */
const LUNGE = {
  head: { cx: 9, cy: -27 },
  torso: 'M-9,-2L12,2L2,58L-13,55Z',
  limbs: [
    ['M3,-4L7,-18', 9],
    ['M-4,64L38,88M-9,64L-30,104', 19],
    ['M39,89L41,134M-31,105L-66,127', 13],
    ['M40,139H57M-71,127L-64,139', 9],
  ],
};
const UPRIGHT = {
  head: { cx: 1, cy: -28 },
  torso: 'M-11,0L11,0L8,54L-7,54Z',
  limbs: [
    ['M0,-4L1,-18', 9],
    ['M4,61L22,96M-4,61L-13,99', 18],
    ['M22,97L25,134M-14,100L-33,130', 13],
    ['M24,139H41M-37,132L-26,139', 9],
  ],
};

/** The racket shoulder is the rear one on a forehand, and the leading one on a backhand. */
const SIDE_LAYOUTS = {
  forehand: { offsetX: 14, freeArm: 'M12,3L30,23L54,21' },
  backhand: { offsetX: -15, freeArm: 'M-10,0L-31,17L-54,13' },
};

/** The player's silhouette, without the racket arm. */
export default function PlayerFigure({ strokeSide, isLunging }) {
  const { colors } = useTheme();
  const { head, torso, limbs } = isLunging ? LUNGE : UPRIGHT;
  const { offsetX, freeArm } = SIDE_LAYOUTS[strokeSide];
  return (
    <G
      transform={`translate(${offsetX})`}
      opacity={0.27}
      stroke={colors.textMuted}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Ellipse cx={head.cx} cy={head.cy} rx={11} ry={13} fill={colors.textMuted} />
      <Path d={torso} fill={colors.textMuted} strokeWidth={13} />
      <Path d={freeArm} strokeWidth={9} />
      {limbs.map(([path, strokeWidth]) => <Path key={path} d={path} strokeWidth={strokeWidth} />)}
    </G>
  );
}

PlayerFigure.propTypes = {
  strokeSide: PropTypes.oneOf(STROKE_SIDES).isRequired,
  isLunging: PropTypes.bool.isRequired,
};
