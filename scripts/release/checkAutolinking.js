import fs from 'node:fs';
import path from 'node:path';
import { listNativeLibraries } from './listNativeLibraries';
import { runCli } from './runCli';

/** Throws unless every native library is linked on each platform where it is not disabled. */
export function checkAutolinking(platforms, outputDirectory) {
  const configText = runCli('config');
  fs.writeFileSync(path.join(outputDirectory, 'autolinking.json'), configText);
  const { dependencies } = JSON.parse(configText);

  for (const platform of platforms) {
    const libraryNames = listNativeLibraries(platform);
    const unlinkedNames = libraryNames.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Libraries not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
      );
    }
    console.log(`${platform}: ${libraryNames.length} libraries autolinked`);
  }
}
