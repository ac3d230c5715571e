import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';
import { GRADE_BY_FINISH } from './finishGrades.js';
import { createArcPath, getSwingPoint, RADIUS } from './swingGeometry.js';
import { patternPropType } from './swingPropTypes.js';

/** One thin arc for each of pattern.sampleSwings, earliest innermost, with a dot at its finish. */
export default function SampleSwings({ pattern: { sampleSwings } }) {
  const { colors } = useTheme();
  const radiusStep = (RADIUS.lastSample - RADIUS.firstSample) / sampleSwings.length;
  const getRadius = (index) => RADIUS.firstSample + (index + 0.5) * radiusStep;
  const arcs = sampleSwings.map((swing, index) => (
    createArcPath(getRadius(index), -swing.backswingDegrees, swing.followThroughDegrees)
  ));
  return (
    <G>
      <Path d={arcs.join('')} stroke={colors.accent} strokeWidth={0.6} strokeOpacity={0.4} />
      {sampleSwings.map(({ id, followThroughDegrees, finishKind }, index) => {
        const { x, y } = getSwingPoint(getRadius(index), followThroughDegrees);
        const color = colors.gradeFill[GRADE_BY_FINISH[finishKind]];
        return <Circle key={id} cx={x} cy={y} r={2} fill={color} />;
      })}
    </G>
  );
}

SampleSwings.propTypes = { pattern: patternPropType.isRequired };
