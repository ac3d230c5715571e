import PropTypes from 'prop-types';
import { View } from 'react-native';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchIcon from '../design-system/WatchIcon.js';
import WatchText from '../design-system/WatchText.js';

const POSITIONS_BY_COUNT = { 1: ['only'], 2: ['leftOfPair', 'rightOfPair'], 3: ['left', 'middle', 'right'] };

/** The touch areas share the whole bottom of the screen, out to the rim. */
const useStyles = createStylesHook({
  row: { flexDirection: 'row', height: 54 },
  touchArea: { justifyContent: 'flex-start', alignItems: 'center' },
  only: { flex: 1, paddingTop: 12 },
  left: { flex: 1, alignItems: 'flex-end' },
  middle: { paddingTop: 10 },
  right: { flex: 1, alignItems: 'flex-start' },
  leftOfPair: { flex: 1, alignItems: 'flex-end', padding: 5 },
  rightOfPair: { flex: 1, alignItems: 'flex-start', padding: 5 },
  button: { width: 32, height: 32, borderRadius: 16 },
});

function RimControls({ controls }) {
  const styles = useStyles();
  const positions = POSITIONS_BY_COUNT[controls.length];

  return (
    <View style={styles.row}>
      {controls.map((control, index) => (
        <ControlSurface
          key={control.id}
          control={control}
          style={styles.button}
          touchAreaStyle={[styles.touchArea, styles[positions[index]]]}
        >
          {control.icon
            ? <WatchIcon icon={control.icon} color={control.textColor} size={16} />
            : <WatchText content={{ text: control.label, color: control.textColor }} variant="subtitle" />}
        </ControlSurface>
      ))}
    </View>
  );
}

RimControls.propTypes = { controls: PropTypes.arrayOf(controlPropType).isRequired };

export default RimControls;
