import PropTypes from 'prop-types';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';
import { VIEW_BOX } from './pathGeometry.js';

/** One of createPathDrawings: the mean path and its contact point, over single swings. */
export default function SwingPathDrawing({ drawing }) {
  const { colors } = useTheme();
  const { meanCurve, sampleCurves, contact } = drawing;
  return (
    <Svg width="100%" height={VIEW_BOX.height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`} fill="none">
      <Path d={sampleCurves} stroke={colors.accent} strokeOpacity={0.24} strokeWidth={1.25} />
      <Path d={meanCurve} stroke={colors.accent} strokeWidth={3.5} strokeLinecap="round" />
      <Circle cx={contact.x} cy={contact.y} r={5} fill={colors.text} />
    </Svg>
  );
}

SwingPathDrawing.propTypes = {
  drawing: PropTypes.shape({
    meanCurve: PropTypes.string.isRequired,
    sampleCurves: PropTypes.string.isRequired,
    contact: PropTypes.objectOf(PropTypes.number).isRequired,
  }).isRequired,
};
