import { Buffer } from 'node:buffer';
import { createFakeCamera } from '@@/dev/camera-server/fake-camera';
import { createFakeNetwork } from '@@/dev/camera-server/fake-network';
import { createFakeCryptography } from '@@/dev/fakes/fake-cryptography';
import { TEST_CAMERA_LOGIN } from '@@/dev/test-logins';
import { DAY_MS } from '@@/tests/support/clock';
import { fetchOnvifCamera } from './onvif-client';
import { createSecurityHeader } from './soap';

const EXPECTED_CAMERA = {
  streamUrl: 'http://127.0.0.7:8000/video.mp4',
  snapshotUrl: 'http://127.0.0.7:8000/snapshot.jpg?channel=1&size=full',
  modelName: 'Acme Porch 200',
};

function fetchCamera(handleRequest, login = TEST_CAMERA_LOGIN) {
  const { fetch } = createFakeNetwork({ '127.0.0.7': { ports: { 8000: handleRequest } }, '127.0.0.99': { ports: {} } });
  return fetchOnvifCamera({ fetch, cryptography: createFakeCryptography() }, { host: '127.0.0.7', port: 8000 }, login);
}

function overrideOperation(operationName: string, response) {
  const handleRequest = createFakeCamera();
  return request => request.body.includes(`<${operationName} `) ? response : handleRequest(request);
}

it('matches the UsernameToken test vector', async () => {
  const cryptography = { ...createFakeCryptography(), getRandomBytes: () => Buffer.from('LKqI6G/AikKCQrN0zqZFlg==', 'base64') };

  expect(await createSecurityHeader(cryptography, { username: 'user', password: 'userpassword' }, Date.parse('2010-09-16T07:50:45Z')))
    .toContain('>tuOSpGlFlIXsozq4HFNeeGeFLEI=</Password>');
});

it('returns the URLs with the chosen host instead of the advertised one', async () => {
  expect(await fetchCamera(createFakeCamera())).toEqual(EXPECTED_CAMERA);
});

it('logs in to a camera whose clock is wrong', async () => {
  expect(await fetchCamera(createFakeCamera({ clockOffsetMs: -400 * DAY_MS }))).toEqual(EXPECTED_CAMERA);
});

it('logs in to a camera that requires HTTP Digest', async () => {
  expect(await fetchCamera(createFakeCamera({ onvifAuthentication: 'digest' }))).toEqual(EXPECTED_CAMERA);
});

it('logs in to a camera that protects its clock', async () => {
  expect(await fetchCamera(overrideOperation('GetSystemDateAndTime', { status: 401 }))).toEqual(EXPECTED_CAMERA);
});

it('keeps markup and non-ASCII letters in a login as text', async () => {
  const login = { username: '</Username>&"ü', password: '<&"@#%é' };

  expect(await fetchCamera(createFakeCamera({ login }), login)).toEqual(EXPECTED_CAMERA);
});

it('accepts a single media profile', async () => {
  const body = '<Envelope><Body><GetProfilesResponse><Profiles token="000"/></GetProfilesResponse></Body></Envelope>';

  expect(await fetchCamera(overrideOperation('GetProfiles', { status: 200, body }))).toEqual(EXPECTED_CAMERA);
});

it('accepts a camera without a snapshot URL', async () => {
  expect(await fetchCamera(overrideOperation('GetSnapshotUri', { status: 500 }))).toEqual({ ...EXPECTED_CAMERA, snapshotUrl: null });
});

it.each(['usernameToken', 'digest'])('reports a wrong password with %s authentication', async (onvifAuthentication) => {
  await expect(fetchCamera(createFakeCamera({ onvifAuthentication }), { username: 'viewer', password: 'wrong' })).rejects.toMatchObject({ failure: 'login' });
});

it.each([
  ['an empty', ''],
  ['an HTML', '<html><body>Log in</body></html>'],
  ['a truncated', '<s:Envelope><s:Body><GetProfilesResponse><Profiles tok'],
  ['a binary', Uint8Array.of(0xFF, 0x00, 0x3C, 0xFE)],
  ['a deeply nested', '<a>'.repeat(100_000)],
  ['an oversized', 'a'.repeat(600_000)],
  ['an entity-declaring', '<!DOCTYPE a [<!ENTITY b "c">]><Envelope><Body><GetProfilesResponse><Profiles token="&b;"/></GetProfilesResponse></Body></Envelope>'],
])('rejects %s response', async (_, body) => {
  await expect(fetchCamera(overrideOperation('GetProfiles', { status: 200, body }))).rejects.toMatchObject({ failure: 'invalidResponse' });
});

it('times out on a response that never ends', async () => {
  const result = fetchCamera(overrideOperation('GetProfiles', { status: 200, body: '<Envelope>', isStalled: true })).catch(error => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({ failure: 'timeout' });
});
