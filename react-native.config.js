const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    // Only scripts/generateIcons.mjs reads this package.
    '@react-native-vector-icons/ionicons': UNLINKED,
    // A provider's native SDK is linked only into a build that has the provider's id.
    ...(!process.env.EXPO_PUBLIC_FACEBOOK_APP_ID && { 'react-native-fbsdk-next': UNLINKED }),
    ...(!process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID && {
      'react-native-nitro-google-signin': UNLINKED,
    }),
  },
};
