import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
  withGradleProperties,
} from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.doran.mobile';
const COLORS = { accent: '#ffa41f', darkBackground: '#27272a', lightBackground: '#f4f4f5' };

/** Android's default of 6 MB is too small for the query cache. */
const ASYNC_STORAGE_SIZE_MB = 128;

const IOS_STRINGS = {
  en: {
    CFBundleDisplayName: 'Doran',
    NSMicrophoneUsageDescription:
      'Doran uses the microphone to record your meetings and write their minutes.',
    NSFaceIDUsageDescription: 'Doran uses Face ID to unlock the app.',
  },
  ko: {
    CFBundleDisplayName: '도란',
    NSMicrophoneUsageDescription: '회의를 녹음하고 회의록을 만들려면 마이크가 필요해요.',
    NSFaceIDUsageDescription: '앱 잠금을 풀 때 Face ID를 사용해요.',
  },
};

/** Declared by Expo's native template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const EXCLUDE_DOCUMENTS_FROM_BACKUP_SWIFT = `\
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/** Keeps unsent audio out of iCloud backups. No Expo module sets this attribute. */
function withDocumentsExcludedFromBackup(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_FROM_BACKUP_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'exclude-documents-from-backup',
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
}

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB)
    );
    return gradleConfig;
  });
}

function listPlugins(assetDirectory: string): ExpoConfig['plugins'] {
  return [
    '@react-native-community/datetimepicker',
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    [
      'expo-audio',
      {
        microphonePermission: IOS_STRINGS.en.NSMicrophoneUsageDescription,
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: IOS_STRINGS.en.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-notifications',
      {
        icon: `${assetDirectory}/notification-icon.png`,
        color: COLORS.accent,
        defaultChannel: 'default',
      },
    ],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: COLORS.lightBackground,
        dark: { backgroundColor: COLORS.darkBackground },
      },
    ],
  ];
}

/** `assetDirectory` is relative to the Expo project root that uses the config. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Doran',
    slug: 'doran',
    scheme: 'doran',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    locales: {
      en: { ios: IOS_STRINGS.en, android: { app_name: 'Doran' } },
      ko: { ios: IOS_STRINGS.ko, android: { app_name: '도란' } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      // The storage key never leaves the device, so a restored backup would be unreadable.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: COLORS.darkBackground,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: listPlugins(assetDirectory),
  };
  return withDocumentsExcludedFromBackup(withAsyncStorageSize(config));
}

export default createAppConfig('./assets');
