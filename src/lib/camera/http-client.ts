import type { Login } from './http-authentication';
import type { Capabilities } from '@/types/capabilities';
import { concatenateBytes } from '@/lib/byte-encoding';
import { CameraError } from './camera-error';
import { createAuthorization, selectChallenge } from './http-authentication';

const DEFAULT_TIMEOUT_MS = 10_000;

export type HttpDependencies = Pick<Capabilities, 'fetch' | 'cryptography'>;

export type RequestLimits = {
  /** Covers the whole exchange, including the body. */
  timeoutMs?: number;
  signal?: AbortSignal;
};

export type HttpRequest = RequestLimits & {
  method: 'GET' | 'POST';
  url: string;
  headers?: Record<string, string>;
  body?: string;
  /** 0 leaves the body unread. */
  maxByteCount: number;
};

export type HttpResponse = {
  status: number;
  headers: Headers;
  body: Uint8Array;
  /** The Authorization header of the request, if it answered a challenge. */
  authorization?: string;
};

async function readBody(response: Response, maxByteCount: number): Promise<Uint8Array> {
  if (maxByteCount === 0 || !response.body) {
    return new Uint8Array();
  }
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    byteCount += result.value.length;
    if (byteCount > maxByteCount) {
      throw new CameraError('invalidResponse', `Response body exceeds maxByteCount ${maxByteCount}`);
    }
  }
  return concatenateBytes(chunks);
}

/** Sends one request and follows no redirect, so that credentials cannot reach another host. Throws only CameraError. */
export async function sendRequest({ fetch }: HttpDependencies, request: HttpRequest): Promise<HttpResponse> {
  const { method, url, headers, body, maxByteCount, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      // Both platforms cache responses on disk, with the URL as the key.
      headers: { ...headers, 'Cache-Control': 'no-cache, no-store' },
      body,
      redirect: 'manual',
      credentials: 'omit',
      signal: request.signal ? AbortSignal.any([request.signal, controller.signal]) : controller.signal,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response, maxByteCount) };
  }
  catch (error) {
    if (error instanceof CameraError) {
      throw error;
    }
    // Expo's fetch has no error codes, and its messages are localized on iOS.
    throw controller.signal.aborted
      ? new CameraError('timeout', `No complete response within timeoutMs ${timeoutMs}`)
      : new CameraError('connection', `fetch rejected before timeoutMs ${timeoutMs}`);
  }
  finally {
    clearTimeout(timer);
    // Closes the connection if the body is unread, since native code would buffer it without a limit.
    controller.abort();
  }
}

/** Answers a Basic or Digest challenge once. There is no further attempt, because cameras lock an account after a few failures. */
export async function sendAuthenticatedRequest(dependencies: HttpDependencies, request: HttpRequest, login: Login): Promise<HttpResponse> {
  const response = await sendRequest(dependencies, request);
  const challenge = response.status === 401 ? selectChallenge(response.headers.get('WWW-Authenticate')) : null;
  if (!challenge || (login.username === '' && login.password === '')) {
    return response;
  }
  const authorization = await createAuthorization(dependencies.cryptography, { challenge, login, method: request.method, url: request.url });
  return { ...await sendRequest(dependencies, { ...request, headers: { ...request.headers, Authorization: authorization } }), authorization };
}

export function isRedirect({ status }: HttpResponse): boolean {
  return status >= 300 && status < 400;
}

export function assertSuccessStatus(response: HttpResponse): void {
  const { status } = response;
  const message = `Expected a 2xx status, received ${status}`;
  if (status === 401 || status === 403) {
    throw new CameraError('login', message);
  }
  if (status === 404) {
    throw new CameraError('notFound', message);
  }
  if (status < 200 || status >= 300) {
    throw new CameraError(isRedirect(response) ? 'redirect' : 'invalidResponse', message);
  }
}
