import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves the reachability check on loopback. It drops connections while isOffline() is true. */
export async function startStoreServer({ isOffline }) {
  const server = createServer((request, response) => {
    if (isOffline()) {
      request.socket.destroy();
    } else {
      // An error status still proves that the host is reachable.
      response.writeHead(404, { Connection: 'close' }).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => once(server.close(), 'close'),
  };
}
