import { createCameraFixture } from '@@/tests/support/camera-fixture';
import { startPlayback } from './camera-playback.service';

async function playCamera(streamUrl = 'rtsp://127.0.0.7/live') {
  const fixture = await createCameraFixture();
  const camera = await fixture.addCamera({ streamUrl, snapshotUrl: '' });
  const states = [];
  const stopPlayback = startPlayback(fixture.dependencies, camera.id, state => states.push(state));
  await jest.advanceTimersByTimeAsync(0);
  return { ...states[0]?.playerProps, stopPlayback, listStates: () => states.map(state => state.failure ?? state.status) };
}

it('reports playing once when the position advances', async () => {
  const { onProgress, listStates } = await playCamera();

  onProgress(1);
  onProgress(2);

  expect(listStates()).toEqual(['connecting', 'playing']);
});

it('times out after 10 s at position 0', async () => {
  const { onProgress, listStates } = await playCamera();

  await jest.advanceTimersByTimeAsync(9999);
  onProgress(0);
  expect(listStates()).toEqual(['connecting']);

  await jest.advanceTimersByTimeAsync(1);
  expect(listStates()).toEqual(['connecting', 'timeout']);
});

it('times out on an HTTP host that never answers', async () => {
  const { listStates } = await playCamera('http://127.0.0.8/live');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(listStates()).toEqual(['timeout']);
});

it('reports a stall after 10 s at the same position', async () => {
  const { onProgress, listStates } = await playCamera();

  onProgress(1);
  await jest.advanceTimersByTimeAsync(5000);
  onProgress(1);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listStates()).toEqual(['connecting', 'playing', 'stall']);
});

it('keeps playing when the position returns to 0', async () => {
  const { onProgress, listStates } = await playCamera();

  onProgress(8);
  await jest.advanceTimersByTimeAsync(9000);
  onProgress(0);
  await jest.advanceTimersByTimeAsync(9000);

  expect(listStates()).toEqual(['connecting', 'playing']);
});

it('reports only the first failure', async () => {
  const { onFailure, listStates } = await playCamera();

  onFailure('login');
  onFailure('connection');

  expect(listStates()).toEqual(['connecting', 'login']);
});

it('reports nothing after it is stopped', async () => {
  const { onProgress, stopPlayback, listStates } = await playCamera();

  stopPlayback();
  onProgress(1);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listStates()).toEqual(['connecting']);
});
