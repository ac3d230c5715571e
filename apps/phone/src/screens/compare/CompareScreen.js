import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardPair from '../../components/common/CardPair.js';
import MixedLevelsNotice from '../../components/common/MixedLevelsNotice.js';
import BiggestChangeCard from '../../components/compare/BiggestChangeCard.js';
import ComparedSessionCard from '../../components/compare/ComparedSessionCard.js';
import MetricsCard from '../../components/compare/MetricsCard.js';
import ShotsCard from '../../components/compare/ShotsCard.js';
import { EmptyState, QueryContent, Screen } from '../../design-system/index.js';
import { useComparison } from './useComparison.js';

const SKELETON_HEIGHTS = [172, 92, 310];

export default function CompareScreen() {
  const { t } = useTranslation();
  const { sessionId } = useRoute().params;
  const [selection, setSelection] = useState({ sessionId, otherSessionId: null });
  const query = useComparison(selection);

  const renderSide = (side, session, keptSession) => (
    <ComparedSessionCard
      side={side}
      session={session}
      otherSession={keptSession}
      onReplace={(otherSessionId) => setSelection({ sessionId: keptSession.id, otherSessionId })}
    />
  );

  const renderComparison = (comparison) => {
    if (!comparison) {
      return <EmptyState title={t('compare:empty.title')} message={t('compare:empty.message')} />;
    }
    const { earlierSession, laterSession } = comparison;
    const hasSwings = earlierSession.swingCount > 0 && laterSession.swingCount > 0;
    const hasMixedLevels = earlierSession.skillLevel !== laterSession.skillLevel;
    return (
      <>
        <CardPair canStack={false}>
          {renderSide('earlier', earlierSession, laterSession)}
          {renderSide('later', laterSession, earlierSession)}
        </CardPair>
        <BiggestChangeCard change={comparison.biggestChange} hasSwings={hasSwings} />
        {hasSwings && hasMixedLevels && <MixedLevelsNotice />}
        <MetricsCard comparisons={comparison.form} />
        {hasSwings && <MetricsCard title={t('compare:technique')} comparisons={comparison.technique} />}
        {hasSwings && <ShotsCard shots={comparison.shots} />}
        <MetricsCard title={t('compare:effort')} comparisons={comparison.effort} />
      </>
    );
  };

  return (
    <Screen>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {renderComparison}
      </QueryContent>
    </Screen>
  );
}
