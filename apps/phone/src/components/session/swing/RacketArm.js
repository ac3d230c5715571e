import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';

const ARM_PATH = 'M-5,0a5,5 0 0 1 10,0L3.2,46a3.8,3.8 0 1 1 -6.4,0Z';
const SHAFT_PATH = 'M0,52V70';
const HEAD_PATH = 'M0,69C2,78 12,85 12,96C12,104 6.5,109 0,109C-6.5,109 -12,104 -12,96C-12,85 -2,78 0,69Z';
const STRINGS_PATH = 'M0,76V109M-5,80V108M5,80V108M-8,85H8M-11,91H11M-12,97H12M-10,103H10';

/** The arm and racket at a swing angle in degrees. */
export default function RacketArm({ degrees, color, opacity = 1 }) {
  return (
    <G transform={`rotate(${-degrees})`} opacity={opacity}>
      <Path d={ARM_PATH} fill={color} />
      <Path d={SHAFT_PATH} stroke={color} strokeWidth={2.5} />
      <Path d={STRINGS_PATH} stroke={color} strokeWidth={0.6} strokeOpacity={0.55} />
      <Path d={HEAD_PATH} stroke={color} strokeWidth={2.2} strokeLinejoin="round" />
    </G>
  );
}

RacketArm.propTypes = {
  degrees: PropTypes.number.isRequired,
  color: PropTypes.string.isRequired,
  opacity: PropTypes.number,
};
