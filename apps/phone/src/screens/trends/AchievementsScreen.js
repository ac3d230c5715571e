import { useRoute } from '@react-navigation/native';
import { ACHIEVEMENTS } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import AchievementSection from '../../components/achievements/AchievementSection.js';
import SelectedPlayerHeading from '../../components/trends/SelectedPlayerHeading.js';
import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import {
  Card, Figure, ProgressBar, QueryContent, Screen,
} from '../../design-system/index.js';
import { useAchievements } from '../../hooks/useAchievements.js';

const SKELETON_HEIGHTS = [116, 290, 220];

export default function AchievementsScreen() {
  const { t } = useTranslation();
  const { params } = useRoute();
  const { profileId } = useProfileFilter();
  const newCodes = params?.profileId === profileId ? params.newCodes : [];
  const query = useAchievements(profileId);
  const unlockedLabel = t('trends:achievements.unlocked');

  return (
    <Screen>
      <SelectedPlayerHeading />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {({ unlocked, locked }) => (
          <>
            <Card>
              <Figure
                size="large"
                label={unlockedLabel}
                value={t('trends:achievements.progress', { progress: unlocked.length, target: ACHIEVEMENTS.length })}
              />
              <ProgressBar label={unlockedLabel} fraction={unlocked.length / ACHIEVEMENTS.length} />
            </Card>
            <AchievementSection title={t('trends:achievements.earned')} achievements={unlocked} newCodes={newCodes} />
            <AchievementSection title={t('trends:achievements.locked')} achievements={locked} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
