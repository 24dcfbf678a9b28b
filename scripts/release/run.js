import fs from 'node:fs';
import path from 'node:path';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { runCli } from './runCli';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.resolve('output/release');

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

checkAutolinking(PLATFORMS, OUTPUT_DIRECTORY);

for (const platform of PLATFORMS) {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runCli('codegen', '--platform', platform, '--outputPath', codegenDirectory);
  console.log(`${platform}: codegen passed`);

  checkBundle(platform, OUTPUT_DIRECTORY);
}
