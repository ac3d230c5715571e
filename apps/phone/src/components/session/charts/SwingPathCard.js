import { isConfidentSwing, listPathPatterns, summarizeShots } from '@tinless/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, SelectChip, SPACING,
} from '../../../design-system/index.js';
import { joinWithDots } from '../../../utils/formatSessions.js';
import { swingsPropType } from '../propTypes.js';
import { createPathDrawings } from './pathGeometry.js';
import SwingPathDrawing from './SwingPathDrawing.js';

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACING.sm },
  side: { flex: 1, gap: SPACING.xs },
});

/** The forehand and backhand paths of one shot type among swings, the most played at first. */
function SwingPathCard({ swings }) {
  const { t } = useTranslation();
  const shotOptions = summarizeShots(swings).map(({ shotType }) => ({
    value: shotType, label: t(`terms:shotType.${shotType}`),
  }));
  const [shotType, setShotType] = useState(shotOptions[0]?.value);
  if (!shotType) return null;

  const patterns = listPathPatterns(
    swings.filter(isConfidentSwing).filter((swing) => swing.type === shotType),
  );
  const drawings = createPathDrawings(patterns);
  const shotPicker = shotOptions.length > 1
    ? <SelectChip label={t('session:path.shotType')} options={shotOptions} value={shotType} onChange={setShotType} />
    : shotOptions[0].label;

  return (
    <Card title={t('session:path.title')} accessory={shotPicker}>
      <View style={styles.sides}>
        {patterns.map((side, index) => {
          const label = joinWithDots([
            t(`terms:strokeSide.${side.strokeSide}`),
            side.pattern && t(`session:path.pattern.${side.pattern}`),
          ]);
          const description = t('session:path.description', {
            label, swings: t('swingCount', { count: side.swingCount }),
          });
          return (
            <View key={side.strokeSide} accessible role="img" aria-label={description} style={styles.side}>
              <SwingPathDrawing drawing={drawings[index]} />
              <AppText variant="label" align="center">{label}</AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color="textMuted">{t('session:path.caption')}</AppText>
    </Card>
  );
}

SwingPathCard.propTypes = { swings: swingsPropType.isRequired };

export default memo(SwingPathCard);
