import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.tramo.wallet';
const LIGHT_BACKGROUND = '#F2F2F7';
const DARK_BACKGROUND = '#0D0D0F';
const CAMERA_PERMISSION = 'Tramo uses the camera to scan QR codes and to photograph evidence.';
const PHOTOS_PERMISSION = 'Tramo attaches the photos that you choose as evidence.';
const SAVE_PHOTO_PERMISSION = 'Tramo saves the images that you choose to your photos.';
const FACE_ID_PERMISSION = 'Tramo uses Face ID to unlock your wallet and to confirm payments.';

// The server hosts the share links and both association files. The systems verify them over HTTPS only.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Tramo',
  slug: 'tramo',
  version: '1.0.0',
  scheme: 'tramo',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    // The share sheet's "Save Image" needs this.
    infoPlist: { NSPhotoLibraryAddUsageDescription: SAVE_PHOTO_PERMISSION },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: DARK_BACKGROUND },
    // The system pickers need none of these, but libraries declare them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/a/' }],
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // iOS 27 ends an app at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION, configureAndroidBackup: true }],
    ['expo-notifications', { icon: './assets/notification-icon.png', defaultChannel: 'agreements' }],
    './plugins/with-recents-cover',
    './plugins/with-system-keyboard',
    'expo-font',
    // The interface is in English, so it must not be mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
