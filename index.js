import { registerRootComponent } from 'expo';

import App from './src/App';
import { device } from './src/device';
import { getApiUrl } from './src/device/apiUrl';

device.crashReporter.start();

const apiUrl = getApiUrl();

registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
