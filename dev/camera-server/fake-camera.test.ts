import { Onvif } from 'onvif';
import { startCameraServer } from '../../tests/support/camera-server';
import { TEST_CAMERA_LOGIN } from '../test-logins';
import { createFakeCamera } from './fake-camera';

/** The npm package `onvif` is an independent client, so these tests check the fake itself. */
async function connectClient(onvifAuthentication: string, login) {
  const { port } = await startCameraServer(createFakeCamera({ onvifAuthentication }));
  const client = new Onvif({ hostname: '127.0.0.1', port, preserveAddress: true, ...login });
  await client.connect();
  return client;
}

describe.each(['usernameToken', 'digest'])('with %s authentication', (onvifAuthentication) => {
  it('gives its stream URL to an independent client', async () => {
    const client = await connectClient(onvifAuthentication, TEST_CAMERA_LOGIN);

    expect((await client.media.getStreamUri({ profileToken: 'main' })).uri).toMatch(/\/video\.mp4$/);
  });

  it('refuses an independent client with a wrong password', async () => {
    await expect(connectClient(onvifAuthentication, { username: 'viewer', password: 'wrong' })).rejects.toThrow(/auth/i);
  });
});

it('serves a byte range of the video', async () => {
  const { origin } = await startCameraServer(createFakeCamera());

  const response = await fetch(`${origin}/video.mp4`, { headers: { Range: 'bytes=4-7' } });

  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});
