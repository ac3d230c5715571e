import { isNeutralMetric, SHOT_TYPES } from '@tinless/core';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SelectChip, SplitRow } from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import BucketSessionsCard from './BucketSessionsCard.js';
import SparseTrendNotice from './SparseTrendNotice.js';
import TrendChart from './TrendChart.js';
import TrendHeadline from './TrendHeadline.js';
import TrendLegend from './TrendLegend.js';
import TrendPointRow from './TrendPointRow.js';
import { rangePropType, trendPropType } from './trendPropTypes.js';
import { getBucketX } from './trendSeries.js';

/** Returns the index of the bucket drawn at selectedX, or else of the latest bucket. */
function findSelectedIndex(buckets, range, selectedX) {
  const index = buckets.findIndex((bucket) => getBucketX(bucket, range) === selectedX);
  return index === -1 ? buckets.length - 1 : index;
}

function findHighestPoint(points) {
  return points.reduce((highest, point) => (point.value >= highest.value ? point : highest));
}

/** The detailed chart of trend for shotType (null for all shots), and the sessions behind it. */
export default function TrendHistory({
  trend, range, shotType = null, onChangeShotType,
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [selectedX, setSelectedX] = useState(null);
  const bucketIndex = findSelectedIndex(trend.buckets, range, selectedX);
  const hasPoints = trend.points.length > 0;
  const shotOptions = [
    { value: null, label: t('trends:history.allShots') },
    ...SHOT_TYPES.map((value) => ({ value, label: t(`terms:shotType.${value}`) })),
  ];
  const shotChip = (
    <SelectChip label={t('trends:history.shot')} options={shotOptions} value={shotType} onChange={onChangeShotType} />
  );

  return (
    <>
      <Card>
        {isLargeText && <SplitRow>{shotChip}</SplitRow>}
        <TrendHeadline
          trend={trend}
          range={range}
          isNeutral={isNeutralMetric(trend.metric, shotType)}
        >
          {!isLargeText && shotChip}
        </TrendHeadline>
        {hasPoints && (
          <>
            <TrendChart
              trend={trend}
              range={range}
              isDetailed
              selectedX={getBucketX(trend.buckets[bucketIndex], range)}
              onSelect={setSelectedX}
            />
            <TrendLegend range={range} />
          </>
        )}
        <SparseTrendNotice trend={trend} range={range} />
      </Card>
      {hasPoints && (
      <BucketSessionsCard
        trend={trend}
        range={range}
        bucketIndex={bucketIndex}
        onSelect={(bucket) => setSelectedX(getBucketX(bucket, range))}
      />
      )}
      {trend.points.length > 1 && (
      <Card title={t('trends:history.highest')}>
        <TrendPointRow point={findHighestPoint(trend.points)} metric={trend.metric} />
      </Card>
      )}
    </>
  );
}

TrendHistory.propTypes = {
  trend: trendPropType.isRequired,
  range: rangePropType.isRequired,
  shotType: PropTypes.oneOf(SHOT_TYPES),
  onChangeShotType: PropTypes.func.isRequired,
};
