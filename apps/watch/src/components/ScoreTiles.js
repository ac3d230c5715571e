import PropTypes from 'prop-types';
import { View } from 'react-native';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  row: { flexDirection: 'row', gap: 6 },
  growingRow: { flexGrow: 1 },
  touchArea: { justifyContent: 'flex-end', paddingTop: 4, paddingBottom: 1 },
  tile: {
    flexGrow: 1, width: 77, borderRadius: 20, paddingTop: 6, alignItems: 'stretch',
  },
  // Digits have no descenders, so the label can overlap their line box.
  points: { marginBottom: -6 },
  pill: {
    width: 76, height: 30, borderRadius: 15, alignItems: 'stretch',
  },
});

function ScoreTiles({ tiles }) {
  const styles = useStyles();
  const hasValue = tiles[0].value !== null;

  return (
    <View style={[styles.row, hasValue && styles.growingRow]}>
      {tiles.map((tile) => {
        const { label, value, textColor: color } = tile;
        return (
          <ControlSurface
            key={tile.id}
            control={tile}
            style={hasValue ? styles.tile : styles.pill}
            touchAreaStyle={styles.touchArea}
          >
            {hasValue && <WatchText content={{ text: value, color }} variant="points" style={styles.points} />}
            <WatchText content={{ text: label, color }} variant={hasValue ? 'status' : 'button'} />
          </ControlSurface>
        );
      })}
    </View>
  );
}

ScoreTiles.propTypes = { tiles: PropTypes.arrayOf(controlPropType).isRequired };

export default ScoreTiles;
