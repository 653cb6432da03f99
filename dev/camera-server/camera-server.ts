import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { CameraResponse, RequestHandler } from './camera-types';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** The dev entry in a browser has another origin. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Cache-Control, Content-Type',
  'Access-Control-Expose-Headers': 'WWW-Authenticate',
};
const CORS_PREFLIGHT_RESPONSE: CameraResponse = { status: 204 };

export function createCameraServer(handleRequest: RequestHandler): Server {
  async function sendResponse(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', headers } = request;
    const url = new URL(request.url ?? '/', `http://${headers.host}`);
    const result = method === 'OPTIONS' ? CORS_PREFLIGHT_RESPONSE : handleRequest({ method, url, headers, body: await readText(request) });

    response.statusCode = result.status;
    response.setHeaders(new Map(Object.entries({ ...CORS_HEADERS, ...result.headers })));
    if (result.isStalled) {
      response.write(result.body ?? '');
    }
    else {
      response.end(result.body);
    }
  }

  return createServer((request, response) => void sendResponse(request, response).catch(() => response.destroy()));
}
