import { useScrollToTop } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RefreshControl, SectionList, StyleSheet, View,
} from 'react-native';
import ProfileFilter from '../../components/common/ProfileFilter.js';
import HealthAccessNotice from '../../components/history/HealthAccessNotice.js';
import SessionRow from '../../components/history/SessionRow.js';
import SyncFailureNotice from '../../components/sync/SyncFailureNotice.js';
import SyncNotices from '../../components/sync/SyncNotices.js';
import SyncStatusLabel from '../../components/sync/SyncStatusLabel.js';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { useSync } from '../../context/SyncContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import {
  AppText, ErrorState, GUTTER, QueryContent, Screen, Skeleton, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useCurrentDayIndex } from '../../hooks/useCalendar.js';
import { useSessionPages } from '../../hooks/useSessions.js';
import { formatSessionDay } from '../../utils/formatDates.js';
import { groupSessionsByDay } from '../../utils/groupSessionsByDay.js';
import BackupNotice from './BackupNotice.js';
import EmptyHistory from './EmptyHistory.js';
import { useCurrentWeek } from './useCurrentWeek.js';
import WeekCard, { WEEK_CARD_HEIGHT } from './WeekCard.js';

/** A day takes at least three cells (heading, row, footer), and five days fill a screen. */
const INITIAL_CELL_COUNT = 15;
/** SectionList's windowSize, in screens, before and after the first drag. */
const INITIAL_WINDOW_SIZE = 2;
const SCROLLING_WINDOW_SIZE = 7;
const ROW_HEIGHT = 76;
const FIRST_PAGE_SKELETON_HEIGHTS = [WEEK_CARD_HEIGHT, ...Array(4).fill(ROW_HEIGHT)];

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.md, paddingTop: SPACING.sm },
  header: { gap: GUTTER },
  headerAboveRows: { paddingBottom: SPACING.sm },
  dayHeading: { paddingVertical: SPACING.sm },
  day: { flexShrink: 1 },
  row: { paddingBottom: SPACING.sm },
});

function isWorkoutPending({ healthState, profileKind }) {
  return healthState === 'pending' && profileKind === 'owner';
}

function renderEmptyList(query) {
  return (
    <QueryContent query={query} skeletonHeights={FIRST_PAGE_SKELETON_HEIGHTS}>
      {() => <EmptyHistory />}
    </QueryContent>
  );
}

function renderFooter(query) {
  if (query.isFetchNextPageError) return <ErrorState onRetry={query.fetchNextPage} />;
  if (query.isRefetchError) return <ErrorState onRetry={query.refetch} />;
  return query.hasNextPage ? <Skeleton heights={[ROW_HEIGHT]} /> : null;
}

/** The sessions of profileId, or of every profile when it is null. Pulling down syncs. */
function SessionList({ profileId = null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { syncNow } = useSync();
  const currentDayIndex = useCurrentDayIndex();
  const query = useSessionPages(profileId);
  const weekQuery = useCurrentWeek(profileId);
  const sections = useMemo(() => groupSessionsByDay(query.data ?? []), [query.data]);
  const hasSessions = sections.length > 0;
  const hasPendingWorkout = query.data?.some(isWorkoutPending);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [windowSize, setWindowSize] = useState(INITIAL_WINDOW_SIZE);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const refreshSessions = async () => {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  };

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  };

  const renderSession = ({ item }) => (
    <View style={styles.row}><SessionRow session={item} hasPlayerName={profileId === null} /></View>
  );

  const renderDayHeading = ({ section }) => (
    <SplitRow style={styles.dayHeading}>
      <AppText variant="overline" color="textMuted" role="heading" style={styles.day}>
        {formatSessionDay(section.data[0], currentDayIndex, t)}
      </AppText>
      {section.key === sections[0].key && <SyncStatusLabel />}
    </SplitRow>
  );

  return (
    <SectionList
      ref={listRef}
      testID="session-list"
      sections={sections}
      renderItem={renderSession}
      renderSectionHeader={renderDayHeading}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={windowSize}
      onScrollBeginDrag={() => setWindowSize(SCROLLING_WINDOW_SIZE)}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
      ListHeaderComponent={(
        <View style={[styles.header, hasSessions && styles.headerAboveRows]}>
          {hasSessions && <WeekCard weekQuery={weekQuery} />}
          <SyncFailureNotice />
          <SyncNotices />
          <BackupNotice />
          {hasPendingWorkout && <HealthAccessNotice />}
        </View>
      )}
      ListEmptyComponent={renderEmptyList(query)}
      ListFooterComponent={renderFooter(query)}
      refreshControl={(
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshSessions}
          tintColor={colors.textMuted}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      )}
    />
  );
}

SessionList.propTypes = { profileId: PropTypes.string };

export default function HistoryScreen() {
  const { t } = useTranslation();
  const { profileId, isEveryone } = useProfileFilter();
  const listedProfileId = isEveryone ? null : profileId;
  return (
    <Screen title={t('tab.history')} titleAccessory={<ProfileFilter canSelectEveryone />} isScrollable={false}>
      <SessionList key={listedProfileId} profileId={listedProfileId} />
    </Screen>
  );
}
