// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

import { darkTheme, lightTheme } from './src/constants/theme';

interface AppVariant {
  name: string;
  slug: string;
  applicationId: string;
  /** Relative to the Expo project that uses the config. */
  assetsDirectory: string;
}

function assertSetting(name: string): void {
  if (!process.env[name]) {
    throw new Error(`Missing setting ${name}: see frontend/.env.example`);
  }
}

/** A build without its Maps key crashes on the first map. Bundling JavaScript needs no key. */
function withRequiredMapsKeys(config: ExpoConfig): ExpoConfig {
  const androidConfig = withAndroidManifest(config, (modConfig) => {
    assertSetting('GOOGLE_MAPS_ANDROID_API_KEY');
    return modConfig;
  });
  return withInfoPlist(androidConfig, (modConfig) => {
    assertSetting('GOOGLE_MAPS_IOS_API_KEY');
    return modConfig;
  });
}

export function createAppConfig({
  name,
  slug,
  applicationId,
  assetsDirectory,
}: AppVariant): ExpoConfig {
  const notificationIcon = `${assetsDirectory}/notification-icon.png`;
  const splashIcon = `${assetsDirectory}/splash-icon.png`;
  return withRequiredMapsKeys({
    name,
    slug,
    scheme: slug,
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
    android: {
      package: applicationId,
      // A backup would copy the sign-in token and the pickup code off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: lightTheme.colors.brand,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: splashIcon,
          imageWidth: 160,
          backgroundColor: lightTheme.colors.brand,
          dark: { image: splashIcon, backgroundColor: darkTheme.colors.background },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Farelane uses your location to set your pickup point, and to show riders where their car is while you drive a trip.',
          // Tracking starts while the app is open, so "While using the app" is enough.
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: notificationIcon,
        },
      ],
      ['expo-notifications', { icon: notificationIcon, color: lightTheme.colors.brand }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
    ],
  });
}

export default () =>
  createAppConfig({
    name: 'Farelane',
    slug: 'farelane',
    applicationId: 'com.farelane.app',
    assetsDirectory: './assets',
  });
