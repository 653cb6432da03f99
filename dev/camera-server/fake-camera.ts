import type { CameraResponse, FakeCameraOptions, RequestHandler } from './camera-types';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_CAMERA_LOGIN } from '../test-logins';
import { FAKE_CAMERA_PATHS } from './camera-addresses';
import { DIGEST_CHALLENGE, hasValidDigest } from './digest-verification';
import { handleOnvifRequest } from './onvif-service';

const VIDEO_BYTES = readFileSync(path.join(__dirname, 'media/video.mp4'));
export const SNAPSHOT_BYTES = readFileSync(path.join(__dirname, 'media/snapshot.jpg'));

const DEFAULT_OPTIONS: FakeCameraOptions = { login: TEST_CAMERA_LOGIN, clockOffsetMs: 0, onvifAuthentication: 'usernameToken' };

/** AVPlayer plays a file only from a server that supports byte ranges. */
function createVideoResponse(rangeHeader = ''): CameraResponse {
  const headers = { 'Content-Type': 'video/mp4', 'Accept-Ranges': 'bytes' };
  const range = /^bytes=(\d+)-(\d+)?$/.exec(rangeHeader);
  if (!range) {
    return { status: 200, headers, body: VIDEO_BYTES };
  }
  const firstIndex = Number(range[1]);
  const lastIndex = Math.min(Number(range[2] ?? Infinity), VIDEO_BYTES.length - 1);
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${firstIndex}-${lastIndex}/${VIDEO_BYTES.length}` },
    body: VIDEO_BYTES.subarray(firstIndex, lastIndex + 1),
  };
}

/** Returns a camera without a socket. Serve it with `createCameraServer` or `createFakeNetwork`. */
export function createFakeCamera(overrides: Partial<FakeCameraOptions> = {}): RequestHandler {
  const options = { ...DEFAULT_OPTIONS, ...overrides };

  return (request) => {
    switch (request.url.pathname) {
      case '/onvif/device_service':
      case '/onvif/media_service':
        return handleOnvifRequest(request, options);
      case FAKE_CAMERA_PATHS.video:
        return createVideoResponse(request.headers.range);
      case FAKE_CAMERA_PATHS.stalledVideo:
        return { status: 200, headers: { 'Content-Type': 'video/mp4' }, isStalled: true };
      case FAKE_CAMERA_PATHS.snapshot:
        return hasValidDigest(request, options.login) ? { status: 200, headers: { 'Content-Type': 'image/jpeg' }, body: SNAPSHOT_BYTES } : DIGEST_CHALLENGE;
      default:
        return { status: 404 };
    }
  };
}
