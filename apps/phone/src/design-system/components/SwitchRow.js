import PropTypes from 'prop-types';
import { Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import ListRow from './ListRow.js';

const THUMB_COLOR = '#FFFFFF';

export default function SwitchRow({
  title, icon = null, isOn, onChange,
}) {
  const { colors } = useTheme();
  // Unlike View, Switch does not translate aria-label on iOS.
  const control = (
    <Switch
      accessibilityLabel={title}
      value={isOn}
      onValueChange={onChange}
      thumbColor={THUMB_COLOR}
      trackColor={{ false: colors.textMuted, true: colors.accent }}
      ios_backgroundColor={colors.textMuted}
    />
  );
  return <ListRow title={title} icon={icon} trailing={control} />;
}

SwitchRow.propTypes = {
  title: PropTypes.string.isRequired,
  icon: PropTypes.string,
  isOn: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
