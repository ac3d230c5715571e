import PropTypes from 'prop-types';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

/** Defines the fill `url(#gradientId)`, which fades color toward the bottom of a shape. */
export default function ChartGradient({ gradientId, color }) {
  return (
    <Defs>
      <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={color} stopOpacity={0.3} />
        <Stop offset="1" stopColor={color} stopOpacity={0.03} />
      </LinearGradient>
    </Defs>
  );
}

ChartGradient.propTypes = {
  gradientId: PropTypes.string.isRequired,
  color: PropTypes.string.isRequired,
};
