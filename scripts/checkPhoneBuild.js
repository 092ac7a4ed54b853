/** Checks the production entry's bundles and the generated native projects, without a phone SDK. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { ROOT_DIRECTORY, developmentEnvironment } = require('./environment');

const PLATFORMS = ['android', 'ios'];
const PREBUILD_INPUTS = ['app.config.js', 'assets', 'package.json'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'READ_CONTACTS',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'Contacts', 'FaceID', 'LocationWhenInUse', 'Motion'];

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const IOS_PLIST_PATH = 'ios/Zadza/Info.plist';
/** What each generated file must declare. */
const EXPECTED_SETTINGS = {
  [ANDROID_MANIFEST_PATH]: [
    /android:allowBackup="false"/,
    /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/,
    /android:host="zadza.example" android:pathPrefix="\/claim\/"/,
    /READ_MEDIA_IMAGES" tools:node="remove"/,
  ],
  'android/gradle.properties': [/^AsyncStorage_db_size_in_MB=500$/m],
  [IOS_PLIST_PATH]: [
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    /UIApplicationSceneManifest/,
  ],
  'ios/Podfile': [/use_expo_modules!\(exclude: \['react-native-fbsdk-next'\]\)/],
  'ios/Zadza/Zadza.entitlements': [/applinks:zadza.example/, /webcredentials:zadza.example/],
};

// A release build without Sentry's credentials fails if one of these runs Sentry's upload.
const BUILD_SCRIPT_PATHS = ['android/app/build.gradle', 'ios/Zadza.xcodeproj/project.pbxproj'];

function runExpo(args, cwd) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: {
      ...developmentEnvironment,
      APP_LINK_HOST: 'zadza.example',
      CI: '1',
      SENTRY_AUTH_TOKEN: '',
      EXPO_PUBLIC_FACEBOOK_APP_ID: '',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readBundleSources(outputDirectory, platform) {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json')));
  const sourceMapPath = path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
  return JSON.parse(fs.readFileSync(sourceMapPath)).sources;
}

function checkBundles(outputDirectory) {
  // Hermes has no compiler for Linux on Arm, and the check reads only the source maps.
  const options = [
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  runExpo(['export', ...options], ROOT_DIRECTORY);

  for (const platform of PLATFORMS) {
    const sources = readBundleSources(outputDirectory, platform);
    assert.ok(sources.includes('/src/App.jsx'), `The ${platform} bundle lacks /src/App.jsx.`);
    const developmentSources = sources.filter((source) => /^\/(dev|e2e)\//.test(source));
    assert.deepEqual(developmentSources, [], `The ${platform} bundle has development modules.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
}

function findSortedMatches(filePath, pattern) {
  const text = fs.readFileSync(filePath, 'utf8');
  return Array.from(text.matchAll(pattern), ([, name]) => name).sort();
}

/** Prebuild rewrites package.json, so it runs on a copy of its inputs. */
function checkNativeProjects(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);

  const androidPermissions = findSortedMatches(
    path.join(projectDirectory, ANDROID_MANIFEST_PATH),
    /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);

  const iosPermissions = findSortedMatches(
    path.join(projectDirectory, IOS_PLIST_PATH),
    /<key>NS(\w+)UsageDescription</g,
  );
  assert.deepEqual(iosPermissions, EXPECTED_IOS_PERMISSIONS);

  for (const [filePath, patterns] of Object.entries(EXPECTED_SETTINGS)) {
    const text = fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
    patterns.forEach((pattern) => assert.ok(pattern.test(text), `${filePath} lacks ${pattern}.`));
  }
  for (const filePath of BUILD_SCRIPT_PATHS) {
    const text = fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
    assert.ok(!/sentry/i.test(text), `${filePath} uploads to Sentry without SENTRY_AUTH_TOKEN.`);
  }
  console.log('prebuild: both projects have the expected permissions, settings and build scripts');
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'zadza-phone-build-'));
try {
  checkNativeProjects(path.join(temporaryDirectory, 'project'));
  checkBundles(path.join(temporaryDirectory, 'export'));
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
