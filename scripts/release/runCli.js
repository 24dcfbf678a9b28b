import { spawnSync } from 'node:child_process';

const CLI_PATH = 'node_modules/react-native/cli.js';

/** Runs a `react-native` command and returns its standard output. Throws if it fails. */
export function runCli(...commandArguments) {
  const { status, stdout } = spawnSync(
    process.execPath,
    [CLI_PATH, ...commandArguments],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) {
    throw new Error(
      `react-native ${commandArguments[0]} exited with status ${status}:\n${stdout}`,
    );
  }
  return stdout;
}
