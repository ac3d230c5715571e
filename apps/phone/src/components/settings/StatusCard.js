import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, colorNamePropType, GUTTER, IconBadge,
} from '../../design-system/index.js';

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  titles: { flex: 1 },
});

/** The connection status of the watch or the health store. children hold its button. */
export default function StatusCard({
  icon, color, title, subtitle = null, advice, children = null,
}) {
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={icon} size={48} color={color} />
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
