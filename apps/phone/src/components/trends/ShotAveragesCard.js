import { isNeutralMetric } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, Delta, GUTTER, ProgressBar, SPACING, SplitRow,
} from '../../design-system/index.js';
import { MAX_SCORE } from './trendSeries.js';

const styles = StyleSheet.create({
  shot: { gap: SPACING.xs },
  figures: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
});

/** Each shot type's average over the range, and its change on the period before. */
export default function ShotAveragesCard({ comparisons }) {
  const { t } = useTranslation();
  const fullBarValue = Math.max(MAX_SCORE, ...comparisons.map(({ laterValue }) => laterValue));

  return (
    <Card title={t('trends:history.byShot')}>
      {comparisons.map(({
        shotType, metric, laterValue, delta,
      }) => (
        <View key={shotType} accessible style={styles.shot}>
          <SplitRow>
            <AppText>{t(`terms:shotType.${shotType}`)}</AppText>
            <View style={styles.figures}>
              {delta !== null && (
                <Delta value={delta} isNeutral={isNeutralMetric(metric, shotType)} />
              )}
              <AppText variant="figureSmall">{laterValue}</AppText>
            </View>
          </SplitRow>
          <View aria-hidden>
            <ProgressBar label={t(`terms:shotType.${shotType}`)} fraction={laterValue / fullBarValue} />
          </View>
        </View>
      ))}
    </Card>
  );
}

ShotAveragesCard.propTypes = {
  comparisons: PropTypes.arrayOf(PropTypes.shape({
    shotType: PropTypes.string.isRequired,
    metric: PropTypes.string.isRequired,
    laterValue: PropTypes.number.isRequired,
    delta: PropTypes.number,
  })).isRequired,
};
