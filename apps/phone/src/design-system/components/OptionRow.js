import PropTypes from 'prop-types';
import ListRow from './ListRow.js';
import SelectionIcon from './SelectionIcon.js';

/** One option of a single choice. */
export default function OptionRow({
  label, description = null, isSelected, onPress,
}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      leading={<SelectionIcon isSelected={isSelected} />}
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
