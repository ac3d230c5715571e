import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createThemedStyles } from '../createThemedStyles.js';
import { RADII, SPACING } from '../spacing.js';
import AppText from './AppText.js';
import CourtIllustration from './CourtIllustration.js';
import Icon from './Icon.js';

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  badge: { padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: colors.surfaceRaised },
  text: { alignSelf: 'stretch', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
}));

/** A centred message under icon, or under the court. children hold the next step. */
export default function EmptyState({
  title, message, icon = null, children = null,
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon
        ? <View style={styles.badge}><Icon name={icon} size={36} /></View>
        : <CourtIllustration />}
      <View style={styles.text}>
        <AppText variant="subtitle" align="center" role="heading">{title}</AppText>
        <AppText color="textMuted" align="center">{message}</AppText>
      </View>
      {children}
    </View>
  );
}

EmptyState.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  icon: PropTypes.string,
  children: PropTypes.node,
};
