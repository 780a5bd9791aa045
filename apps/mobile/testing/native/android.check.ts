import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

import * as zhHans from '../../src/i18n/zh-Hans/common';
import * as zhHant from '../../src/i18n/zh-Hant/common';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { setUpNativeProject } from './prebuild';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const RESOURCES_PATH = 'android/app/src/main/res';

const project = setUpNativeProject('android');
const appManifestPath = project.resolvePath(`android/app/${MANIFEST_PATH}`);

function listLibraryManifestPaths() {
  const { modules } = project.runAutolinking('resolve');
  const { dependencies, reactNativePath } = project.runAutolinking('react-native-config');
  const sourceDirectories = [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap((module) => module.projects).map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return sourceDirectories
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter(existsSync);
}

async function readPermissions(manifestPath) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => manifest[tagName] ?? [])
    .map((element) => element.$);
}

it('requests exactly these permissions, those of linked libraries included', async () => {
  const manifestPaths = [appManifestPath, ...listLibraryManifestPaths()];
  const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
  const names = new Set(permissions.map((permission) => permission['android:name']));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
  }

  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('requests storage access only up to Android 12', async () => {
  expect(await readPermissions(appManifestPath)).toContainEqual(
    expect.objectContaining({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '32',
    }),
  );
});

it('opens CSV, TSV and plain text content', async () => {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath);
  const filters = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)['intent-filter'];

  expect(filters).toContainEqual(
    expect.objectContaining({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
      data: expect.arrayContaining([
        { $: { 'android:scheme': 'content' } },
        { $: { 'android:mimeType': 'text/csv' } },
        { $: { 'android:mimeType': 'text/tab-separated-values' } },
        { $: { 'android:mimeType': 'text/plain' } },
      ]),
    }),
  );
});

it.each([
  ['values-b+zh+Hans', zhHans.common.appName],
  ['values-b+zh+Hant', zhHant.common.appName],
])('has its name in %s', (directoryName, appName) => {
  expect(project.readText(`${RESOURCES_PATH}/${directoryName}/strings.xml`)).toContain(
    `<string name="app_name">"${appName}"</string>`,
  );
});

it.each([
  ['values', 'splashscreen_background', LIGHT_COLORS.background],
  ['values-night', 'splashscreen_background', DARK_COLORS.background],
  ['values', 'notification_icon_color', LIGHT_COLORS.primary],
])('takes %s/%s from the theme', (directoryName, colorName, expected) => {
  expect(project.readText(`${RESOURCES_PATH}/${directoryName}/colors.xml`)).toContain(
    `<color name="${colorName}">${expected}</color>`,
  );
});

it('excludes no file from the transfer to a new phone', async () => {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath);
  const attributes = Object.entries(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$);

  expect(attributes.filter(([name]) => /backup|dataExtraction/i.test(name))).toEqual([
    ['android:allowBackup', 'true'],
  ]);
});

it('has a notification icon', () => {
  expect(project.hasFile(`${RESOURCES_PATH}/drawable-xxxhdpi/notification_icon.png`)).toBe(true);
});

it('does not link the watch module', () => {
  const { dependencies } = project.runAutolinking('react-native-config');

  expect(Object.keys(dependencies)).not.toContain('react-native-watch-connectivity');
});
