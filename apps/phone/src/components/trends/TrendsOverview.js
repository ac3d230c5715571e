import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../design-system/index.js';
import { useNewAchievementCodes } from '../../hooks/useAchievements.js';
import { achievementsPropType } from '../achievements/achievementPropTypes.js';
import AchievementsCard from '../achievements/AchievementsCard.js';
import CelebrationCard from '../achievements/CelebrationCard.js';
import OpponentsCard from './OpponentsCard.js';
import RangeControl from './RangeControl.js';
import StreakCard from './StreakCard.js';
import TrendCards from './TrendCards.js';
import {
  opponentRecordPropType, rangePropType, streakPropType, trendPropType,
} from './trendPropTypes.js';

/** The content of the Trends screen. overview is the result of loadTrends. */
export default function TrendsOverview({ overview, rangeName, onChangeRange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileId, achievements, streak } = overview;
  const { newCodes, clearNewCodes } = useNewAchievementCodes(profileId, achievements.unlocked);
  const newAchievements = achievements.unlocked.filter(({ code }) => newCodes.includes(code));
  const hasSessions = streak.bestWeekCount > 0;

  const openAchievements = () => navigation.navigate('Achievements', { profileId, newCodes });
  const openHistory = (metric) => navigation.navigate('TrendHistory', { profileId, metric, rangeName });
  const achievementsCard = (
    <AchievementsCard achievements={achievements} newCodes={newCodes} onSeeAll={openAchievements} />
  );

  if (!hasSessions) {
    return (
      <>
        <EmptyState title={t('trends:empty.title')} message={t('trends:empty.message')} />
        {achievements.unlocked.length > 0 && achievementsCard}
      </>
    );
  }

  return (
    <>
      {newAchievements.length > 0 && (
        <CelebrationCard
          achievements={newAchievements}
          onPress={openAchievements}
          onClose={clearNewCodes}
        />
      )}
      <RangeControl rangeName={rangeName} onChange={onChangeRange} />
      <TrendCards
        trends={overview.trends}
        range={overview.range}
        hasLevelChange={overview.hasLevelChange}
        onOpen={openHistory}
      />
      <StreakCard streak={streak} />
      {achievementsCard}
      <OpponentsCard
        records={overview.opponentRecords}
        hasMore={overview.hasMoreOpponents}
        onSeeAll={() => navigation.navigate('Opponents', { profileId })}
      />
    </>
  );
}

TrendsOverview.propTypes = {
  overview: PropTypes.shape({
    profileId: PropTypes.string.isRequired,
    range: rangePropType.isRequired,
    trends: PropTypes.arrayOf(trendPropType).isRequired,
    hasLevelChange: PropTypes.bool.isRequired,
    streak: streakPropType.isRequired,
    achievements: achievementsPropType.isRequired,
    opponentRecords: PropTypes.arrayOf(opponentRecordPropType).isRequired,
    hasMoreOpponents: PropTypes.bool.isRequired,
  }).isRequired,
  rangeName: PropTypes.string.isRequired,
  onChangeRange: PropTypes.func.isRequired,
};
