import PropTypes from 'prop-types';
import { View } from 'react-native';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchIcon from '../design-system/WatchIcon.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  grid: {
    flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', width: 140,
  },
  touchArea: {
    width: 62, alignItems: 'center', gap: 1, paddingVertical: 2,
  },
  button: { width: 57, height: 36, borderRadius: 18 },
});

function ControlGrid({ controls }) {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {controls.map((control) => (
        <ControlSurface
          key={control.id}
          control={control}
          style={styles.button}
          touchAreaStyle={styles.touchArea}
          footer={<WatchText content={{ text: control.label, color: 'text' }} variant="status" />}
        >
          <WatchIcon icon={control.icon} color={control.textColor} size={18} />
        </ControlSurface>
      ))}
    </View>
  );
}

ControlGrid.propTypes = { controls: PropTypes.arrayOf(controlPropType).isRequired };

export default ControlGrid;
