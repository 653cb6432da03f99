import { createFakeNetwork } from '@@/dev/camera-server/fake-network';
import { createFakeCryptography } from '@@/dev/fakes/fake-cryptography';
import { resolveStreamSource } from './stream-source';

const CREDENTIALS = { username: 'me@home', password: 'a#%é', token: '' };
const HTTP_URL = 'http://127.0.0.7/live';
const REDIRECT = { status: 302, headers: { Location: 'http://127.0.0.99/live' } };

function resolveSource(urlTemplate: string, handleRequest?) {
  const { fetch } = createFakeNetwork({ '127.0.0.7': { ports: { 80: handleRequest } } });
  return resolveStreamSource({ fetch, cryptography: createFakeCryptography() }, { urlTemplate, credentials: CREDENTIALS });
}

function requireLogin(scheme: string, response) {
  return ({ headers }) => headers.authorization ? response : { status: 401, headers: { 'WWW-Authenticate': `${scheme} realm="camera"` } };
}

it('gives an RTSP stream to libVLC with a percent-encoded login', async () => {
  expect(await resolveSource('RTSP://127.0.0.7/live')).toEqual({ player: 'vlc', url: 'rtsp://me%40home:a%23%25%C3%A9@127.0.0.7/live', headers: {} });
});

it('gives the system player no login for an HTTP stream that asks for none', async () => {
  expect(await resolveSource(HTTP_URL, () => ({ status: 200 }))).toEqual({ player: 'system', url: HTTP_URL, headers: {} });
});

it('gives the system player a header for Basic authentication', async () => {
  expect(await resolveSource(HTTP_URL, requireLogin('Basic', { status: 200 })))
    .toEqual({ player: 'system', url: HTTP_URL, headers: { Authorization: 'Basic bWVAaG9tZTphIyXDqQ==' } });
});

it('gives a stream with Digest authentication to libVLC', async () => {
  expect(await resolveSource(HTTP_URL, requireLogin('Digest', { status: 200 }))).toMatchObject({ player: 'vlc' });
});

it('gives an MJPEG stream to libVLC', async () => {
  const response = { status: 200, headers: { 'Content-Type': 'multipart/x-mixed-replace; boundary=frame' }, isStalled: true };

  expect(await resolveSource(HTTP_URL, () => response)).toMatchObject({ player: 'vlc' });
});

it('lets the player follow a redirect without the login', async () => {
  expect(await resolveSource(HTTP_URL, () => REDIRECT)).toEqual({ player: 'system', url: HTTP_URL, headers: {} });
});

it('refuses a redirect that comes after the login', async () => {
  await expect(resolveSource(HTTP_URL, requireLogin('Basic', REDIRECT))).rejects.toMatchObject({ failure: 'redirect' });
});

it.each([[401, 'login'], [403, 'login'], [404, 'notFound'], [500, 'invalidResponse']])('reports status %d as %s', async (status, failure) => {
  await expect(resolveSource(HTTP_URL, () => ({ status }))).rejects.toMatchObject({ failure });
});
