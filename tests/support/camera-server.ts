import { once } from 'node:events';
import { createCameraServer } from '../../dev/camera-server/camera-server';

const servers = [];

beforeEach(() => {
  jest.useRealTimers();
});

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** Serves `handleRequest` on an ephemeral loopback port until the test ends. */
export async function startCameraServer(handleRequest) {
  const server = createCameraServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  const { port } = server.address();
  return { server, port, origin: `http://127.0.0.1:${port}` };
}
