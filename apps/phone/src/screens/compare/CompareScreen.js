import { useRoute } from '@react-navigation/native';
import { formatShotName } from '@tinless/core';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardPair from '../../components/common/CardPair.js';
import ComparedSessionCard from '../../components/compare/ComparedSessionCard.js';
import MetricsCard from '../../components/compare/MetricsCard.js';
import ReferenceNotice from '../../components/compare/ReferenceNotice.js';
import ShotsCard from '../../components/compare/ShotsCard.js';
import VerdictCard from '../../components/compare/VerdictCard.js';
import {
  EmptyState, QueryContent, Screen, TipCard,
} from '../../design-system/index.js';
import { useComparison } from './useComparison.js';

const SKELETON_HEIGHTS = [172, 92, 310];

export default function CompareScreen() {
  const { t } = useTranslation();
  const { sessionId } = useRoute().params;
  const [selection, setSelection] = useState({ sessionId, otherSessionId: null });
  const query = useComparison(selection);
  // False in the first render with data, which then holds only the first screenful.
  const shouldRenderAll = useDeferredValue(query.data !== undefined);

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
    const { earlierSession, laterSession, referenceChanges } = comparison;
    const hasSwings = earlierSession.swingCount > 0 && laterSession.swingCount > 0;
    const swingCounts = hasSwings ? [earlierSession.swingCount, laterSession.swingCount] : null;
    return (
      <>
        <CardPair canStack={false}>
          {renderSide('earlier', earlierSession, laterSession)}
          {renderSide('later', laterSession, earlierSession)}
        </CardPair>
        {hasSwings
          ? <VerdictCard comparison={comparison} />
          : <TipCard icon="information-circle" title={t('compare:noSwings.title')} body={t('compare:noSwings.body')} />}
        {hasSwings && referenceChanges.length > 0 && <ReferenceNotice comparison={comparison} />}
        <MetricsCard title={t('compare:form')} swingCounts={swingCounts} comparisons={comparison.form} />
        {shouldRenderAll && (
          <>
            {comparison.strokes.map((stroke) => (
              <MetricsCard
                key={stroke.shotType + stroke.strokeSide}
                title={formatShotName(stroke, t)}
                swingCounts={stroke.swingCounts}
                comparisons={stroke.comparisons}
              />
            ))}
            {hasSwings && (
              <MetricsCard title={t('session:shot.components')} swingCounts={swingCounts} comparisons={comparison.technique} />
            )}
            {hasSwings && <ShotsCard shots={comparison.shots} />}
            <MetricsCard title={t('compare:effort')} comparisons={comparison.effort} />
          </>
        )}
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
