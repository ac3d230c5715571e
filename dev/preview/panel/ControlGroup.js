import PropTypes from 'prop-types';
import { useState } from 'react';
import SettingSelect from './SettingSelect.js';

/** A titled set of settings and buttons. actions maps each button's label to its function. */
export default function ControlGroup({
  title, settingNames, actions, children = null,
}) {
  const [runningLabel, setRunningLabel] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runAction(label) {
    setRunningLabel(label);
    setErrorMessage(null);
    try {
      await actions[label]();
    } catch (error) {
      setErrorMessage(error.message);
    }
    setRunningLabel(null);
  }

  return (
    <section className="group" aria-label={`${title} controls`}>
      <h2>{title}</h2>
      <div className="actions">
        {Object.keys(actions).map((label) => (
          <button key={label} type="button" disabled={label === runningLabel} onClick={() => runAction(label)}>
            {label}
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {settingNames.map((name) => <SettingSelect key={name} name={name} />)}
      {children}
    </section>
  );
}

ControlGroup.propTypes = {
  title: PropTypes.string.isRequired,
  settingNames: PropTypes.arrayOf(PropTypes.string).isRequired,
  actions: PropTypes.objectOf(PropTypes.func).isRequired,
  children: PropTypes.node,
};
