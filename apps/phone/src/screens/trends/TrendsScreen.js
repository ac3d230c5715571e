import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AchievementsCard from '../../components/achievements/AchievementsCard.js';
import CelebrationCard from '../../components/achievements/CelebrationCard.js';
import CardPair from '../../components/common/CardPair.js';
import ProfileFilter from '../../components/common/ProfileFilter.js';
import FocusCard from '../../components/focus/FocusCard.js';
import OpponentsCard from '../../components/trends/OpponentsCard.js';
import ProgressCard from '../../components/trends/ProgressCard.js';
import QualityTrendCard from '../../components/trends/QualityTrendCard.js';
import RangeControl from '../../components/trends/RangeControl.js';
import ScoreBreakNotices from '../../components/trends/ScoreBreakNotices.js';
import SessionFilterChip from '../../components/trends/SessionFilterChip.js';
import StreakCard from '../../components/trends/StreakCard.js';
import TrendTile from '../../components/trends/TrendTile.js';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { loadCareerRecords, loadTrendsOverview } from '../../database/trendsOverview.js';
import { EmptyState, QueryContent, Screen } from '../../design-system/index.js';
import { useNewAchievementCodes } from '../../hooks/useAchievements.js';
import { useSelectedPlayerName } from '../../hooks/useProfile.js';
import { getPlayerOptions } from '../../utils/formatChanges.js';
import { useTrendQuery } from './useTrendQuery.js';

const SKELETON_HEIGHTS = [44, 290, 88, 254, 124];
const CAREER_SKELETON_HEIGHTS = [62, 150, 120];
const NO_ACHIEVEMENTS = [];

export default function TrendsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileId } = useProfileFilter();
  const playerName = useSelectedPlayerName();
  const [rangeName, setRangeName] = useState('threeMonths');
  const [sessionFilter, setSessionFilter] = useState('all');
  const query = useTrendQuery('trends', loadTrendsOverview, { rangeName, sessionFilter });
  // This query reads the whole history, so it starts after the first screenful has its data.
  const careerQuery = useTrendQuery('careerRecords', loadCareerRecords, {}, { enabled: query.isSuccess });
  const unlocked = careerQuery.data?.achievements.unlocked ?? NO_ACHIEVEMENTS;
  const { newCodes, clearNewCodes } = useNewAchievementCodes(profileId, unlocked);
  useEffect(() => clearNewCodes, [clearNewCodes, profileId]);
  const newAchievements = unlocked.filter(({ code }) => newCodes.includes(code));

  const openAchievements = () => navigation.navigate('Achievements', { profileId, newCodes });
  const openHistory = (choices) => navigation.navigate('TrendHistory', { rangeName, sessionFilter, ...choices });

  const renderCareerRecords = ({ streak, achievements, opponentRecords }) => (
    <>
      <StreakCard streak={streak} />
      <AchievementsCard
        achievements={achievements}
        newCodes={newCodes}
        onSeeAll={openAchievements}
      />
      <OpponentsCard records={opponentRecords} />
    </>
  );

  function renderOverview({
    isEmpty, focusOverview, progress, trends, filter,
  }) {
    if (isEmpty) {
      const options = getPlayerOptions(playerName);
      return <EmptyState title={t('trends:empty.title', options)} message={t('trends:empty.message', options)} />;
    }
    const [qualityTrend, ...otherTrends] = trends;
    // Unassigned sessions can be of several people, so they show no change and get no focus.
    const isOnePlayer = focusOverview.profile.kind !== 'unassigned';
    return (
      <>
        {newAchievements.length > 0 && (
          <CelebrationCard
            achievements={newAchievements}
            onPress={openAchievements}
            onClose={clearNewCodes}
          />
        )}
        <RangeControl rangeName={rangeName} onChange={setRangeName} />
        {isOnePlayer && progress.changes.length > 0 && (
          <ProgressCard
            progress={progress}
            rangeName={filter.rangeName}
            playerName={playerName}
            onOpen={({ shotType, strokeSide, measurement }) => openHistory({
              shotType, strokeSide, metric: measurement, sessionFilter: progress.sessionFilter,
            })}
          />
        )}
        {isOnePlayer && <FocusCard overview={focusOverview} />}
        <QualityTrendCard
          trend={qualityTrend}
          filterChip={<SessionFilterChip value={sessionFilter} onChange={setSessionFilter} />}
          onOpenHistory={() => openHistory({ metric: qualityTrend.metric })}
          onOpenWeek={(weekIndex) => navigation.navigate('Week', { weekIndex, sessionFilter })}
        />
        <ScoreBreakNotices trend={qualityTrend} />
        <CardPair>
          {otherTrends.map((trend) => (
            <TrendTile
              key={trend.metric}
              trend={trend}
              onPress={() => openHistory({ metric: trend.metric })}
            />
          ))}
        </CardPair>
        <QueryContent query={careerQuery} skeletonHeights={CAREER_SKELETON_HEIGHTS}>
          {renderCareerRecords}
        </QueryContent>
      </>
    );
  }

  return (
    <Screen title={t('tab.trends')} titleAccessory={<ProfileFilter />}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>{renderOverview}</QueryContent>
    </Screen>
  );
}
