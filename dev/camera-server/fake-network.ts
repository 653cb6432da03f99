import type { CameraRequest, CameraResponse, RequestHandler } from './camera-types';
import type { CameraCapabilities } from '@/types/camera-capabilities';
import { Buffer } from 'node:buffer';
import { ReadableStream } from 'node:stream/web';

type FakeHost = {
  /** The handler of each open port. */
  ports: Record<number, RequestHandler>;
  /** Ports that a firewall drops. Every other closed port refuses the connection. */
  filteredPorts?: number[];
  latencyMs?: number;
};

type FakeNetwork = Pick<CameraCapabilities, 'fetch'> & {
  /** Every request, answered or not, oldest first. */
  requests: CameraRequest[];
};

function waitUnlessAborted(delayMs: number, signal: RequestInit['signal']): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('fetch failed: aborted'));
    signal?.addEventListener('abort', rejectAsAborted);
    if (signal?.aborted) {
      rejectAsAborted();
    }
    else if (delayMs === 0) {
      resolve();
    }
    else if (delayMs !== Infinity) {
      setTimeout(resolve, delayMs);
    }
  });
}

/** Has only the members that the app reads, because React Native's `Response` class has no body stream. */
function createResponse({ status, headers, body = '', isStalled }: CameraResponse, signal: RequestInit['signal']): Response {
  const stream = new ReadableStream({
    start(controller) {
      controller.enqueue(Buffer.from(body));
      if (isStalled) {
        waitUnlessAborted(Infinity, signal).catch(error => controller.error(error));
      }
      else {
        controller.close();
      }
    },
  });
  return { status, headers: new Headers(headers), body: stream } as Response;
}

/** A network without sockets, for tests with fake timers. An address that is not in `hosts` never answers. */
export function createFakeNetwork(hosts: Record<string, FakeHost>): FakeNetwork {
  const requests: CameraRequest[] = [];

  async function fetch(url: string, { method = 'GET', headers, body = '', signal }: RequestInit): Promise<Response> {
    const request = { method, url: new URL(url), headers: Object.fromEntries(new Headers(headers)), body: String(body) };
    requests.push(request);
    const host = hosts[request.url.hostname];
    const port = Number(request.url.port || 80);
    const isSilent = !host || host.filteredPorts?.includes(port);
    await waitUnlessAborted(isSilent ? Infinity : host.latencyMs ?? 0, signal);

    const handleRequest = host?.ports[port];
    if (!handleRequest) {
      throw new TypeError('fetch failed: connection refused');
    }
    return createResponse(handleRequest(request), signal);
  }

  return { fetch, requests };
}
