import { FONT_FAMILIES } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { G, Text } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';
import {
  FLOOR_Y, FRONT_WALL_X, getSwingPoint, getZoneRange, RADIUS,
} from './swingGeometry.js';
import { mirroringPropType, patternPropType } from './swingPropTypes.js';

const FONT_SIZE = 12;
/** From the middle of a line of lowercase text to its baseline. */
const BASELINE_OFFSET = 4;
const FLOOR_LABEL_Y = FLOOR_Y + FONT_SIZE + BASELINE_OFFSET;
/** Closer to contact than this, a label on the ring would touch the floor or the contact label. */
const MIN_LABEL_DEGREES = 40;

/** Returns the transform that sets upright text along the outer ring, at swingDegrees. */
function getRingTransform(swingDegrees, { scaleX, scaleY }) {
  const degrees = swingDegrees > 0
    ? Math.max(swingDegrees, MIN_LABEL_DEGREES)
    : Math.min(swingDegrees, -MIN_LABEL_DEGREES);
  const { x, y } = getSwingPoint(RADIUS.label, degrees);
  const uprightDegrees = y < 0 ? degrees + 180 : degrees;
  return `translate(${x * scaleX} ${y * scaleY}) rotate(${-uprightDegrees * scaleX * scaleY})`;
}

/** The picture's text. It is positioned by mirroring without being mirrored itself. */
export default function SwingLabels({ pattern, mirroring }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { usualSwing, minBackswingDegrees, isHighContact } = pattern;
  const [zoneStart, zoneEnd] = getZoneRange(pattern);
  const isWallOnRight = mirroring.scaleX > 0;
  const renderRingLabel = (label, degrees) => (
    <Text transform={getRingTransform(degrees, mirroring)} y={BASELINE_OFFSET}>{label}</Text>
  );
  return (
    <G fontFamily={FONT_FAMILIES.body} fontSize={FONT_SIZE} fill={colors.textMuted} textAnchor="middle">
      <G fontFamily={FONT_FAMILIES.bodyStrong} fill={colors.gradeText.green}>
        {renderRingLabel(t('session:swing.label.finishZone'), (zoneStart + zoneEnd) / 2)}
        {minBackswingDegrees !== null
          && renderRingLabel(t('session:swing.label.minBackswing'), -minBackswingDegrees)}
      </G>
      {minBackswingDegrees === null
        && renderRingLabel(t('terms:measurement.backswingDegrees'), -usualSwing.backswingDegrees)}
      <Text y={isHighContact ? BASELINE_OFFSET - RADIUS.label : FLOOR_LABEL_Y}>
        {t('session:swing.label.contact')}
      </Text>
      <Text x={FRONT_WALL_X * mirroring.scaleX} y={FLOOR_LABEL_Y} textAnchor={isWallOnRight ? 'end' : 'start'}>
        {t('session:swing.label.frontWall')}
      </Text>
    </G>
  );
}

SwingLabels.propTypes = {
  pattern: patternPropType.isRequired,
  mirroring: mirroringPropType.isRequired,
};
