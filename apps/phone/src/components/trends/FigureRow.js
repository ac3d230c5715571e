import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Icon, SPACING, Touchable,
} from '../../design-system/index.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});

/** A pressable row of a Card. Unlike ListRow, it keeps figure in its column and wraps title. */
export default function FigureRow({
  title, subtitle, figure, spokenLabel = undefined, onPress,
}) {
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText>{title}</AppText>
        <AppText variant="caption" color="textMuted">{subtitle}</AppText>
      </View>
      <AppText variant="figureSmall">{figure}</AppText>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

FigureRow.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string.isRequired,
  figure: PropTypes.string.isRequired,
  spokenLabel: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};
