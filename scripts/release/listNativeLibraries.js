import fs from 'node:fs';
import packageJson from '../../package.json';
import nativeConfig from '../../react-native.config';

function hasNativeCode(packageName, platform) {
  return fs
    .readdirSync(`node_modules/${packageName}`)
    .some(fileName =>
      platform === 'ios'
        ? fileName.endsWith('.podspec')
        : fileName === 'android',
    );
}

function isDisabled(packageName, platform) {
  return nativeConfig.dependencies[packageName]?.platforms[platform] === null;
}

/** Lists the dependencies, other than React Native, whose native code is built on `platform`. */
export function listNativeLibraries(platform) {
  return Object.keys(packageJson.dependencies).filter(
    name =>
      name !== 'react-native' &&
      hasNativeCode(name, platform) &&
      !isDisabled(name, platform),
  );
}
