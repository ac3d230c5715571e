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
    width: 77, height: 68, borderRadius: 18, marginTop: 2, paddingTop: 5,
  },
  // Digits have no descenders, so the label can sit inside their line.
  points: { marginBottom: -4 },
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
            {hasValue && <WatchText content={{ text: value, color }} variant="points" style={styles.points} />}
            <WatchText content={{ text: label, color }} variant={hasValue ? 'buttonSmall' : 'button'} />
          </ControlSurface>
        );
      })}
    </View>
  );
}

ScoreTiles.propTypes = { tiles: PropTypes.arrayOf(controlPropType).isRequired };

export default ScoreTiles;
