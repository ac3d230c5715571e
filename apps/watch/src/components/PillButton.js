import PropTypes from 'prop-types';
import ControlSurface from '../design-system/ControlSurface.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchIcon from '../design-system/WatchIcon.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  touchArea: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: 2 },
  pill: {
    flexDirection: 'row', gap: 5, borderRadius: 22, paddingHorizontal: 8,
  },
  large: { width: 144, height: 40 },
  regular: { minWidth: 98, height: 36, paddingHorizontal: 13 },
  small: { maxWidth: 164, height: 32 },
  label: { flexShrink: 1 },
});

/** A large button can hold a profile's name, which Android would shrink to under 6 dp. */
function PillButton({ control, size }) {
  const styles = useStyles();
  const { label, icon, textColor: color } = control;

  return (
    <ControlSurface
      control={control}
      style={[styles.pill, styles[size]]}
      touchAreaStyle={styles.touchArea}
    >
      {icon && <WatchIcon icon={icon} color={color} size={15} />}
      <WatchText
        content={{ text: label, color }}
        variant={size === 'small' ? 'buttonSmall' : 'button'}
        overflowMode={size === 'large' ? 'truncate' : 'shrink'}
        style={styles.label}
      />
    </ControlSurface>
  );
}

PillButton.propTypes = {
  control: controlPropType.isRequired,
  size: PropTypes.oneOf(['large', 'regular', 'small']).isRequired,
};

export default PillButton;
