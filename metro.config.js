const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const nativeWindOptions = require('./nativewind.config');

// Sentry's session replay for browsers has no use on a phone.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

module.exports = withNativeWind(config, nativeWindOptions);
