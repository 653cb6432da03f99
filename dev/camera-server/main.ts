import { FAKE_CAMERA_HOST, FAKE_CAMERA_ORIGIN, FAKE_CAMERA_PORT } from './camera-addresses';
import { createCameraServer } from './camera-server';
import { createFakeCamera } from './fake-camera';

const RETRY_INTERVAL_MS = 5000;

const server = createCameraServer(createFakeCamera());

function startListening(): void {
  server.listen(FAKE_CAMERA_PORT, FAKE_CAMERA_HOST);
}

// This process retries instead of exiting, because `npm run dev` stops Expo when it exits.
server.on('error', () => setTimeout(startListening, RETRY_INTERVAL_MS));
server.once('error', error => console.warn(`Fake camera cannot listen on ${FAKE_CAMERA_ORIGIN} (${error.message}). Retrying every ${RETRY_INTERVAL_MS} ms.`));
startListening();
