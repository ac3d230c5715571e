import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import {
  AppText, createThemedStyles, IconButton, RADII, SPACING, Touchable, useAnnouncement,
  useEntranceStyle,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { ICON_BY_ACHIEVEMENT_CODE } from './achievementIcons.js';
import { achievementPropType } from './achievementPropTypes.js';
import CelebrationBadge from './CelebrationBadge.js';
import { formatAchievement } from './formatAchievement.js';

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.accent },
  content: { gap: SPACING.md, padding: SPACING.md },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  inlineText: { flex: 1, paddingRight: SPACING.lg },
  close: { position: 'absolute', top: 0, right: 0 },
}));

/** Shows the first of the newly unlocked achievements, and the count of the others. */
export default function CelebrationCard({ achievements, onPress, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const isInline = !useIsLargeText();
  const entranceStyle = useEntranceStyle(-SPACING.md);
  const [featured, ...others] = achievements;
  const { title, goal } = formatAchievement(featured, t);
  const announcement = t('trends:achievements.celebration', { count: achievements.length });
  useAnnouncement(announcement);

  useEffect(() => {
    haptics.playHaptic('success');
  }, [announcement, haptics]);

  return (
    <Animated.View style={[styles.card, entranceStyle]}>
      <Touchable onPress={onPress} style={[styles.content, isInline && styles.inlineContent]}>
        <CelebrationBadge key={featured.code} icon={ICON_BY_ACHIEVEMENT_CODE[featured.code]} />
        <View style={isInline && styles.inlineText}>
          <AppText variant="overline" color="onAccent">{announcement}</AppText>
          <AppText variant="subtitle" color="onAccent">{title}</AppText>
          <AppText variant="caption" color="onAccent">
            {others.length > 0 ? t('trends:achievements.andMore', { count: others.length }) : goal}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.close}>
        <IconButton icon="close" color="onAccent" label={t('action.close')} onPress={onClose} />
      </View>
    </Animated.View>
  );
}

CelebrationCard.propTypes = {
  achievements: PropTypes.arrayOf(achievementPropType).isRequired,
  onPress: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
