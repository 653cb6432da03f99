import { once } from 'node:events';
import { createFakeCamera } from '@@/dev/camera-server/fake-camera';
import { createFakeCryptography } from '@@/dev/fakes/fake-cryptography';
import { TEST_CAMERA_LOGIN } from '@@/dev/test-logins';
import { startCameraServer } from '@@/tests/support/camera-server';
import { sendAuthenticatedRequest } from './http-client';

const dependencies = { fetch, cryptography: createFakeCryptography() };

function sendGetRequest(url: string, options = {}, login = TEST_CAMERA_LOGIN) {
  return sendAuthenticatedRequest(dependencies, { method: 'GET', url, maxByteCount: 100_000, ...options }, login);
}

it('answers a Digest challenge', async () => {
  const { origin } = await startCameraServer(createFakeCamera());

  expect(await sendGetRequest(`${origin}/snapshot.jpg?channel=1`)).toMatchObject({ status: 200 });
});

it('sends a wrong password only once', async () => {
  const handleRequest = jest.fn(createFakeCamera());
  const { origin } = await startCameraServer(handleRequest);

  await sendGetRequest(`${origin}/snapshot.jpg`, {}, { username: 'viewer', password: 'wrong' });

  expect(handleRequest.mock.calls.map(([request]) => 'authorization' in request.headers)).toEqual([false, true]);
});

it('does not follow a redirect', async () => {
  const target = await startCameraServer(() => ({ status: 200 }));
  const { origin } = await startCameraServer(() => ({ status: 307, headers: { Location: target.origin } }));

  expect(await sendGetRequest(origin)).toMatchObject({ status: 307 });
});

it('rejects a body that exceeds maxByteCount before the body ends', async () => {
  const { origin } = await startCameraServer(() => ({ status: 200, body: new Uint8Array(200_000), isStalled: true }));

  await expect(sendGetRequest(origin)).rejects.toMatchObject({ failure: 'invalidResponse' });
});

it('times out on a body that never ends', async () => {
  const { origin } = await startCameraServer(() => ({ status: 200, body: 'partial', isStalled: true }));

  await expect(sendGetRequest(origin, { timeoutMs: 200 })).rejects.toMatchObject({ failure: 'timeout' });
});

it('closes the connection of a body that it does not read', async () => {
  const { server, origin } = await startCameraServer(() => ({ status: 200, body: 'video', isStalled: true }));
  const closedResponse = once(server, 'request').then(([, response]) => once(response, 'close').then(() => response));

  await sendGetRequest(origin, { maxByteCount: 0 });

  expect((await closedResponse).writableEnded).toBe(false);
});

it('does not repeat the message of a network error, which can contain the URL', async () => {
  const failingFetch = url => Promise.reject(new TypeError(`Cannot connect to ${url}`));
  const request = { method: 'GET', url: 'http://127.0.0.7/?pwd=s3cret', maxByteCount: 0 };

  await expect(sendAuthenticatedRequest({ ...dependencies, fetch: failingFetch }, request, TEST_CAMERA_LOGIN))
    .rejects
    .toMatchObject({ failure: 'connection', message: 'fetch rejected before timeoutMs 10000' });
});
