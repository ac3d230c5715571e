import { useRoute } from '@react-navigation/native';
import { DAYS_PER_WEEK, summarizeRows, summarizeWeek } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import SelectedPlayerHeading from '../../components/trends/SelectedPlayerHeading.js';
import SessionCard from '../../components/trends/SessionCard.js';
import { formatBucketDate } from '../../components/trends/trendSeries.js';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { listWeekSessions } from '../../database/trends.js';
import {
  Card, EmptyState, Figure, QueryContent, Screen, SplitRow,
} from '../../design-system/index.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useScreenTitle } from '../../hooks/useScreenTitle.js';
import { formatHoursAndMinutes } from '../../utils/formatNumbers.js';

const SKELETON_HEIGHTS = [86, 88, 88];

/** The sessions behind one point of the main chart. */
export default function WeekScreen() {
  const { t } = useTranslation();
  const { weekIndex, sessionFilter } = useRoute().params;
  const filter = { profileId: useProfileFilter().profileId, weekIndex, sessionFilter };
  const query = useDatabaseQuery(['weekSessions', filter], (database) => listWeekSessions(database, filter));
  useScreenTitle(formatBucketDate({ dayIndex: weekIndex * DAYS_PER_WEEK }, { bucketUnit: 'week' }, t));

  function renderWeek(sessions) {
    if (sessions.length === 0) {
      return <EmptyState icon="calendar" title={t('trends:week.emptyTitle')} message={t('trends:week.empty')} />;
    }
    const { durationMs, swingCount } = summarizeWeek(sessions);
    const quality = summarizeRows(sessions
      .filter((session) => session.swingCount > 0)
      .map((session) => ({ mean: session.meanScore, swingCount: session.swingCount })));
    return (
      <>
        <Card>
          <SplitRow>
            <Figure label={t('quality')} value={quality.mean} />
            <Figure label={t('onCourt')} value={formatHoursAndMinutes(durationMs)} />
            <Figure label={t('trends:week.swings', { count: swingCount })} value={swingCount} />
          </SplitRow>
        </Card>
        {sessions.map((session) => <SessionCard key={session.id} session={session} dateStyle="weekday" />)}
      </>
    );
  }

  return (
    <Screen>
      <SelectedPlayerHeading detail={t(`trends:sessionFilter.${sessionFilter}`)} />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>{renderWeek}</QueryContent>
    </Screen>
  );
}
