import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { colorNamePropType } from '../propTypes.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

export default function IconButton({
  icon, label, onPress, color = 'text', isDisabled = false,
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} isDisabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  color: colorNamePropType,
  isDisabled: PropTypes.bool,
};
