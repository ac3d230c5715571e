import PropTypes from 'prop-types';
import { View } from 'react-native';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  row: {
    flexDirection: 'row', gap: 6, marginTop: 3, marginBottom: 1,
  },
  tile: {
    width: 77, height: 70, borderRadius: 18, paddingTop: 3,
  },
  pill: { width: 74, height: 38, borderRadius: 19 },
});

function ScoreTiles({ tiles }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {tiles.map((tile) => {
        const { label, value, textColor: color } = tile;
        const hasValue = value !== null;
        return (
          <ControlSurface key={tile.id} control={tile} style={hasValue ? styles.tile : styles.pill}>
            {hasValue && <WatchText content={{ text: value, color }} variant="points" />}
            <WatchText content={{ text: label, color }} variant={hasValue ? 'buttonSmall' : 'button'} />
          </ControlSurface>
        );
      })}
    </View>
  );
}

ScoreTiles.propTypes = { tiles: PropTypes.arrayOf(controlPropType).isRequired };

export default ScoreTiles;
