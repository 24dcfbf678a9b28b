import { execFileSync } from 'node:child_process';

const CLI_PATH = 'node_modules/react-native/cli.js';

/** Runs a `react-native` command and returns its standard output. Throws if it fails. */
export function runCli(...commandArguments) {
  return execFileSync(process.execPath, [CLI_PATH, ...commandArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
