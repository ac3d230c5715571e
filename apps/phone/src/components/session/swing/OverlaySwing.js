import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';
import { createBandPath, getSwingPoint, RADIUS } from './swingGeometry.js';
import { meanSwingPropType } from './swingPropTypes.js';

const ARC_RADIUS = (RADIUS.firstSample + RADIUS.lastSample) / 2;

/** The dashed outline of the sector that swing sweeps, with a marker at each end. */
export default function OverlaySwing({ swing }) {
  const { colors } = useTheme();
  const startDegrees = -swing.backswingDegrees;
  const endDegrees = swing.followThroughDegrees;
  const start = getSwingPoint(ARC_RADIUS, startDegrees);
  const end = getSwingPoint(ARC_RADIUS, endDegrees);
  return (
    <G stroke={colors.text} strokeWidth={1.75}>
      <Path d={createBandPath([0, ARC_RADIUS], startDegrees, endDegrees)} strokeDasharray="5 4" />
      <Circle cx={start.x} cy={start.y} r={4.5} fill={colors.surface} />
      <Circle cx={end.x} cy={end.y} r={4.5} fill={colors.surface} />
    </G>
  );
}

OverlaySwing.propTypes = { swing: meanSwingPropType.isRequired };
