import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_SCRIPT = path.resolve(__dirname, '../../dev/servePreview.js');
const BUNDLE_PATH = 'dev/index.bundle?platform=web&dev=true';

async function forkServer() {
  const server = fork(SERVER_SCRIPT, {
    env: { ...process.env, PORT: '0', NODE_ENV: 'development' },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [url] = await once(server, 'message');
  return { url, stop: () => server.kill() };
}

/**
 * Serves the preview on a free loopback port, or reuses the one at PREVIEW_URL.
 * Resolves to `{url, stop}` once the bundle is built.
 */
export async function startPreview() {
  const preview = process.env.PREVIEW_URL
    ? { url: process.env.PREVIEW_URL, stop() {} }
    : await forkServer();
  const response = await fetch(preview.url + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    preview.stop();
    throw new Error(
      `Preview bundle failed with status ${response.status}: ${body.slice(0, 1000)}`,
    );
  }
  return preview;
}
