import { DIGEST_CHALLENGE } from '@@/dev/camera-server/digest-verification';
import { createFakeCamera } from '@@/dev/camera-server/fake-camera';
import { createFakeNetwork } from '@@/dev/camera-server/fake-network';
import { scanHosts } from './scanner';
import { listSubnetHosts } from './subnet';

const SMALL_SUBNET = { address: '127.0.0.1', netmask: '255.255.255.240' };
const FULL_SUBNET = { address: '127.0.0.1', netmask: '255.255.255.0' };

function startScan(hosts, subnet = SMALL_SUBNET) {
  const { fetch, requests } = createFakeNetwork(hosts);
  const scan = { requests, controller: new AbortController(), devices: [], percentage: 0 };
  void scanHosts({ fetch }, listSubnetHosts(subnet), {
    signal: scan.controller.signal,
    onDevices: devices => Object.assign(scan, { devices }),
    onProgress: percentage => Object.assign(scan, { percentage }),
  });
  return scan;
}

async function runScan(hosts) {
  const scan = startScan(hosts);
  await jest.runAllTimersAsync();
  return scan;
}

it.each([80, 8000, 8080, 2020, 8899, 888])('finds a camera on port %d', async (port) => {
  const { devices } = await runScan({ '127.0.0.7': { ports: { [port]: createFakeCamera() } } });

  expect(devices).toEqual([{ host: '127.0.0.7', port, kind: 'camera' }]);
});

it('probes the other ports of a refusing host before those of silent hosts', async () => {
  const scan = startScan({ '127.0.0.100': { ports: { 888: createFakeCamera() } } }, FULL_SUBNET);

  await jest.advanceTimersByTimeAsync(1000);

  expect(scan.devices).toEqual([{ host: '127.0.0.100', port: 888, kind: 'camera' }]);
});

it('finds a camera that drops the first probe', async () => {
  const { devices } = await runScan({ '127.0.0.7': { ports: { 2020: createFakeCamera() }, filteredPorts: [80] } });

  expect(devices).toHaveLength(1);
});

it('finds a camera that is too slow for the first probe', async () => {
  const { devices } = await runScan({ '127.0.0.7': { ports: { 80: createFakeCamera() }, latencyMs: 1200 } });

  expect(devices).toHaveLength(1);
});

it('lists a host once, with its ONVIF port', async () => {
  const { devices } = await runScan({ '127.0.0.7': { ports: { 80: () => DIGEST_CHALLENGE, 8000: createFakeCamera(), 888: () => DIGEST_CHALLENGE } } });

  expect(devices).toEqual([{ host: '127.0.0.7', port: 8000, kind: 'camera' }]);
});

it('lists a device that answers with a Digest challenge as a possible camera', async () => {
  const { devices } = await runScan({ '127.0.0.7': { ports: { 80: () => DIGEST_CHALLENGE } } });

  expect(devices).toEqual([{ host: '127.0.0.7', port: 80, kind: 'loginRequired' }]);
});

it.each([
  ['a web page', { status: 200, body: '<html>www.onvif.org</html>' }],
  ['a SOAP fault without ONVIF', { status: 500, body: '<Envelope><Body><Fault/></Body></Envelope>' }],
  ['a response that never ends', { status: 200, isStalled: true }],
])('ignores a host that sends %s', async (_, response) => {
  expect(await runScan({ '127.0.0.7': { ports: { 80: () => response } } })).toMatchObject({ devices: [], percentage: 100 });
});

it('runs 60 probes at a time', async () => {
  const { requests } = startScan({}, FULL_SUBNET);

  await jest.advanceTimersByTimeAsync(100);

  expect(requests).toHaveLength(60);
});

it('sends no probe after it is aborted', async () => {
  const { requests, controller } = startScan({}, FULL_SUBNET);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(requests).toHaveLength(60);
});
