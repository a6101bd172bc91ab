const path = require('node:path');

const ptBR = require('./locales/pt-BR.json');

const ACCENT = '#FF7A1A';
const SPLASH_BACKGROUND = '#1A1C20';

/** Returns the path of a file of this project, relative to projectRoot. */
function resolveFile(projectRoot, file) {
  return `./${path.relative(projectRoot, path.join(__dirname, file))}`;
}

module.exports = ({ projectRoot }) => ({
  name: 'Guidão',
  slug: 'guidao',
  version: '1.0.0',
  scheme: 'guidao',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveFile(projectRoot, 'assets/icon.png'),
  locales: {
    'pt-BR': resolveFile(projectRoot, 'locales/pt-BR.json'),
    en: resolveFile(projectRoot, 'locales/en.json'),
  },
  ios: {
    bundleIdentifier: 'br.com.guidao.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, CFBundleDevelopmentRegion: 'pt-BR' },
  },
  android: {
    package: 'br.com.guidao.app',
    adaptiveIcon: {
      foregroundImage: resolveFile(projectRoot, 'assets/adaptive-icon.png'),
      monochromeImage: resolveFile(projectRoot, 'assets/adaptive-icon.png'),
      backgroundColor: ACCENT,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolveFile(projectRoot, 'assets/splash-icon.png'),
        imageWidth: 112,
        backgroundColor: SPLASH_BACKGROUND,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: ptBR.ios.NSCameraUsageDescription,
        photosPermission: ptBR.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: ptBR.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ptBR.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: resolveFile(projectRoot, 'assets/notification-icon.png'), color: ACCENT },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
});
