import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileFilter from '../../components/common/ProfileFilter.js';
import TrendsOverview from '../../components/trends/TrendsOverview.js';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { QueryContent, Screen } from '../../design-system/index.js';
import { useTrends } from '../../hooks/useTrends.js';

const SKELETON_HEIGHTS = [44, 254, 124, 62, 150];

export default function TrendsScreen() {
  const { t } = useTranslation();
  const { profileId } = useProfileFilter();
  const [rangeName, setRangeName] = useState('threeMonths');
  const query = useTrends({ profileId, rangeName });

  return (
    <Screen title={t('tab.trends')} titleAccessory={<ProfileFilter />}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(overview) => (
          <TrendsOverview
            key={overview.profileId}
            overview={overview}
            rangeName={rangeName}
            onChangeRange={setRangeName}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
