import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { optionsPropType, optionValuePropType } from '../propTypes.js';
import Chip from './Chip.js';
import OptionSheet from './OptionSheet.js';

/** A chip that shows the selected option and opens an OptionSheet titled label. */
export default function SelectChip({
  label, options, value = null, onChange, icon = null,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;

  return (
    <>
      <Chip
        label={selectedLabel}
        aria-label={t('labelledValue', { label, value: selectedLabel })}
        icon={icon}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

SelectChip.propTypes = {
  label: PropTypes.string.isRequired,
  options: optionsPropType.isRequired,
  value: optionValuePropType,
  onChange: PropTypes.func.isRequired,
  icon: PropTypes.string,
};
