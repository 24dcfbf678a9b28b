import appJson from '../../app.json';
import { listNativeLibraries } from '../../scripts/release/listNativeLibraries';
import { LANGUAGES } from '../../src/utils/i18n/languages';
import {
  findFiles,
  readText,
  readXml,
} from '../support/native/readNativeFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const appGradleText = readText('android/app/build.gradle');
const activityText = readText(
  `${MAIN_DIRECTORY}/java/app/tintbench/MainActivity.kt`,
);
const libraryDirectories = listNativeLibraries('android').map(
  name => `node_modules/${name}/android`,
);

function readSdkVersion(gradleText, versionName) {
  return Number(
    gradleText.match(new RegExp(`${versionName} *= *(\\d+)`))?.[1] ?? 0,
  );
}

function listMergedPermissions() {
  const declarations = libraryDirectories
    .flatMap(directory =>
      findFiles(`${directory}/src/main`, /^AndroidManifest.*\.xml$/),
    )
    .map(readXml)
    .concat(manifest)
    .flatMap(element => element['uses-permission'] ?? []);
  const removedNames = declarations
    .filter(declaration => declaration['tools:node'] === 'remove')
    .map(declaration => declaration['android:name']);
  const names = new Set(
    declarations.map(declaration => declaration['android:name']),
  );
  return [...names].filter(name => !removedNames.includes(name)).sort();
}

test('requests only the permissions in use after merging library manifests', () => {
  expect(listMergedPermissions()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test.each(['android.hardware.camera', 'android.hardware.camera.autofocus'])(
  'installs on a device without %s',
  featureName => {
    expect(manifest['uses-feature']).toContainEqual({
      'android:name': featureName,
      'android:required': 'false',
    });
  },
);

test.each(['minSdkVersion', 'compileSdkVersion'])(
  '%s satisfies every library',
  versionName => {
    const requiredVersions = libraryDirectories
      .flatMap(directory => findFiles(directory, /^gradle\.properties$/))
      .map(filePath => readSdkVersion(readText(filePath), versionName));

    expect(Math.max(...requiredVersions)).toBeGreaterThan(0);
    expect(
      readSdkVersion(readText('android/build.gradle'), versionName),
    ).toBeGreaterThanOrEqual(Math.max(...requiredVersions));
  },
);

test("declares the app's languages", () => {
  const { locale } = readXml(`${MAIN_DIRECTORY}/res/xml/locales_config.xml`);

  expect(locale.map(element => element['android:name']).sort()).toEqual(
    [...LANGUAGES].sort(),
  );
});

test('keeps a payment sheet open when the launcher icon resumes the app', () => {
  const [activity] = manifest.application[0].activity;

  expect(activity['android:launchMode']).toBe('singleTop');
});

test('starts the component named in app.json', () => {
  expect(activityText).toContain(
    `getMainComponentName(): String = "${appJson.name}"`,
  );
});

test('installs the fragment factory of react-native-screens before super.onCreate', () => {
  expect(activityText).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('signs no build type with the debug key explicitly', () => {
  expect(appGradleText.match(/signingConfig signingConfigs\.\w+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
});

test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
  'reads the release %s from the environment',
  propertyName => {
    expect(appGradleText).toMatch(
      new RegExp(`${propertyName} (file\\()?System\\.getenv`),
    );
  },
);

test('defines every resource that the manifest and resources refer to', () => {
  const resourcePaths = findFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/);
  const xmlText = findFiles(MAIN_DIRECTORY, /\.xml$/)
    .map(readText)
    .join('');
  const definedNames = [
    ...resourcePaths.map(filePath =>
      filePath.match(/res\/([a-z]+)[^/]*\/(\w+)/),
    ),
    ...xmlText.matchAll(/<(\w+) name="(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
  // AppCompat defines the resources whose names start with abc_.
  const referencedNames = [
    ...xmlText.matchAll(/["> ]@(\w+\/(?!abc_)\w+)/g),
  ].map(([, name]) => name);

  expect(referencedNames).toContain('mipmap/ic_launcher_monochrome');
  expect(definedNames).toEqual(expect.arrayContaining(referencedNames));
});
