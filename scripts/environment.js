const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);

/** The variables of every local process: development defaults, overridden by the shell's values. */
const developmentEnvironment = {
  API_PORT: '8000',
  FAKE_SERVICES_PORT: '8001',
  EXPO_PORT: '8081',
  PREVIEW_PORT: '8082',
  DATABASE_URL: 'postgres:///zadza',
  // Expo then needs neither an account nor a connection to expo.dev.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  PYTHONUNBUFFERED: '1',
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
};

module.exports = { ROOT_DIRECTORY, developmentEnvironment };
