import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { colorPropType, iconPropType } from './propTypes.js';
import { ScaleContext } from './scale.js';

const GLYPH_BY_ICON = {
  match: 'trophy',
  practice: 'repeat',
  drill: 'locate',
  undo: 'arrow-undo',
  end: 'stop',
  check: 'checkmark',
  back: 'chevron-back',
  heart: 'heart',
  motion: 'pulse',
  battery: 'battery-dead',
  warning: 'warning',
  timer: 'timer-outline',
  trash: 'trash-outline',
  pause: 'pause',
  play: 'play',
  edit: 'create',
  options: 'options',
  plus: 'add',
  minus: 'remove',
  person: 'person',
};

function WatchIcon({ icon, color, size }) {
  const scale = useContext(ScaleContext);

  return (
    <Ionicons
      name={GLYPH_BY_ICON[icon]}
      color={COLOR_BY_TOKEN[color]}
      size={size * scale}
      aria-hidden
    />
  );
}

WatchIcon.propTypes = {
  icon: iconPropType.isRequired,
  color: colorPropType.isRequired,
  size: PropTypes.number.isRequired,
};

export default WatchIcon;
