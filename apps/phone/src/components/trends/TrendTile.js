import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, Delta, Figure, SPACING,
} from '../../design-system/index.js';
import Sparkline from '../charts/Sparkline.js';
import { rangePropType, trendPropType } from './trendPropTypes.js';
import { createSparklineData } from './trendSeries.js';
import { useMetricUnit } from './useMetricUnit.js';

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  corner: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});

/** A compact trend that opens its history. */
export default function TrendTile({ trend, range, onPress }) {
  const { t } = useTranslation();
  const { metric, delta, buckets } = trend;
  const unit = useMetricUnit(metric);

  return (
    <Card onPress={onPress} accessibilityHint={t('trends:openHistoryHint')} style={styles.card}>
      <Figure label={t(`trends:metric.${metric}`)} value={trend.laterValue} unit={unit} />
      {delta !== null && (
        <View style={styles.corner}>
          {delta === 0
            ? <AppText variant="label" color="textMuted" aria-label={t('delta.none')}>{t('trends:zeroDelta')}</AppText>
            : <Delta value={delta} />}
        </View>
      )}
      {buckets.length > 1 && <Sparkline data={createSparklineData(buckets, range)} />}
    </Card>
  );
}

TrendTile.propTypes = {
  trend: trendPropType.isRequired,
  range: rangePropType.isRequired,
  onPress: PropTypes.func.isRequired,
};
