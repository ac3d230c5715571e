import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  track: {
    flexDirection: 'row',
    width: 156,
    marginBottom: 3,
    paddingHorizontal: 1.5,
    borderRadius: 16,
    backgroundColor: COLOR_BY_TOKEN.surfaceRaised,
  },
  touchArea: { flex: 1, paddingVertical: 3, paddingHorizontal: 1.5 },
  segment: { flexGrow: 1, borderRadius: 13 },
});

function Segments({ controls }) {
  const styles = useStyles();

  return (
    <View style={styles.track} role="radiogroup">
      {controls.map((control) => (
        <ControlSurface key={control.id} control={control} role="radio" style={styles.segment} touchAreaStyle={styles.touchArea}>
          <WatchText content={{ text: control.label, color: control.textColor }} variant="button" />
        </ControlSurface>
      ))}
    </View>
  );
}

Segments.propTypes = { controls: PropTypes.arrayOf(controlPropType).isRequired };

export default Segments;
