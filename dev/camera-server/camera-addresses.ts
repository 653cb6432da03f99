export const FAKE_CAMERA_HOST = '127.0.0.1';
/** One of the ports that the scanner probes. */
export const FAKE_CAMERA_PORT = 8899;
export const FAKE_CAMERA_ORIGIN = `http://${FAKE_CAMERA_HOST}:${FAKE_CAMERA_PORT}`;

export const FAKE_CAMERA_PATHS = {
  video: '/video.mp4',
  stalledVideo: '/stalled.mp4',
  missingVideo: '/missing.mp4',
  snapshot: '/snapshot.jpg',
};
