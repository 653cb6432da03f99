import { createFakeCamera } from '@@/dev/camera-server/fake-camera';
import { TEST_CAMERA_LOGIN } from '@@/dev/test-logins';
import { createCameraFixture } from '@@/tests/support/camera-fixture';
import { connectToCamera } from './camera-discovery.service';

/** Connects to the fake camera, whose response bodies pass through `editBody`. */
async function connectToEditedCamera(editBody) {
  const { dependencies, hosts } = await createCameraFixture();
  const handleRequest = createFakeCamera();
  hosts['127.0.0.7'].ports[80] = (request) => {
    const response = handleRequest(request);
    return { ...response, body: editBody(response.body) };
  };
  return connectToCamera(dependencies, { host: '127.0.0.7', port: 80, ...TEST_CAMERA_LOGIN });
}

it('names a camera without a model after its host', async () => {
  expect(await connectToEditedCamera(body => body.replace(/Acme|Porch 200/g, ''))).toMatchObject({ name: '127.0.0.7' });
});

it('shortens a long model name to 40 characters', async () => {
  expect(await connectToEditedCamera(body => body.replace('Acme', 'A'.repeat(50)))).toMatchObject({ name: 'A'.repeat(40) });
});

it('drops a snapshot URL whose token differs from that of the stream URL', async () => {
  expect(await connectToEditedCamera(body => body.replace('video.mp4', 'video.mp4?token=a').replace('channel=1', 'token=b')))
    .toMatchObject({ streamUrl: 'http://127.0.0.7:80/video.mp4?token=a', snapshotUrl: '' });
});

it('rejects a stream URL with an unsupported scheme', async () => {
  await expect(connectToEditedCamera(body => body.replace('<tt:Uri>http', '<tt:Uri>file'))).rejects.toMatchObject({ failure: 'invalidResponse' });
});
