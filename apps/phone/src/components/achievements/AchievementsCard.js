import { selectFeaturedAchievements } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, SPACING } from '../../design-system/index.js';
import SeeAllButton from '../common/SeeAllButton.js';
import { achievementsPropType } from './achievementPropTypes.js';
import AchievementTile from './AchievementTile.js';

const TILE_COUNT = 4;

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -SPACING.sm,
  },
});

export default function AchievementsCard({ achievements, newCodes, onSeeAll }) {
  const { t } = useTranslation();
  return (
    <Card
      title={t('trends:achievements.title')}
      accessory={<SeeAllButton spokenLabel={t('trends:achievements.seeAll')} onPress={onSeeAll} />}
    >
      <View style={styles.tiles}>
        {selectFeaturedAchievements(achievements, TILE_COUNT).map((achievement) => (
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
