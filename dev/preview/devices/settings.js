import { createStore } from '../../../apps/phone/src/services/createStore.js';

const STORAGE_KEY = 'previewSettings';

const PERMISSION_OPTIONS = [['granted', 'Allowed'], ['denied', 'Denied'], ['undetermined', 'Not asked yet']];

/** The control panel's choices, as [value, label]. The first option is the default. */
export const SETTING_DEFINITIONS = {
  replaySpeed: { label: 'Replay speed', options: [['1', 'Real time'], ['10', '10× faster'], ['300', '300× faster']] },
  link: {
    label: 'Phone link',
    options: [
      ['connected', 'In reach'], ['unreachable', 'Out of reach'],
      ['notInstalled', 'No watch app'], ['notPaired', 'Not paired'],
    ],
  },
  batteryPercent: { label: 'Battery', options: [['80', '80%'], ['9', '9%'], ['4', '4%']] },
  motionPermission: { label: 'Motion access', options: [...PERMISSION_OPTIONS, ['unavailable', 'No gyroscope']] },
  healthPermission: { label: 'Health access', options: PERMISSION_OPTIONS },
  wrist: { label: 'Wrist', options: [['raised', 'Raised'], ['lowered', 'Lowered']] },
  watchSize: { label: 'Watch size', options: [['227', '227 dp'], ['192', '192 dp']] },
  watchFontScale: { label: 'Watch text size', options: [['1', 'Normal'], ['1.06', 'Medium'], ['1.24', 'Largest']] },
  phoneSize: { label: 'Phone size', options: [['390x844', '390 pt'], ['320x640', '320 pt'], ['430x932', '430 pt']] },
  fontScale: { label: 'Text size', options: [['1', '100%'], ['2', '200%']] },
  database: { label: 'Storage', options: [['working', 'Working'], ['slow', 'Slow'], ['failing', 'Failing']] },
  shareSheet: { label: 'Share sheet', options: [['working', 'Working'], ['failing', 'Failing']] },
  purchaseOutcome: {
    label: 'Next purchase',
    options: [['purchased', 'Succeeds'], ['failed', 'Fails'], ['cancelled', 'Is cancelled'], ['pending', 'Stays pending']],
  },
  store: { label: 'Store', options: [['working', 'Working'], ['slow', 'Slow'], ['failing', 'Unavailable']] },
  server: { label: 'Server', options: [['working', 'Working'], ['slow', 'Slow'], ['failing', 'Unreachable']] },
};

/** Returns the store of settings: stored values, else those of parameters, else the defaults. */
export function loadSettings(parameters) {
  const initialValues = Object.fromEntries(Object.entries(SETTING_DEFINITIONS).map(
    ([name, { options }]) => [name, parameters.get(name) ?? options[0][0]],
  ));
  const storedValues = JSON.parse(localStorage.getItem(STORAGE_KEY));
  const settings = createStore({ ...initialValues, ...storedValues });
  settings.subscribe(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(settings.getState())));

  /** Calls listener with the value of name, now and after each change of it. */
  function observeValue(name, listener) {
    let value = settings.getState()[name];
    listener(value);
    settings.subscribe(() => {
      if (settings.getState()[name] === value) return;
      value = settings.getState()[name];
      listener(value);
    });
  }

  return { ...settings, observeValue };
}
