import { createRoot } from 'react-dom/client';
import { createDevices } from './devices/createDevices.js';
import { loadFonts } from './fonts.js';
import Stage from './panel/Stage.js';

const [devices] = await Promise.all([createDevices(), loadFonts()]);

// The phone's frame and the browser tests reach the stand-ins here.
window.devices = devices;
createRoot(document.getElementById('root')).render(<Stage devices={devices} />);
