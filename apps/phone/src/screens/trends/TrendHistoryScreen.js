import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DetailedTrendCards from '../../components/trends/DetailedTrendCards.js';
import { formatMetricName } from '../../components/trends/formatMetricName.js';
import RangeControl from '../../components/trends/RangeControl.js';
import SelectedPlayerHeading from '../../components/trends/SelectedPlayerHeading.js';
import ShotAveragesCard from '../../components/trends/ShotAveragesCard.js';
import TrendFilters from '../../components/trends/TrendFilters.js';
import { loadTrendHistory } from '../../database/trends.js';
import { QueryContent, Screen, TipCard } from '../../design-system/index.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';
import { useTrendQuery } from './useTrendQuery.js';

const SKELETON_HEIGHTS = [376, 170];

/** The route's params are `{ metric, rangeName, sessionFilter, shotType, strokeSide }`. */
export default function TrendHistoryScreen() {
  const { t } = useTranslation();
  const { setParams } = useNavigation();
  const choices = useRoute().params;
  const query = useTrendQuery('trendHistory', loadTrendHistory, choices);
  useScreenTitle(formatMetricName(choices.metric, t));

  return (
    <Screen>
      <SelectedPlayerHeading />
      <RangeControl
        rangeName={choices.rangeName}
        onChange={(rangeName) => setParams({ rangeName })}
      />
      <TrendFilters choices={choices} onChange={setParams} />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {({
          filter: { metric, rangeName }, trend, previous, shotMeans,
        }) => (
          <>
            <DetailedTrendCards trend={trend} previous={previous} rangeName={rangeName} />
            {shotMeans.length > 0 && <ShotAveragesCard shotMeans={shotMeans} metric={metric} />}
            <TipCard
              icon="information-circle"
              title={t('trends:history.aboutTitle')}
              body={t(`trends:history.about.${metric}`)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
