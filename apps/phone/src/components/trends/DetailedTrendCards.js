import { findHighestPoint } from '@tinless/core';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import BucketSessionsCard from './BucketSessionsCard.js';
import ScoreBreakNotices from './ScoreBreakNotices.js';
import SparseTrendNotice from './SparseTrendNotice.js';
import TrendChart from './TrendChart.js';
import TrendHeadline from './TrendHeadline.js';
import TrendLegend from './TrendLegend.js';
import TrendPointRow from './TrendPointRow.js';
import { trendPropType } from './trendPropTypes.js';
import { getBucketX } from './trendSeries.js';

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', rowGap: SPACING.sm } });

/** Returns the index of the bucket drawn at selectedX, or else of the latest bucket. */
function findSelectedIndex(trend, selectedX) {
  const index = trend.buckets.findIndex((bucket) => getBucketX(bucket, trend) === selectedX);
  return index === -1 ? trend.buckets.length - 1 : index;
}

/** The detailed chart of trend, and the sessions of its selected bucket. */
export default function DetailedTrendCards({ trend, previous, rangeName }) {
  const { t } = useTranslation();
  const { formatValue } = useMeasurementFormat(trend.metric);
  const [selectedX, setSelectedX] = useState(null);
  if (trend.points.length === 0) return <Card><SparseTrendNotice trend={trend} /></Card>;

  const bucketIndex = findSelectedIndex(trend, selectedX);
  const renderSwingCount = ({ swingCount }) => (
    <AppText variant="caption" color="textMuted">{t('swingCount', { count: swingCount })}</AppText>
  );
  return (
    <>
      <Card>
        <SplitRow style={styles.figures}>
          <View>
            <TrendHeadline trend={trend} />
            {renderSwingCount(trend)}
          </View>
          {previous.swingCount > 0 && (
            <View accessible>
              <AppText variant="figureSmall" color="textMuted">{formatValue(previous.mean)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t('trends:history.previous', { period: t(`trends:previousPeriod.${rangeName}`) })}
              </AppText>
              {renderSwingCount(previous)}
            </View>
          )}
        </SplitRow>
        <TrendChart
          trend={trend}
          isDetailed
          selectedX={getBucketX(trend.buckets[bucketIndex], trend)}
          onSelect={setSelectedX}
        />
        <TrendLegend bucketUnit={trend.bucketUnit} />
        <SparseTrendNotice trend={trend} />
      </Card>
      <ScoreBreakNotices trend={trend} />
      <BucketSessionsCard
        trend={trend}
        bucketIndex={bucketIndex}
        onSelect={(bucket) => setSelectedX(getBucketX(bucket, trend))}
      />
      {trend.points.length > 1 && (
        <Card title={t('trends:history.highest')}>
          <TrendPointRow point={findHighestPoint(trend.points)} metric={trend.metric} />
        </Card>
      )}
    </>
  );
}

DetailedTrendCards.propTypes = {
  trend: trendPropType.isRequired,
  previous: PropTypes.shape({
    mean: PropTypes.number,
    swingCount: PropTypes.number.isRequired,
  }).isRequired,
  rangeName: PropTypes.string.isRequired,
};
