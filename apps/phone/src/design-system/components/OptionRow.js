import PropTypes from 'prop-types';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

/** One option of a single choice. */
export default function OptionRow({
  label, description = null, isSelected, onPress,
}) {
  const marker = isSelected
    ? <Icon name="checkmark-circle" />
    : <Icon name="ellipse-outline" color="textMuted" />;

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      leading={marker}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

OptionRow.propTypes = {
  label: PropTypes.string.isRequired,
  description: PropTypes.string,
  isSelected: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
