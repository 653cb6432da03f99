import type { Login } from '@/lib/camera/http-authentication';

export type FakeCameraOptions = {
  login: Login;
  /** The camera's clock minus the real time. */
  clockOffsetMs: number;
  onvifAuthentication: 'usernameToken' | 'digest';
};

export type CameraRequest = {
  method: string;
  url: URL;
  /** The names are in lower case. */
  headers: { authorization?: string; range?: string };
  body: string;
};

export type CameraResponse = {
  status: number;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
  /** Keeps the connection open after `body`, without sending more. */
  isStalled?: boolean;
};

export type RequestHandler = (request: CameraRequest) => CameraResponse;
