import PropTypes from 'prop-types';
import { View } from 'react-native';
import {
  AppText, Card, colorNamePropType, createThemedStyles, GUTTER, Icon, RADII,
} from '../../design-system/index.js';

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  badge: { padding: GUTTER, borderRadius: RADII.pill, backgroundColor: colors.surfaceRaised },
  titles: { flex: 1 },
}));

/** The status of something that the app connects to. children hold its action. */
export default function StatusCard({
  icon, color, title, subtitle = null, advice, children = null,
}) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.badge}><Icon name={icon} size={24} color={color} /></View>
        <View style={styles.titles}>
          <AppText variant="figureSmall" role="heading">{title}</AppText>
          {subtitle && <AppText variant="caption" color="textMuted">{subtitle}</AppText>}
        </View>
      </View>
      <AppText variant="caption" color="textMuted">{advice}</AppText>
      {children}
    </Card>
  );
}

StatusCard.propTypes = {
  icon: PropTypes.string.isRequired,
  color: colorNamePropType.isRequired,
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  advice: PropTypes.string.isRequired,
  children: PropTypes.node,
};
