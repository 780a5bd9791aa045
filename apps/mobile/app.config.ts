import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { z } from 'zod';

import blockedPermissions from './blocked-permissions.json';
import { version } from './package.json';

const APP_ID = 'app.wakaba.notebook';
const IMAGES = './assets/images';

// Tokens of src/theme/colors.ts. Expo does not transpile the files that this one imports.
const PRIMARY_COLOR = '#1F7A80';
const LIGHT_BACKGROUND_COLOR = '#F4F8F9';
const DARK_BACKGROUND_COLOR = '#0B171C';

/** Android's file providers disagree about the type of a CSV file. */
const WORD_LIST_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'text/tab-separated-values',
  'text/plain',
];

const NATIVE_TEXT = {
  'zh-Hans': { appName: '若叶单词本', savePhotos: '用于把单词卡片和分享海报保存到相册。' },
  'zh-Hant': { appName: '若葉單字本', savePhotos: '用於將單字卡和分享海報儲存到相簿。' },
};

const { APPLE_TEAM_ID, BUILD_NUMBER } = z
  .object({
    APPLE_TEAM_ID: z.string().optional(),
    BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  })
  .parse(process.env);

function buildLocale({ appName, savePhotos }: (typeof NATIVE_TEXT)['zh-Hans']) {
  return {
    ios: { CFBundleDisplayName: appName, NSPhotoLibraryAddUsageDescription: savePhotos },
    android: { app_name: appName },
  };
}

/** expo-notifications always adds the push entitlement. Local reminders do not need it. */
const withoutPushEntitlement: ConfigPlugin = (expoConfig) =>
  withEntitlementsPlist(expoConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const config: ExpoConfig = {
  // Names the Xcode and Gradle projects. Learners see the names in `locales`.
  name: 'Wakaba',
  slug: 'wakaba',
  scheme: 'wakaba',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGES}/icon.png`,
  primaryColor: PRIMARY_COLOR,
  locales: {
    'zh-Hans': buildLocale(NATIVE_TEXT['zh-Hans']),
    'zh-Hant': buildLocale(NATIVE_TEXT['zh-Hant']),
  },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'zh-Hans',
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Word list',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            'public.comma-separated-values-text',
            'public.tab-separated-values-text',
            'public.plain-text',
          ],
        },
      ],
      // The system hands over a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      // The backup account's address, and the backups themselves.
      NSPrivacyCollectedDataTypes: ['EmailAddress', 'OtherUserContent'].map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/adaptive-icon.png`,
      monochromeImage: `${IMAGES}/monochrome-icon.png`,
      backgroundColor: LIGHT_BACKGROUND_COLOR,
    },
    blockedPermissions: Object.values(blockedPermissions).flat(),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // A `file` URI would need the permission to read shared storage.
        data: [{ scheme: 'content' }, ...WORD_LIST_MIME_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    ['expo-localization', { supportedLocales: { ios: Object.keys(NATIVE_TEXT) } }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: NATIVE_TEXT['zh-Hans'].savePhotos,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: `${IMAGES}/notification-icon.png`, color: PRIMARY_COLOR }],
    // The plugin's own backup rules would leave the library out of a move to a new phone.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGES}/splash-icon.png`,
        imageWidth: 140,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: `${IMAGES}/splash-icon.png`, backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
};

export default withoutPushEntitlement(config);
