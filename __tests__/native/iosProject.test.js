import fs from 'node:fs';
import path from 'node:path';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import { listNativeLibraries } from '../../scripts/release/listNativeLibraries';
import { LANGUAGES } from '../../src/utils/i18n/languages';
import {
  findFiles,
  readPlist,
  readText,
} from '../support/native/readNativeFiles';
import { readXcodeProject } from '../support/native/readXcodeProject';

const PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const IOS_VERSION_PATTERN =
  /(?::ios\s*=>|ios:|:ios,|ios\.deployment_target\s*=|ios\w*version\s*=|min_ios_version_supported\s+return)\s*["']?(\d+\.\d+)/g;

const project = readXcodeProject();
const infoPlist = readPlist('ios/Tintbench/Info.plist');
const libraryDirectories = listNativeLibraries('ios').map(
  name => `node_modules/${name}`,
);

function listPrivacyCategories(manifestPath) {
  return readPlist(manifestPath).NSPrivacyAccessedAPITypes.map(
    entry => entry.NSPrivacyAccessedAPIType,
  );
}

test('every source and resource of the target exists', () => {
  const filePaths = [...project.sourcePaths, ...project.resourcePaths];

  expect(filePaths.filter(filePath => !fs.existsSync(filePath))).toEqual([]);
});

test('compiles every Swift file', () => {
  expect([...project.sourcePaths].sort()).toEqual(
    findFiles('ios/Tintbench', /\.swift$/).sort(),
  );
});

test('starts the component named in app.json from the declared scene delegate', () => {
  const [{ UISceneDelegateClassName: className }] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(
    readText(`ios/Tintbench/${className.split('.').at(-1)}.swift`),
  ).toContain(`withModuleName: "${appJson.name}"`);
});

test('has the version of package.json in both configurations', () => {
  expect(
    project.targetSettings.map(settings => settings.MARKETING_VERSION),
  ).toEqual([packageJson.version, packageJson.version]);
});

test('has a deployment target that satisfies React Native and every library', () => {
  const requiredVersions = libraryDirectories
    .flatMap(directory => findFiles(directory, /^[^/]+\.podspec$/))
    .concat('node_modules/react-native/scripts/cocoapods/helpers.rb')
    .flatMap(filePath => [...readText(filePath).matchAll(IOS_VERSION_PATTERN)])
    .map(([, version]) => Number(version));
  const targets = project.targetSettings.map(settings =>
    Number(settings.IPHONEOS_DEPLOYMENT_TARGET),
  );

  expect(requiredVersions.length).toBeGreaterThan(0);
  expect(Math.min(...targets)).toBeGreaterThanOrEqual(
    Math.max(...requiredVersions),
  );
});

test('bundles and registers every font', () => {
  const fontPaths = findFiles('assets/fonts', /\.ttf$/).sort();

  expect(project.resourcePaths).toEqual(expect.arrayContaining(fontPaths));
  expect([...infoPlist.UIAppFonts].sort()).toEqual(
    fontPaths.map(fontPath => path.basename(fontPath)),
  );
});

test('has permission prompts for the camera and photos only', () => {
  expect(
    Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(PROMPT_KEYS);
});

describe.each(LANGUAGES)('language %s', language => {
  const stringsPath = `ios/Tintbench/${language}.lproj/InfoPlist.strings`;

  test('is declared and bundled', () => {
    expect(project.knownRegions).toContain(language);
    expect(infoPlist.CFBundleLocalizations).toContain(language);
    expect(project.resourcePaths).toContain(stringsPath);
  });

  test('translates every permission prompt', () => {
    const entries = [
      ...readText(stringsPath).matchAll(/^"(\w+)" = "[^"]+";$/gm),
    ];

    expect(entries.map(([, key]) => key)).toEqual(PROMPT_KEYS);
  });
});

test('bundles a privacy manifest with every API category that a library declares', () => {
  const manifestPath = 'ios/Tintbench/PrivacyInfo.xcprivacy';
  const requiredCategories = [
    'node_modules/react-native',
    ...libraryDirectories,
  ]
    .flatMap(directory => findFiles(directory, /\.xcprivacy$/))
    .flatMap(listPrivacyCategories);

  expect(project.resourcePaths).toContain(manifestPath);
  expect(new Set(listPrivacyCategories(manifestPath))).toEqual(
    new Set(requiredCategories),
  );
});
