import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, GUTTER, IconButton, SPACING,
} from '../../design-system/index.js';
import TrendPointRow from './TrendPointRow.js';
import { trendPropType } from './trendPropTypes.js';
import { formatBucketDate } from './trendSeries.js';

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm, marginHorizontal: -GUTTER,
  },
  title: { flex: 1 },
});

/** The sessions of trend.buckets[bucketIndex]. The arrows call onSelect with a neighbour. */
export default function BucketSessionsCard({ trend, bucketIndex, onSelect }) {
  const { t } = useTranslation();
  const { buckets, metric } = trend;

  return (
    <Card>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back-circle"
          color="accent"
          label={t('trends:history.earlier')}
          isDisabled={bucketIndex === 0}
          onPress={() => onSelect(buckets[bucketIndex - 1])}
        />
        <View accessible role="heading" aria-live="polite" style={styles.title}>
          <AppText variant="heading" align="center">{formatBucketDate(buckets[bucketIndex], trend, t)}</AppText>
        </View>
        <IconButton
          icon="chevron-forward-circle"
          color="accent"
          label={t('trends:history.later')}
          isDisabled={bucketIndex === buckets.length - 1}
          onPress={() => onSelect(buckets[bucketIndex + 1])}
        />
      </View>
      {buckets[bucketIndex].points.map((point) => (
        <TrendPointRow key={point.id} point={point} metric={metric} />
      ))}
    </Card>
  );
}

BucketSessionsCard.propTypes = {
  trend: trendPropType.isRequired,
  bucketIndex: PropTypes.number.isRequired,
  onSelect: PropTypes.func.isRequired,
};
