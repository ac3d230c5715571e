import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card, Figure, Icon, SPACING,
} from '../../design-system/index.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import Sparkline from '../charts/Sparkline.js';
import { formatMetricName } from './formatMetricName.js';
import { trendPropType } from './trendPropTypes.js';

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  corner: { position: 'absolute', top: SPACING.lg, right: SPACING.sm },
});

/** A compact trend that opens its detailed chart. */
export default function TrendTile({ trend, onPress }) {
  const { t } = useTranslation();
  const { value, unit } = useMeasurementFormat(trend.metric).getFigure(trend.mean);

  return (
    <Card onPress={onPress} accessibilityHint={t('trends:openHistoryHint')} style={styles.card}>
      <Figure label={formatMetricName(trend.metric, t)} value={value} unit={unit} />
      <View style={styles.corner}><Icon name="chevron-forward" size={16} color="textMuted" /></View>
      <Sparkline rows={trend.points} measurement={trend.metric} />
    </Card>
  );
}

TrendTile.propTypes = { trend: trendPropType.isRequired, onPress: PropTypes.func.isRequired };
