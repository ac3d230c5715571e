import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';
import { GRADE_BY_FINISH } from './finishGrades.js';
import RacketArm from './RacketArm.js';
import { createArcPath, getSwingPoint, RADIUS } from './swingGeometry.js';
import { patternPropType } from './swingPropTypes.js';

const TRAIL_STEP_DEGREES = 28;

/** Returns evenly spaced angles strictly between contact and endDegrees. */
function listTrailAngles(endDegrees) {
  const stepCount = Math.round(Math.abs(endDegrees) / TRAIL_STEP_DEGREES);
  const stepDegrees = endDegrees / stepCount;
  return Array.from({ length: stepCount - 1 }, (_, index) => (index + 1) * stepDegrees);
}

/** The arc of pattern.usualSwing, with the racket at both ends and a faint trail between them. */
export default function UsualSwing({ pattern }) {
  const { colors } = useTheme();
  const { usualSwing, usualFinish, finishZone } = pattern;
  const startDegrees = -usualSwing.backswingDegrees;
  const endDegrees = usualSwing.followThroughDegrees;
  const startColor = pattern.hasShortBackswing ? colors.gradeFill.yellow : colors.accent;
  const finishColor = colors.gradeFill[GRADE_BY_FINISH[usualFinish.kind]];
  const finishPoint = getSwingPoint(RADIUS.usualArc, endDegrees);
  const missedBound = { short: finishZone.min, long: finishZone.max }[usualFinish.kind];
  return (
    <G strokeLinecap="round">
      {[startDegrees, endDegrees].flatMap(listTrailAngles).map((degrees) => (
        <RacketArm key={degrees} degrees={degrees} color={colors.accent} opacity={0.11} />
      ))}
      <RacketArm degrees={startDegrees} color={startColor} />
      <RacketArm degrees={endDegrees} color={finishColor} />
      <Path
        d={createArcPath(RADIUS.usualArc, startDegrees, endDegrees)}
        stroke={colors.accent}
        strokeWidth={4}
      />
      {usualFinish.kind !== 'inside' && (
        <Path
          d={createArcPath(RADIUS.usualArc, endDegrees, missedBound)}
          stroke={finishColor}
          strokeWidth={2}
          strokeDasharray="1 5"
        />
      )}
      <Circle cx={finishPoint.x} cy={finishPoint.y} r={5.5} fill={finishColor} />
    </G>
  );
}

UsualSwing.propTypes = { pattern: patternPropType.isRequired };
