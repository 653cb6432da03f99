import type { HttpDependencies } from './http-client';
import type { CameraCredentials } from './url-credentials';
import { CameraError } from './camera-error';
import { assertSuccessStatus, sendAuthenticatedRequest } from './http-client';
import { renderUrlTemplate } from './url-credentials';

const MAX_IMAGE_BYTE_COUNT = 10_000_000;
const IMAGE_FORMATS = [
  { extension: 'jpg', signature: [0xFF, 0xD8, 0xFF] },
  { extension: 'png', signature: [0x89, 0x50, 0x4E, 0x47] },
];

export type SnapshotImage = {
  bytes: Uint8Array;
  extension: string;
};

/** Checks the content, because cameras send their login page with status 200. */
export function parseSnapshotImage(bytes: Uint8Array): SnapshotImage {
  const format = IMAGE_FORMATS.find(({ signature }) => signature.every((byte, index) => bytes[index] === byte));
  if (!format) {
    throw new CameraError('invalidResponse', 'bytes must start with a JPEG or PNG signature');
  }
  return { bytes, extension: format.extension };
}

export async function fetchSnapshotImage(dependencies: HttpDependencies, urlTemplate: string, credentials: CameraCredentials): Promise<SnapshotImage> {
  const url = renderUrlTemplate(urlTemplate, credentials);
  const response = await sendAuthenticatedRequest(dependencies, { method: 'GET', url, maxByteCount: MAX_IMAGE_BYTE_COUNT }, credentials);
  assertSuccessStatus(response);
  return parseSnapshotImage(response.body);
}
