import type { HttpDependencies, RequestLimits } from './http-client';
import type { OnvifEndpoint } from './onvif-client';
import { isCameraFailure } from './camera-error';
import { selectChallenge } from './http-authentication';
import { sendRequest } from './http-client';
import { createClockRequest } from './onvif-client';
import { parseSoapBody } from './soap';

export const ONVIF_PORTS = [80, 8000, 8080, 2020, 8899, 888] as const;
/** OkHttp runs at most 64 requests, and queues the rest while their timeouts elapse. */
export const SCAN_CONCURRENCY = 60;
/** Shorter than the 3 s after which Android rejects a request to an absent host, which would look like a refusal. */
export const PROBE_TIMEOUT_MS = 1500;
/** A host that is slower than this is probed again with PROBE_TIMEOUT_MS. */
const FIRST_PROBE_TIMEOUT_MS = 500;

/** `loginRequired` is a Digest challenge without ONVIF content, which a router can send too. */
export type DiscoveredDevice = OnvifEndpoint & { kind: 'camera' | 'loginRequired' };

/** `hostAlive` is a refused connection or an answer that is not ONVIF. */
type ProbeResult = DiscoveredDevice['kind'] | 'hostAlive' | 'timeout';

type Probe = OnvifEndpoint & RequestLimits;

export type ScanObserver = {
  signal: AbortSignal;
  /** Receives every device found so far, one for each host. */
  onDevices: (devices: DiscoveredDevice[]) => void;
  onProgress: (percentage: number) => void;
};

/** Sends no credentials. */
export async function probeEndpoint(dependencies: HttpDependencies, { timeoutMs, signal, ...endpoint }: Probe): Promise<ProbeResult> {
  try {
    const response = await sendRequest(dependencies, { ...createClockRequest(endpoint), timeoutMs, signal });
    // A printer answers with a SOAP fault too, but declares no ONVIF namespace.
    if (new TextDecoder().decode(response.body).includes('www.onvif.org') && parseSoapBody(response)) {
      return 'camera';
    }
    return selectChallenge(response.headers.get('WWW-Authenticate'))?.scheme === 'digest' ? 'loginRequired' : 'hostAlive';
  }
  catch (error) {
    return isCameraFailure(error, 'timeout') ? 'timeout' : 'hostAlive';
  }
}

/**
 * Probes every ONVIF port of `hosts`. Most addresses are unused and cost a timeout on each port, so
 * a short first pass finds the live hosts, whose other ports then take priority.
 */
export async function scanHosts(dependencies: HttpDependencies, hosts: string[], { signal, onDevices, onProgress }: ScanObserver): Promise<void> {
  const queue: Probe[] = [
    ...hosts.map(host => ({ host, port: ONVIF_PORTS[0], timeoutMs: FIRST_PROBE_TIMEOUT_MS })),
    ...ONVIF_PORTS.flatMap(port => hosts.map(host => ({ host, port, timeoutMs: PROBE_TIMEOUT_MS }))),
  ];
  const probeCount = queue.length;
  const liveHosts = new Set<string>();
  const devicesByHost = new Map<string, DiscoveredDevice>();
  let completedCount = 0;

  function dequeueProbe(): Probe | undefined {
    const priorityIndex = queue.findIndex(probe => liveHosts.has(probe.host));
    return queue.splice(Math.max(priorityIndex, 0), 1)[0];
  }

  function recordResult({ host, port }: Probe, result: ProbeResult): void {
    if (result !== 'timeout') {
      liveHosts.add(host);
    }
    if ((result === 'camera' || result === 'loginRequired') && devicesByHost.get(host)?.kind !== 'camera') {
      devicesByHost.set(host, { host, port, kind: result });
      onDevices([...devicesByHost.values()]);
    }
    completedCount += 1;
    onProgress(Math.floor(100 * completedCount / probeCount));
  }

  async function runWorker(): Promise<void> {
    for (let probe = dequeueProbe(); probe; probe = dequeueProbe()) {
      const result = await probeEndpoint(dependencies, { ...probe, signal });
      if (signal.aborted) {
        return;
      }
      recordResult(probe, result);
    }
  }

  await Promise.all(Array.from({ length: SCAN_CONCURRENCY }, runWorker));
}
