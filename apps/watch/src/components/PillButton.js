import PropTypes from 'prop-types';
import { View } from 'react-native';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchIcon from '../design-system/WatchIcon.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  touchArea: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: 1.5 },
  pill: {
    flexDirection: 'row', gap: 5, borderRadius: 22, paddingHorizontal: 7, paddingVertical: 2,
  },
  large: { width: 150, minHeight: 43 },
  regular: {
    minWidth: 98, maxWidth: 150, minHeight: 43, paddingHorizontal: 12,
  },
  small: { maxWidth: 146, paddingHorizontal: 0, marginTop: 26 },
  texts: { flexShrink: 1 },
});

function PillButton({ control, size }) {
  const styles = useStyles();
  const {
    label, caption, icon, textColor: color, captionColor,
  } = control;
  const isSmall = size === 'small';

  return (
    <ControlSurface
      control={control}
      style={[styles.pill, styles[size]]}
      touchAreaStyle={styles.touchArea}
    >
      {icon && <WatchIcon icon={icon} color={color} size={15} />}
      <View style={styles.texts}>
        <WatchText content={{ text: label, color }} variant={isSmall ? 'status' : 'button'} maxLineCount={isSmall ? 1 : 0} />
        {caption && <WatchText content={{ text: caption, color: captionColor }} variant="body" maxLineCount={0} />}
      </View>
    </ControlSurface>
  );
}

PillButton.propTypes = {
  control: controlPropType.isRequired,
  size: PropTypes.oneOf(['large', 'regular', 'small']).isRequired,
};

export default PillButton;
