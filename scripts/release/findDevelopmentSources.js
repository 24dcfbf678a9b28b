import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = [
  'dev',
  '__tests__',
  'scripts',
  'node_modules/react-dom',
  'node_modules/react-native-web',
];

/**
 * Lists the modules of a bundle that must not ship.
 * @param {string[]} sourcePaths The `sources` of the bundle's source map.
 * @returns {string[]} Paths relative to projectRoot.
 */
export function findDevelopmentSources(sourcePaths, projectRoot) {
  return sourcePaths
    .map(sourcePath =>
      path.relative(projectRoot, path.resolve(projectRoot, sourcePath)),
    )
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        relativePath.startsWith(path.join(directory, path.sep)),
      ),
    );
}
