const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const nativeWindOptions = require('./nativewind.config');

// Sentry's session replay for browsers has no use on a phone.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel then compiles ES modules, as it does for Jest. Expo's own transform adds a getter for most
// exports and a helper function to most modules, which enlarges the bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = withNativeWind(config, nativeWindOptions);
