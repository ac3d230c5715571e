import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Icon, SPACING, Touchable,
} from '../../design-system/index.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  figure: { alignItems: 'flex-end' },
});

/** A pressable row of a Card. Unlike ListRow, it keeps figure in its column and wraps title. */
export default function FigureRow({
  title, subtitle, figure, unit = null, spokenLabel = undefined, onPress,
}) {
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText>{title}</AppText>
        <AppText variant="caption" color="textMuted">{subtitle}</AppText>
      </View>
      <View style={styles.figure}>
        <AppText variant="figureSmall">{figure}</AppText>
        {unit && <AppText variant="footnote" color="textMuted">{unit}</AppText>}
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

FigureRow.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string.isRequired,
  figure: PropTypes.string.isRequired,
  unit: PropTypes.string,
  spokenLabel: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};
