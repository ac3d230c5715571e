import PropTypes from 'prop-types';
import { SETTING_DEFINITIONS } from '../devices/settings.js';
import { useDevices, useStoreValues } from './DevicesContext.js';

export default function SettingSelect({ name }) {
  const { settings } = useDevices();
  const values = useStoreValues(settings);
  const { label, options } = SETTING_DEFINITIONS[name];

  return (
    <div className="setting">
      <label htmlFor={name}>{label}</label>
      <select
        id={name}
        value={values[name]}
        onChange={(event) => settings.updateState({ [name]: event.target.value })}
      >
        {options.map(([value, text]) => <option key={value} value={value}>{text}</option>)}
      </select>
    </div>
  );
}

SettingSelect.propTypes = { name: PropTypes.string.isRequired };
