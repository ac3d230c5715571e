import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useTheme } from '../../context/ThemeContext.js';
import { createThemedStyles, Icon, RADII } from '../../design-system/index.js';
import { ICON_BY_ACHIEVEMENT_CODE } from './achievementIcons.js';
import { achievementPropType } from './achievementPropTypes.js';

const ICON_SIZE_RATIO = 0.46;
const RING_WIDTH = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  unlocked: { backgroundColor: colors.accent },
  locked: { backgroundColor: colors.surfaceRaised },
}));

/** The achievement's icon: filled once unlocked, and until then muted inside a progress ring. */
export default function AchievementBadge({ achievement, size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLocked = achievement.unlockedAt === null;
  const dimensions = { width: size, height: size };

  return (
    <View style={[styles.badge, isLocked ? styles.locked : styles.unlocked, dimensions]}>
      {isLocked && (
        <CircularProgress
          size={size}
          width={RING_WIDTH}
          fill={(achievement.progress / achievement.target) * 100}
          rotation={0}
          lineCap="round"
          tintColor={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Icon
        name={ICON_BY_ACHIEVEMENT_CODE[achievement.code]}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={isLocked ? 'textMuted' : 'onAccent'}
      />
    </View>
  );
}

AchievementBadge.propTypes = {
  achievement: achievementPropType.isRequired,
  size: PropTypes.number.isRequired,
};
