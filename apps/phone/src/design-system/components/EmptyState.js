import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../spacing.js';
import AppText from './AppText.js';
import CourtIllustration from './CourtIllustration.js';
import IconBadge from './IconBadge.js';

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  text: { alignSelf: 'stretch', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});

/** A centred message under icon, or under the court. children hold an action. */
export default function EmptyState({
  title, message, icon = null, children = null,
}) {
  return (
    <View style={styles.container}>
      {icon ? <IconBadge icon={icon} size={84} /> : <CourtIllustration />}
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
