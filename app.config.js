const { withGradleProperties, withPodfile } = require('expo/config-plugins');

const { version } = require('./package.json');

const APPLICATION_ID = 'zw.co.zadza';
const BACKGROUND_COLOR = '#141B22';
const FACE_ID_EXPLANATION = 'Zadza uses Face ID to unlock your fuel passes.';

// The host that serves claim links and the association files: the host of the server's PUBLIC_URL.
const linkHost = process.env.APP_LINK_HOST;

const claimLinkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: linkHost, pathPrefix: '/claim/' }],
};

const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const facebookAppId = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID;

const socialSignInPlugins = [
  googleIosClientId && [
    'react-native-nitro-google-signin',
    { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
  ],
  facebookAppId && [
    'react-native-fbsdk-next',
    {
      appID: facebookAppId,
      clientToken: process.env.FACEBOOK_CLIENT_TOKEN,
      displayName: 'Zadza',
      isAutoInitEnabled: true,
      autoLogAppEventsEnabled: false,
      advertiserIDCollectionEnabled: false,
      iosUserTrackingPermission: false,
    },
  ],
  !facebookAppId && excludeFacebookPod,
];

/** react-native.config.js unlinks the React Native module, but its Expo module links the SDK too. */
function excludeFacebookPod(config) {
  return withPodfile(config, (podfileConfig) => {
    podfileConfig.modResults.contents = podfileConfig.modResults.contents.replace(
      /use_expo_modules!$/m,
      "use_expo_modules!(exclude: ['react-native-fbsdk-next'])",
    );
    return podfileConfig;
  });
}

/** The default of 6 MB would hold neither a large account's passes nor the fills queued after it. */
function raiseAsyncStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== key),
      { type: 'property', key, value: '500' },
    ];
    return gradleConfig;
  });
}

// The plugin only uploads source maps, and fails a release build that has no credentials.
const sentryPlugin = process.env.SENTRY_AUTH_TOKEN && [
  '@sentry/react-native/expo',
  { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
];

module.exports = {
  name: 'Zadza',
  slug: 'zadza',
  scheme: 'zadza',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    // Cached pass codes can be spent, so they stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: linkHost ? [claimLinkFilter] : [],
    // Libraries and Expo's template declare these; the app does not use them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
    },
  },
  plugins: [
    ...socialSignInPlugins,
    raiseAsyncStorageLimit,
    'expo-apple-authentication',
    // Xcode 27 requires the scene life cycle, which is opt-in on SDK 57.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Zadza uses the camera to scan fuel passes and stations’ codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Zadza reads only the contact you pick, to send them fuel.' },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_EXPLANATION }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Zadza uses your location to show the nearest stations.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so App Store Connect requires this text.
        motionUsagePermission: 'Zadza does not use your motion activity, and never asks for it.',
      },
    ],
    // Android 12 and later ignore `allowBackup` in a transfer to a new phone. This plugin's rules
    // leave out the session and AsyncStorage, so that no second phone gets the codes or the queue.
    ['expo-secure-store', { faceIDPermission: FACE_ID_EXPLANATION, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-web-browser',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    sentryPlugin,
  ].filter(Boolean),
};
