import { UserFacingError } from '@/lib/errors';

export type CameraFailure
  = | 'connection'
    | 'timeout'
    | 'login'
    | 'missingLogin'
    | 'notFound'
    | 'redirect'
    | 'invalidResponse'
    | 'playback'
    | 'stall';

/** `message` never contains a URL, a header or a response body, because each can contain credentials. */
export class CameraError extends UserFacingError {
  constructor(readonly failure: CameraFailure, message: string) {
    super(`camera.failures.${failure}`, message);
  }
}

export function isCameraFailure(error: unknown, ...failures: CameraFailure[]): boolean {
  return error instanceof CameraError && failures.includes(error.failure);
}
