// Expo compiles only this file; the hook lets it import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import identifiers from './src/identifiers.json';
import { COLORS } from './src/theme/colors';

/** `CFBundleVersion` of both targets. Never reset it: the legacy-purchase check compares it. */
const BUILD_NUMBER = '1';

/** The last build that was sold as a paid app. Its buyers, and earlier ones, are unlocked. */
const LAST_PAID_BUILD_NUMBER: string | undefined = undefined;

const SPLASH_IMAGE_PATH = './assets/splash-icon.png';

const config: ExpoConfig = {
  name: 'Pimdai',
  slug: packageJson.name,
  version: packageJson.version,
  platforms: ['ios'],
  scheme: identifiers.urlScheme,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    appleTeamId: process.env.APPLE_TEAM_ID,
    bundleIdentifier: identifiers.bundleId,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [identifiers.appGroup] },
    // `pod install` adds the reasons that React Native and the Expo packages declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  extra: { lastPaidBuildNumber: LAST_PAID_BUILD_NUMBER },
  plugins: [
    // An app built with the iOS 27 SDK is terminated at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    ['expo-localization', { supportedLocales: { ios: ['en', 'th'] } }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE_PATH,
        imageWidth: 112,
        backgroundColor: COLORS.light.background,
        dark: { image: SPLASH_IMAGE_PATH, backgroundColor: COLORS.dark.background },
      },
    ],
    './plugins/withKeyboardAssets',
    './plugins/withStoreKitConfiguration',
    ['@bacons/apple-targets', { root: './modules/keyboard/ios' }],
  ],
};

export default config;
