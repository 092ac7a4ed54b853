import './preview.css';

import { registerRootComponent } from 'expo';

import App from '../src/App';
import { createPreviewControls } from './previewControls';
import { createPreviewDevice } from './previewDevice';

// End-to-end tests define `previewOptions` before the page loads, and control `fakeDevice`.
const { apiUrl = process.env.EXPO_PUBLIC_API_URL, setUpDevice } = window.previewOptions ?? {};
const device = createPreviewDevice(apiUrl);
setUpDevice?.(device);
window.fakeDevice = device;
window.previewControls = createPreviewControls();

registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
