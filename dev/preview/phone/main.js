import { createRoot } from 'react-dom/client';
import App from '../../../apps/phone/App.js';
import { createFakePhoneServices } from '../../phoneServices.fake.js';
import { loadFonts } from '../fonts.js';
import { createBrowserServices } from './browserServices.js';
import { emulateFontScale } from './emulateFontScale.js';

// The frame gives the app a window of the phone's size. The devices outlive it in the parent page.
const { devices } = window.parent;
const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
const services = createFakePhoneServices({
  ...devices.phone.services,
  ...createBrowserServices(devices),
  locale: { languageTag: new Intl.Locale(locale).baseName, is24Hour: !hour12 },
});

await loadFonts();
emulateFontScale(Number(devices.settings.getState().fontScale));
const root = createRoot(document.getElementById('root'));
root.render(<App services={services} />);
window.addEventListener('pagehide', () => root.unmount());
