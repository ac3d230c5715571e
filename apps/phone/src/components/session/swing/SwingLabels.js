import { FONT_FAMILIES } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { G, Text } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext.js';
import {
  FLOOR_Y, FRONT_WALL_X, getRingTransform, getZoneRange,
} from './swingGeometry.js';
import { projectionPropType, patternPropType } from './swingPropTypes.js';

const FONT_SIZE = 12;
/** From the middle of a line of lowercase text to its baseline. */
const BASELINE_OFFSET = 4;
const FLOOR_LABEL_Y = FLOOR_Y + FONT_SIZE + BASELINE_OFFSET;
/** Closer to contact than this, a label on the ring would touch the floor or the contact label. */
const MIN_LABEL_DEGREES = 50;

/** The picture's text. It is positioned by projection without being mirrored itself. */
export default function SwingLabels({ pattern, projection }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { usualSwing, minBackswingDegrees, contactHeight } = pattern;
  const [zoneStart, zoneEnd] = getZoneRange(pattern);
  const isWallOnRight = projection.scaleX > 0;
  const renderRingLabel = (label, degrees) => {
    const clearDegrees = Math.sign(degrees) * Math.max(Math.abs(degrees), MIN_LABEL_DEGREES);
    const transform = getRingTransform(clearDegrees, projection);
    return <Text transform={transform} y={BASELINE_OFFSET}>{label}</Text>;
  };
  return (
    <G fontFamily={FONT_FAMILIES.body} fontSize={FONT_SIZE} fill={colors.textMuted} textAnchor="middle">
      <G fontFamily={FONT_FAMILIES.bodyStrong} fill={colors.gradeText.green}>
        {renderRingLabel(t('session:swing.label.finishZone'), (zoneStart + zoneEnd) / 2)}
        {minBackswingDegrees !== null
          && renderRingLabel(t('session:swing.label.minBackswing'), -minBackswingDegrees)}
      </G>
      {minBackswingDegrees === null
        && renderRingLabel(t('terms:measurement.backswingDegrees'), -usualSwing.backswingDegrees)}
      {contactHeight === 'low'
        ? <Text y={FLOOR_LABEL_Y}>{t('session:swing.label.contact')}</Text>
        : renderRingLabel(t('session:swing.label.contact'), 0)}
      <Text x={FRONT_WALL_X * projection.scaleX} y={FLOOR_LABEL_Y} textAnchor={isWallOnRight ? 'end' : 'start'}>
        {t('session:swing.label.frontWall')}
      </Text>
    </G>
  );
}

SwingLabels.propTypes = {
  pattern: patternPropType.isRequired,
  projection: projectionPropType.isRequired,
};
