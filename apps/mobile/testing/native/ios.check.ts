import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { version } from '../../package.json';
import * as zhHans from '../../src/i18n/zh-Hans/common';
import * as zhHant from '../../src/i18n/zh-Hant/common';
import { setUpNativeProject } from './prebuild';

const project = setUpNativeProject('ios');

function readPlist(fileName) {
  return plist.parse(project.readText(`ios/Wakaba/${fileName}`));
}

function readXcodeProject() {
  return IOSConfig.XcodeUtils.getPbxproj(project.resolvePath('.'));
}

describe('phone app', () => {
  it('asks for add-only photo access and nothing else', () => {
    const keys = Object.keys(readPlist('Info.plist'));

    expect(
      keys.filter((key) => /UsageDescription|BackgroundModes|QueriesSchemes/.test(key)),
    ).toEqual(['NSPhotoLibraryAddUsageDescription']);
  });

  it('has no entitlement', () => {
    expect(Object.keys(readPlist('Wakaba.entitlements'))).toEqual([]);
  });

  it('receives a copy of CSV, TSV and plain text files', () => {
    expect(readPlist('Info.plist')).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          LSItemContentTypes: [
            'public.comma-separated-values-text',
            'public.tab-separated-values-text',
            'public.plain-text',
          ],
        },
      ],
    });
  });

  it.each([
    ['zh-Hans', zhHans.common.appName, '相册'],
    ['zh-Hant', zhHant.common.appName, '相簿'],
  ])('has its name and permission text in %s', (locale, appName, albumTerm) => {
    const strings = project.readText(`ios/Wakaba/Supporting/${locale}.lproj/InfoPlist.strings`);

    expect(strings).toContain(`CFBundleDisplayName = "${appName}";`);
    expect(strings).toMatch(new RegExp(`NSPhotoLibraryAddUsageDescription = ".*${albumTerm}`));
  });

  it('links the billing module', () => {
    const pods = project.runAutolinking('resolve').modules.flatMap((module) => module.pods);

    expect(pods.map((pod) => pod.podName)).toContain('StoreBilling');
  });

  it('links the watch module', () => {
    const { dependencies } = project.runAutolinking('react-native-config');

    expect(Object.keys(dependencies)).toContain('react-native-watch-connectivity');
  });

  it("builds no pod as a framework, which would shadow Apple's WatchConnectivity", () => {
    expect(project.readText('ios/Podfile.properties.json')).not.toContain('ios.useFrameworks');
  });
});

describe('watch target', () => {
  it('is a watchOS companion with the version, build number and team of the phone app', () => {
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      readXcodeProject(),
      { targetName: 'WakabaWatch', buildConfiguration: 'Release' },
    );

    expect(buildSettings).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: 'app.wakaba.notebook.watchkitapp',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.wakaba.notebook',
      MARKETING_VERSION: version,
      CURRENT_PROJECT_VERSION: Number(readPlist('Info.plist').CFBundleVersion),
      DEVELOPMENT_TEAM: 'ABCDE12345',
    });
  });

  it('is embedded in the phone app', () => {
    const xcodeProject = readXcodeProject();
    const copyPhases = xcodeProject.hash.project.objects.PBXCopyFilesBuildPhase;
    const copiedFiles = xcodeProject
      .pbxTargetByName('Wakaba')
      .buildPhases.flatMap((phase) => copyPhases[phase.value]?.files ?? []);

    expect(copiedFiles).toMatchObject([{ comment: 'WakabaWatch.app in Embed Watch Content' }]);
  });

  it('builds the sources in targets/watch', () => {
    const target = readXcodeProject().pbxTargetByName('WakabaWatch');

    expect(target.fileSystemSynchronizedGroups).toMatchObject([{ comment: 'watch' }]);
  });

  it.each([
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'logo.imageset/1x.png',
    '$accent.colorset/Contents.json',
  ])('has the asset %s', (assetPath) => {
    expect(project.hasFile(`targets/watch/Assets.xcassets/${assetPath}`)).toBe(true);
  });
});
