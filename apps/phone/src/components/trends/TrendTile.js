import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card, Delta, Figure, Icon, SPACING,
} from '../../design-system/index.js';
import Sparkline from '../charts/Sparkline.js';
import { rangePropType, trendPropType } from './trendPropTypes.js';
import { createLineData } from './trendSeries.js';
import { useMetricUnit } from './useMetricUnit.js';

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  chevron: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sparkline: { flex: 1 },
});

/** A compact trend that opens its history. */
export default function TrendTile({ trend, range, onPress }) {
  const { t } = useTranslation();
  const unit = useMetricUnit(trend.metric);

  return (
    <Card onPress={onPress} accessibilityHint={t('trends:openHistoryHint')} style={styles.card}>
      <Figure label={t(`trends:metric.${trend.metric}`)} value={trend.laterValue} unit={unit} />
      <View style={styles.chevron}><Icon name="chevron-forward" size={16} color="textMuted" /></View>
      <View style={styles.footer}>
        {trend.buckets.length > 1 && (
          <View style={styles.sparkline}>
            <Sparkline data={createLineData(trend.buckets, range)} />
          </View>
        )}
        {trend.delta !== null && <Delta value={trend.delta} />}
      </View>
    </Card>
  );
}

TrendTile.propTypes = {
  trend: trendPropType.isRequired,
  range: rangePropType.isRequired,
  onPress: PropTypes.func.isRequired,
};
