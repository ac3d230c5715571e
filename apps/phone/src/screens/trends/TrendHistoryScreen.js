import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MixedLevelsNotice from '../../components/common/MixedLevelsNotice.js';
import RangeControl from '../../components/trends/RangeControl.js';
import ShotAveragesCard from '../../components/trends/ShotAveragesCard.js';
import TrendHistory from '../../components/trends/TrendHistory.js';
import { QueryContent, Screen, TipCard } from '../../design-system/index.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';
import { useTrendHistory } from '../../hooks/useTrends.js';

const SKELETON_HEIGHTS = [356, 170];

export default function TrendHistoryScreen() {
  const { t } = useTranslation();
  const { profileId, metric, rangeName: initialRangeName } = useRoute().params;
  const [rangeName, setRangeName] = useState(initialRangeName);
  const [shotType, setShotType] = useState(null);
  const query = useTrendHistory({
    profileId, metric, rangeName, shotType,
  });
  useScreenTitle(t(`trends:metric.${metric}`));

  return (
    <Screen>
      <RangeControl rangeName={rangeName} onChange={setRangeName} />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {({
          trend, range, shotComparisons, hasLevelChange,
        }) => (
          <>
            <TrendHistory
              trend={trend}
              range={range}
              shotType={shotType}
              onChangeShotType={setShotType}
            />
            {hasLevelChange && metric === 'qualityScore' && <MixedLevelsNotice />}
            {shotComparisons.length > 0 && <ShotAveragesCard comparisons={shotComparisons} />}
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
