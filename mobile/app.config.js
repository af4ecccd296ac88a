const path = require('node:path');

const { version } = require('./package.json');

const apiUrl = process.env.CURBLOOP_API_URL;
const appId = process.env.CURBLOOP_APP_ID ?? 'com.curbloop.app';
const buildNumber = process.env.CURBLOOP_BUILD_NUMBER ?? '1';
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY;
const webMapsKey = process.env.GOOGLE_MAPS_WEB_KEY;

const BRAND = '#0B7954';

const CAMERA = 'Curbloop uses the camera for photos of bins and for messages.';
const PHOTOS =
  'Curbloop attaches the photos you choose to visits and messages.';
const LOCATION =
  "Curbloop uses your location to pin a home on the map, and to show the office a driver's truck during a shift.";
const SHIFT_LOCATION =
  'Curbloop shows the office where your truck is until you end your shift, also while you navigate in another app.';

// Phones open a site's links in the app only when it is served over HTTPS.
const linkHosts = apiUrl?.startsWith('https:')
  ? [new URL(apiUrl).hostname]
  : [];
const LINKED_PATHS = ['/join/', '/invite/', '/link/'];

const notifeeLibraries = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

module.exports = {
  name: 'Curbloop',
  slug: 'curbloop',
  description: 'The app that a trash-bin cleaning company runs on',
  version,
  scheme: 'curbloop',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND,

  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // Positions reach the tracking task as persisted jobs, which need this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINKED_PATHS.map((pathPrefix) => ({
        scheme: 'https',
        host,
        pathPrefix,
      })),
    })),
  },

  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: BRAND,
  },

  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: [notifeeLibraries] } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        photosPermission: PHOTOS,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysPermission: SHIFT_LOCATION,
        locationAlwaysAndWhenInUsePermission: SHIFT_LOCATION,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: androidMapsKey,
        iosGoogleMapsApiKey: iosMapsKey,
      },
    ],
  ],

  extra: {
    apiUrl,
    mapsKeys: { android: androidMapsKey, ios: iosMapsKey, web: webMapsKey },
  },
};
