import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { ASSETS_DIRECTORY, ROOT_DIRECTORY } from '../../../scripts/paths';
import identifiers from '../../../src/identifiers.json';
import { copyProject, createTemporaryDirectory, runPackageCommand } from './projectCopy';

const { Target, XcodeUtils } = IOSConfig;

const TEAM_ID = 'TESTTEAM01';
const APP_TARGET = 'Pimdai';
const KEYBOARD_TARGET = 'PimdaiKeyboard';
const EXTENSION_PATH = '../modules/keyboard/ios/Extension';

const directory = createTemporaryDirectory();
const brokenProjectDirectory = createTemporaryDirectory();
let project: ReturnType<typeof XcodeUtils.getPbxproj>;

function runPrebuild(projectDirectory: string) {
  const command = ['expo', 'prebuild', '--platform', 'ios', '--no-install'];
  runPackageCommand(projectDirectory, command, { APPLE_TEAM_ID: TEAM_ID });
}

function readProjectFile(filePath: string) {
  return readFileSync(path.join(directory, 'ios', filePath), 'utf8');
}

function getTarget(targetName: string) {
  return Target.findNativeTargetByName(project, targetName)[1];
}

function getBuildSetting(targetName: string, settingName: string) {
  const configuration = Target.getXCBuildConfigurationFromPbxproj(project, { targetName });
  return XcodeUtils.unquote(String(configuration?.buildSettings[settingName]));
}

function readPlistOfSetting(targetName: string, settingName: string) {
  return plist.parse(readProjectFile(getBuildSetting(targetName, settingName)));
}

function getPhaseFiles(targetName: string, phaseType: string): string[] {
  const phases = project.hash.project.objects[phaseType];
  return getTarget(targetName)
    .buildPhases.flatMap(({ value }: { value: string }) => phases[value]?.files ?? [])
    .map(({ comment }: { comment: string }) => comment.split(' in ')[0]);
}

beforeAll(() => {
  copyProject(directory);
  runPrebuild(directory);
  project = XcodeUtils.getPbxproj(directory);
});

describe('the keyboard target', () => {
  test('is an app extension', () => {
    expect(getTarget(KEYBOARD_TARGET).productType).toContain(
      'com.apple.product-type.app-extension',
    );
  });

  test('is embedded in the app', () => {
    expect(getPhaseFiles(APP_TARGET, 'PBXCopyFilesBuildPhase')).toEqual([
      `${KEYBOARD_TARGET}.appex`,
    ]);
  });

  test('takes its sources and resources from the Extension directory', () => {
    expect(getTarget(KEYBOARD_TARGET)).toMatchObject({
      fileSystemSynchronizedGroups: [{ comment: 'Extension' }],
    });
  });

  test('links JavaScriptCore alone', () => {
    expect(getPhaseFiles(KEYBOARD_TARGET, 'PBXFrameworksBuildPhase')).toEqual([
      'JavaScriptCore.framework',
    ]);
  });

  test("has a bundle id under the app's", () => {
    expect(getBuildSetting(KEYBOARD_TARGET, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      `${getBuildSetting(APP_TARGET, 'PRODUCT_BUNDLE_IDENTIFIER')}.${identifiers.keyboardBundleIdSuffix}`,
    );
  });

  test("has the app's version and build number", () => {
    expect(readPlistOfSetting(APP_TARGET, 'INFOPLIST_FILE')).toMatchObject({
      CFBundleShortVersionString: getBuildSetting(KEYBOARD_TARGET, 'MARKETING_VERSION'),
      CFBundleVersion: getBuildSetting(KEYBOARD_TARGET, 'CURRENT_PROJECT_VERSION'),
    });
  });

  test('declares a Thai, ASCII-capable keyboard that requests full access', () => {
    expect(readPlistOfSetting(KEYBOARD_TARGET, 'INFOPLIST_FILE').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.keyboard-service',
      NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).KeyboardViewController',
      NSExtensionAttributes: {
        IsASCIICapable: true,
        PrefersRightToLeft: false,
        PrimaryLanguage: 'th-TH',
        RequestsOpenAccess: true,
      },
    });
  });
});

describe.each([
  [APP_TARGET, APP_TARGET],
  [KEYBOARD_TARGET, EXTENSION_PATH],
])('the %s target', (targetName, sourcePath) => {
  test('is signed by the team in APPLE_TEAM_ID', () => {
    expect(getBuildSetting(targetName, 'DEVELOPMENT_TEAM')).toBe(TEAM_ID);
  });

  test('runs from iOS 16.4', () => {
    expect(getBuildSetting(targetName, 'IPHONEOS_DEPLOYMENT_TARGET')).toBe('16.4');
  });

  test('has the app group as its only entitlement', () => {
    expect(readPlistOfSetting(targetName, 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      'com.apple.security.application-groups': [identifiers.appGroup],
    });
  });

  test('declares no tracking and no data collection', () => {
    expect(plist.parse(readProjectFile(`${sourcePath}/PrivacyInfo.xcprivacy`))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test('the app uses the scene life cycle that the iOS 27 SDK requires', () => {
  expect(readPlistOfSetting(APP_TARGET, 'INFOPLIST_FILE')).toHaveProperty(
    'UIApplicationSceneManifest',
  );
});

test('the app registers its URL scheme', () => {
  const [urlType] = readPlistOfSetting(APP_TARGET, 'INFOPLIST_FILE').CFBundleURLTypes;

  expect(urlType.CFBundleURLSchemes).toContain(identifiers.urlScheme);
});

test("the scheme's test store sells the unlock as a non-consumable", () => {
  const scheme = readProjectFile(
    `${APP_TARGET}.xcodeproj/xcshareddata/xcschemes/${APP_TARGET}.xcscheme`,
  );
  const reference = /<StoreKitConfigurationFileReference identifier = "(.+)"/.exec(scheme)?.[1];

  expect(JSON.parse(readProjectFile(`${APP_TARGET}.xcworkspace/${reference}`))).toMatchObject({
    products: [{ productID: identifiers.unlockProductId, type: 'NonConsumable' }],
  });
});

test('autolinking finds the pod of the Expo module', () => {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'];

  expect(JSON.parse(runPackageCommand(ROOT_DIRECTORY, command)).modules).toContainEqual(
    expect.objectContaining({ swiftModuleNames: ['PimdaiNative'] }),
  );
});

test("prebuild compiles the extension's assets", () => {
  const assetsDirectory = path.join(directory, path.relative(ROOT_DIRECTORY, ASSETS_DIRECTORY));

  expect(readdirSync(assetsDirectory)).toEqual([
    'fallbackLayout.json',
    'keyboard.js',
    'lexicon.bin',
  ]);
});

test('prebuild fails when the keyboard script does not compile', () => {
  copyProject(brokenProjectDirectory);
  writeFileSync(path.join(brokenProjectDirectory, 'src/keyboard/script/main.ts'), 'export {');

  expect(() => runPrebuild(brokenProjectDirectory)).toThrow('src/keyboard/script/main.ts');
});
