import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, GUTTER, SplitRow } from '../../design-system/index.js';
import { joinWithDots } from '../../utils/formatSessions.js';
import AchievementBadge from './AchievementBadge.js';
import { achievementPropType } from './achievementPropTypes.js';
import { formatAchievement } from './formatAchievement.js';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', alignItems: 'center', gap: GUTTER, paddingVertical: GUTTER,
  },
  text: { flex: 1, gap: 2 },
});

export default function AchievementRow({ achievement, isNew }) {
  const { t } = useTranslation();
  const text = formatAchievement(achievement, t);

  return (
    <View accessible aria-label={text.spokenLabel} style={styles.row}>
      <AchievementBadge achievement={achievement} size={48} />
      <View style={styles.text}>
        <SplitRow>
          <AppText variant="heading">{text.title}</AppText>
          <AppText variant={isNew ? 'label' : 'caption'} color={isNew ? 'accent' : 'textMuted'} isTabular>
            {joinWithDots([isNew && t('trends:achievements.new'), text.status])}
          </AppText>
        </SplitRow>
        <AppText variant="caption" color="textMuted">{text.goal}</AppText>
      </View>
    </View>
  );
}

AchievementRow.propTypes = {
  achievement: achievementPropType.isRequired,
  isNew: PropTypes.bool.isRequired,
};
