import type { HttpDependencies } from './http-client';
import type { CameraCredentials } from './url-credentials';
import type { StreamSource } from '@/types/camera-capabilities';
import { formatCameraUrl, parseValidCameraUrl } from './camera-url';
import { assertSuccessStatus, isRedirect, sendAuthenticatedRequest } from './http-client';
import { renderUrlTemplate } from './url-credentials';

/** iOS reports the type of an MJPEG stream's first part instead of the multipart type. */
const MJPEG_CONTENT_TYPE_PATTERN = /^(?:multipart\/x-mixed-replace|image\/jpeg)/i;

type StreamRequest = {
  urlTemplate: string;
  credentials: CameraCredentials;
  signal: AbortSignal;
};

/**
 * Chooses the player and how it gets the login. An HTTP stream's headers are requested first,
 * because the system player reports no status code and can repeat a header across a redirect.
 */
export async function resolveStreamSource(dependencies: HttpDependencies, { urlTemplate, credentials, signal }: StreamRequest): Promise<StreamSource> {
  const url = renderUrlTemplate(urlTemplate, credentials);
  const parsedUrl = parseValidCameraUrl(url);
  const urlWithLogin = formatCameraUrl({ ...parsedUrl, username: credentials.username, password: credentials.password });
  const vlcSource: StreamSource = { player: 'vlc', url: urlWithLogin, headers: {} };
  if (parsedUrl.scheme === 'rtsp') {
    return vlcSource;
  }

  const response = await sendAuthenticatedRequest(dependencies, { method: 'GET', url, maxByteCount: 0, signal }, credentials);
  const { authorization, headers } = response;
  if (isRedirect(response) && authorization === undefined) {
    return { player: 'system', url, headers: {} };
  }
  assertSuccessStatus(response);
  if (authorization?.startsWith('Digest') || MJPEG_CONTENT_TYPE_PATTERN.test(headers.get('Content-Type') ?? '')) {
    return vlcSource;
  }
  return { player: 'system', url, headers: authorization === undefined ? {} : { Authorization: authorization } };
}
