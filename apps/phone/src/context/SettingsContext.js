import pLimit from 'p-limit';
import PropTypes from 'prop-types';
import { useEffect, useMemo, useState } from 'react';
import { changeSettings, loadSettings } from '../services/settings/settingsStore.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useServices } from './ServicesContext.js';

const [SettingsContext, useSettings] = createRequiredContext('SettingsProvider');

/**
 * Provides `{ speedUnit, appearance, updateSettings(changes) }`. updateSettings rejects, and
 * changes nothing, when the write fails. Children mount after loading, in the stored theme.
 */
function SettingsProvider({ children }) {
  const { keyValueStore, logError } = useServices();
  const [settings, setSettings] = useState(null);
  const [enqueueUpdate] = useState(() => pLimit(1));

  useEffect(() => {
    loadSettings(keyValueStore, logError).then(setSettings);
  }, [keyValueStore, logError]);

  const value = useMemo(() => ({
    ...settings,
    updateSettings: (changes) => enqueueUpdate(async () => {
      setSettings(await changeSettings(keyValueStore, changes));
    }),
  }), [enqueueUpdate, keyValueStore, settings]);

  return settings && <SettingsContext value={value}>{children}</SettingsContext>;
}

SettingsProvider.propTypes = { children: PropTypes.node.isRequired };

export { SettingsProvider, useSettings };
