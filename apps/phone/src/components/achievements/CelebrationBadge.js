import PropTypes from 'prop-types';
import { Animated, Easing, View } from 'react-native';
import {
  createThemedStyles, Icon, RADII, useEntranceProgress,
} from '../../design-system/index.js';

const TIMING = { duration: 700, easing: Easing.out(Easing.back(2)) };
const BADGE_SIZE = 56;
const RAY_LENGTH = 7;
const RAY_DISTANCE = 37;
const FRAME_SIZE = 2 * RAY_DISTANCE + RAY_LENGTH;
const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => `${index * 30}deg`);

const useStyles = createThemedStyles(({ colors }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' };
  const shape = { borderRadius: RADII.pill, backgroundColor: colors.onAccent };
  return {
    frame: { ...centered, width: FRAME_SIZE, height: FRAME_SIZE },
    badge: {
      ...centered, ...shape, width: BADGE_SIZE, height: BADGE_SIZE,
    },
    ray: {
      ...shape, position: 'absolute', width: 3, height: RAY_LENGTH,
    },
  };
});

/** An icon that scales in while rays spread around it. Static when motion is reduced. */
export default function CelebrationBadge({ icon }) {
  const styles = useStyles();
  const progress = useEntranceProgress(TIMING);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [0, -RAY_DISTANCE] });
  return (
    <View style={styles.frame}>
      {RAY_ANGLES.map((rotate) => (
        <Animated.View
          key={rotate}
          style={[styles.ray, { transform: [{ rotate }, { translateY }] }]}
        />
      ))}
      <Animated.View testID="celebrationBadge" style={[styles.badge, { transform: [{ scale: progress }] }]}>
        <Icon name={icon} size={28} />
      </Animated.View>
    </View>
  );
}

CelebrationBadge.propTypes = { icon: PropTypes.string.isRequired };
