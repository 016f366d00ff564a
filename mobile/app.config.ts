import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.daycomb';

const config: ExpoConfig = {
  name: 'Daycomb',
  slug: 'daycomb',
  version: '1.0.0',
  scheme: 'daycomb',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: {
    apiUrl: process.env.API_URL ?? 'http://127.0.0.1:3000',
    mapboxToken: process.env.MAPBOX_TOKEN,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image needs this text.
      NSPhotoLibraryAddUsageDescription: 'Daycomb adds a photo to your library when you save it.',
      // For http links in the in-app browser, and for a server on the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A restored outbox would send another phone's writes again.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0B0727',
    },
    // Without these, Android delivers reminders late. The second is for Android 12.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    // Static frameworks need Firebase from CocoaPods rather than Swift Package Manager.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    '@rnmapbox/maps',
    'expo-background-task',
    'expo-image',
    'expo-web-browser',
    ['./plugins/withStorageSize', { megabytes: 500 }],
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
    // The text is English only, so the layout must not be mirrored.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#7F6BFF' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#EAE7FF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#04030E' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Daycomb uses your location to work out when you need to leave. It is never stored.',
        locationAlwaysAndWhenInUsePermission:
          'Daycomb updates your travel time while it is closed, so that it can tell you when to leave. Your location is never stored.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Daycomb shows the events of your phone’s calendars beside your own. It never changes them.',
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Daycomb uses the camera for photos that you add to chats and jobs.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Daycomb opens your library so that you can add photos to chats and jobs.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
