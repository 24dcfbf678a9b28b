const path = require('node:path');
const Metro = require('metro');

// The server exposes project files under /assets/, so it listens on loopback only.
const HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;

async function servePreview() {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const { httpServer } = await Metro.runServer(
    Metro.mergeConfig(config, { server: { port } }),
    { host: HOST },
  );
  const url = `http://${HOST}:${httpServer.address().port}/`;
  console.log(`Tintbench preview: ${url}`);
  process.send?.(url);
}

servePreview();
