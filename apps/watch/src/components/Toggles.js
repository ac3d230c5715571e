import PropTypes from 'prop-types';
import { View } from 'react-native';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  row: { flexDirection: 'row', width: 168, gap: 4 },
  touchArea: {
    flexGrow: 1, flexShrink: 1, minWidth: 66, paddingVertical: 1.5,
  },
  toggle: {
    flexGrow: 1, minHeight: 43, borderRadius: 22, paddingHorizontal: 5, alignItems: 'stretch',
  },
});

function Toggles({ controls }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {controls.map((control) => (
        <ControlSurface
          key={control.id}
          control={control}
          style={styles.toggle}
          touchAreaStyle={styles.touchArea}
        >
          <WatchText content={{ text: control.caption, color: control.captionColor }} variant="body" maxLineCount={0} />
          <WatchText content={{ text: control.label, color: control.textColor }} variant="button" maxLineCount={0} />
        </ControlSurface>
      ))}
    </View>
  );
}

Toggles.propTypes = { controls: PropTypes.arrayOf(controlPropType).isRequired };

export default Toggles;
