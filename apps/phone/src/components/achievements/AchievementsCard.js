import { selectFeaturedAchievements } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, SPACING } from '../../design-system/index.js';
import SeeAllButton from '../common/SeeAllButton.js';
import { achievementsPropType } from './achievementPropTypes.js';
import AchievementTile from './AchievementTile.js';

/** Below this window width, the titles of four tiles wrap. */
const MIN_FOUR_TILE_WIDTH = 375;

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -SPACING.sm,
  },
});

export default function AchievementsCard({ achievements, newCodes, onSeeAll }) {
  const { t } = useTranslation();
  const tileCount = useWindowDimensions().width < MIN_FOUR_TILE_WIDTH ? 3 : 4;
  return (
    <Card
      title={t('trends:achievements.title')}
      accessory={<SeeAllButton spokenLabel={t('trends:achievements.seeAll')} onPress={onSeeAll} />}
    >
      <View style={styles.tiles}>
        {selectFeaturedAchievements(achievements, tileCount).map((achievement) => (
          <AchievementTile
            key={achievement.code}
            achievement={achievement}
            isNew={newCodes.includes(achievement.code)}
          />
        ))}
      </View>
    </Card>
  );
}

AchievementsCard.propTypes = {
  achievements: achievementsPropType.isRequired,
  newCodes: PropTypes.arrayOf(PropTypes.string).isRequired,
  onSeeAll: PropTypes.func.isRequired,
};
