import { getInitialURL } from 'expo-linking';

import { routes } from './routes';

const linkedRoutes = routes.filter((route) => route.path);

export const linking = {
  // The phone delivers only the https links of the hosts that app.config.js associates with the app.
  prefixes: ['zadza://', 'https://*'],
  // React Navigation's default drops the link after 150 ms, which a slow phone's launch exceeds.
  getInitialURL,
  config: {
    initialRouteName: 'Tabs',
    screens: Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path])),
  },
};
