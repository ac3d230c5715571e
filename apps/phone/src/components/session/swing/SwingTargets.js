import { G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';
import {
  createArcPath, createBandPath, getZoneRange, RADIUS,
} from './swingGeometry.js';
import { patternPropType } from './swingPropTypes.js';

const RADII = [RADIUS.usualArc - 6, RADIUS.zone];
const BACKSWING_LINE = `M0,${RADII[0]}V${RADII[1]}`;

/** The finish zone, and a line at the minimum backswing for a shot that has one. */
export default function SwingTargets({ pattern }) {
  const color = useTheme().colors.gradeFill.green;
  const zoneRange = getZoneRange(pattern);
  return (
    <G strokeWidth={2}>
      <Path d={createBandPath(RADII, ...zoneRange)} fill={color} fillOpacity={0.2} />
      <Path d={createArcPath(RADIUS.zone, ...zoneRange)} stroke={color} />
      {pattern.minBackswingDegrees !== null && (
        <Path d={BACKSWING_LINE} transform={`rotate(${pattern.minBackswingDegrees})`} stroke={color} />
      )}
    </G>
  );
}

SwingTargets.propTypes = { pattern: patternPropType.isRequired };
