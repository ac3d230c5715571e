import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Touchable } from '../../design-system/index.js';
import CardPair from '../common/CardPair.js';
import MixedLevelsNotice from '../common/MixedLevelsNotice.js';
import SparseTrendNotice from './SparseTrendNotice.js';
import TrendChart from './TrendChart.js';
import TrendHeadline from './TrendHeadline.js';
import { rangePropType, trendPropType } from './trendPropTypes.js';
import TrendTile from './TrendTile.js';

/** A chart of the first of trends and a tile for each other. Each calls onOpen(metric). */
export default function TrendCards({
  trends, range, hasLevelChange, onOpen,
}) {
  const { t } = useTranslation();
  const [mainTrend, ...otherTrends] = trends;

  return (
    <>
      <Card>
        <Touchable onPress={() => onOpen(mainTrend.metric)} accessibilityHint={t('trends:openHistoryHint')}>
          <TrendHeadline trend={mainTrend} range={range}>
            <Icon name="chevron-forward" size={16} color="textMuted" />
          </TrendHeadline>
        </Touchable>
        {mainTrend.buckets.length > 1 && (
          <TrendChart key={range.name} trend={mainTrend} range={range} />
        )}
        <SparseTrendNotice trend={mainTrend} range={range} />
      </Card>
      {hasLevelChange && <MixedLevelsNotice />}
      <CardPair>
        {otherTrends.map((trend) => (
          <TrendTile
            key={trend.metric}
            trend={trend}
            range={range}
            onPress={() => onOpen(trend.metric)}
          />
        ))}
      </CardPair>
    </>
  );
}

TrendCards.propTypes = {
  trends: PropTypes.arrayOf(trendPropType).isRequired,
  range: rangePropType.isRequired,
  hasLevelChange: PropTypes.bool.isRequired,
  onOpen: PropTypes.func.isRequired,
};
