// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { assertBuildEnvironment } from './config/assertBuildEnvironment';
import { UNUSED_MAVEN_PERMISSIONS } from './config/mavenPermissions';
import { PERMISSION_TEXTS } from './config/permissionTexts';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import { withAndroidAccentColor } from './config/withAndroidAccentColor';
import { withAndroidMainActivity } from './config/withAndroidMainActivity';
import { withoutPushEntitlement } from './config/withoutPushEntitlement';
import { withoutScannerDownload } from './config/withoutScannerDownload';
import { version } from './package.json';
import { DEFAULT_LANGUAGE, LANGUAGES } from './src/constants/languages';
import { COLORS } from './src/constants/theme';

const APPLICATION_ID = 'app.areole.ledger';

/** The development variant differs only in having network access, which Metro requires. */
const isDevelopment = process.env.APP_VARIANT === 'development';

assertBuildEnvironment(process.env);

const config: ExpoConfig = {
  name: 'Areole',
  slug: 'areole',
  scheme: 'areole',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.primary,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: PERMISSION_TEXTS[language] }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSPhotoLibraryAddUsageDescription:
        PERMISSION_TEXTS[DEFAULT_LANGUAGE].NSPhotoLibraryAddUsageDescription,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: COLORS.light.primary,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      ...UNUSED_MAVEN_PERMISSIONS,
      ...(isDevelopment ? [] : ['android.permission.INTERNET']),
    ],
  },
  extra: { privacyPolicyUrl: process.env.PRIVACY_POLICY_URL },
  plugins: [
    // An app built with Xcode 27 asserts at launch without it. SDK 58 makes it the default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS[DEFAULT_LANGUAGE].NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Leaves ML Kit out. On Android this also needs `buildFromSource` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS[DEFAULT_LANGUAGE].NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS[DEFAULT_LANGUAGE].NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.dark.background },
      },
    ],
  ],
};

const reducedConfig = withoutScannerDownload(withoutPushEntitlement(config));

export default withAndroidAccentColor(withAndroidMainActivity(reducedConfig), {
  light: COLORS.light.primary,
  dark: COLORS.dark.primary,
});
