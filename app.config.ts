import type { ExpoConfig } from 'expo/config';

/** Apple must approve this entitlement first. Without that approval a build that has it cannot be signed. */
const criticalAlerts = process.env.SUNFETCH_CRITICAL_ALERTS === '1';

const APP_ID = 'app.sunfetch';

const androidPermissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Sunfetch',
  slug: 'sunfetch',
  scheme: 'sunfetch',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: { typedRoutes: true },
  // The router's site map sits outside our layout, so a link to it would be a way round a ring.
  extra: { criticalAlerts, router: { sitemap: false } },

  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Locking the phone must not silence a ring. expo-audio's own option would also add a service on Android.
    infoPlist: { UIBackgroundModes: ['audio'] },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(criticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },

  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#2F3684',
    },
    permissions: androidPermissions(
      'ACTIVITY_RECOGNITION',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ),
    // The template and libraries ask for these, and the app uses none of them.
    blockedPermissions: androidPermissions(
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ),
  },

  plugins: [
    'expo-router',
    'expo-background-task',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-sensors',
      { motionPermission: 'Sunfetch counts your steps so that walking can stop a Serious Alarm.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#FDFBF8',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0F1124' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Android 8.1 is the first that can put an app over the lock screen for a ring alone.
          minSdkVersion: 27,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
        // An app built with the iOS 27 SDK crashes at launch unless it adopts the UIScene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/with-alarm-sounds',
    './plugins/with-backup',
    './plugins/with-exact-alarms',
    './plugins/with-notification-icon',
    './plugins/with-ring-service',
  ],
};

export default config;
