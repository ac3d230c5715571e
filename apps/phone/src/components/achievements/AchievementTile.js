import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SPACING } from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import AchievementBadge from './AchievementBadge.js';
import { achievementPropType } from './achievementPropTypes.js';
import { formatAchievement } from './formatAchievement.js';

const styles = StyleSheet.create({
  tile: {
    width: '25%', flexGrow: 1, alignItems: 'center', paddingHorizontal: 2,
  },
  wideTile: { width: '50%' },
  title: { marginTop: SPACING.xs },
});

export default function AchievementTile({ achievement, isNew }) {
  const { t } = useTranslation();
  const isWide = useIsLargeText();
  const { title, status, spokenLabel } = formatAchievement(achievement, t);

  return (
    <View accessible aria-label={spokenLabel} style={[styles.tile, isWide && styles.wideTile]}>
      <AchievementBadge achievement={achievement} size={56} />
      <AppText variant="label" align="center" style={styles.title}>{title}</AppText>
      <AppText variant="footnote" color={isNew ? 'accent' : 'textMuted'} align="center">
        {isNew ? t('trends:achievements.new') : status}
      </AppText>
    </View>
  );
}

AchievementTile.propTypes = {
  achievement: achievementPropType.isRequired,
  isNew: PropTypes.bool.isRequired,
};
