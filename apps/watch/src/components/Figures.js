import PropTypes from 'prop-types';
import { View } from 'react-native';
import { colorPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  row: { flexDirection: 'row', gap: 10, marginBottom: 4 },
});

function Figures({ figures }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <View key={figure.id} accessible aria-label={figure.accessibilityLabel}>
          <WatchText content={{ text: figure.value, color: figure.color }} variant="figure" />
          <WatchText content={{ text: figure.label, color: 'textMuted' }} variant="body" />
        </View>
      ))}
    </View>
  );
}

Figures.propTypes = {
  figures: PropTypes.arrayOf(PropTypes.shape({
    id: PropTypes.string.isRequired,
    value: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
    color: colorPropType.isRequired,
    accessibilityLabel: PropTypes.string.isRequired,
  })).isRequired,
};

export default Figures;
