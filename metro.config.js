const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const nativeWindOptions = require('./nativewind.config');

module.exports = withNativeWind(getSentryExpoConfig(__dirname), nativeWindOptions);
