import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { optionsPropType, optionValuePropType } from '../propTypes.js';
import OptionRow from './OptionRow.js';
import Sheet from './Sheet.js';

/** A sheet with a single choice. Choosing an option calls onClose, then onChange. */
export default function OptionSheet({
  isVisible, title, options, value = null, onChange, onClose,
}) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <ScrollView role="radiogroup" aria-label={title} alwaysBounceVertical={false}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

OptionSheet.propTypes = {
  isVisible: PropTypes.bool.isRequired,
  title: PropTypes.string.isRequired,
  options: optionsPropType.isRequired,
  value: optionValuePropType,
  onChange: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
