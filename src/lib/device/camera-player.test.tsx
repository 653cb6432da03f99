import { EventEmitter } from 'node:events';
import { render } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { LibVlcPlayerView } from 'expo-libvlc-player';
import { useVideoPlayer } from 'expo-video';
import { CameraPlayer } from './camera-player';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock('expo-libvlc-player', () => ({ LibVlcPlayerView: jest.fn(() => null) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: class {}, Paths: {} }));

beforeEach(() => {
  jest.clearAllMocks();
});

function renderPlayer(player: string) {
  const props = { ref: { current: null }, onProgress: jest.fn(), onFailure: jest.fn() };
  render(<CameraPlayer {...props} source={{ player, url: 'http://127.0.0.7/live', headers: {} }} isMuted />);
  return props;
}

describe('the system player', () => {
  function renderSystemPlayer({ playing = false } = {}) {
    const emitter = new EventEmitter();
    const nativePlayer = {
      playing,
      play: jest.fn(),
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
    };
    useVideoPlayer.mockReturnValue(nativePlayer);
    return { ...renderPlayer('system'), nativePlayer, emitter };
  }

  it('starts when the stream is ready', () => {
    const { nativePlayer, emitter } = renderSystemPlayer();

    emitter.emit('statusChange', { status: 'readyToPlay' });

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  it('reports an error status', () => {
    const { onFailure, emitter } = renderSystemPlayer();

    emitter.emit('statusChange', { status: 'error' });

    expect(onFailure).toHaveBeenCalledWith('playback');
  });

  it.each([[true, [[2]]], [false, []]])('reports progress only if playing is true (%s)', (playing, expectedCalls) => {
    const { onProgress, emitter } = renderSystemPlayer({ playing });

    emitter.emit('timeUpdate', { currentTime: 2 });

    expect(onProgress.mock.calls).toEqual(expectedCalls);
  });
});

describe('libVLC', () => {
  function renderVlcPlayer() {
    const props = renderPlayer('vlc');
    const [nativeProps] = LibVlcPlayerView.mock.lastCall;
    nativeProps.ref.current = { snapshot: jest.fn() };
    const directoryEntries = [];
    Directory.mockImplementation(() => ({ uri: 'file:///app%20cache/vlc-snapshot', create() {}, list: () => directoryEntries }));
    return { ...props, nativeProps, directoryEntries };
  }

  it('passes nothing to expo-video', () => {
    renderVlcPlayer();

    expect(useVideoPlayer).not.toHaveBeenCalled();
  });

  it('keeps the screen on', () => {
    renderVlcPlayer();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it.each([['RTSP authentication', 'login'], ['Connection failed', 'connection']])('reports the dialog %j as %s', (title, expectedFailure) => {
    const { nativeProps, onFailure } = renderVlcPlayer();

    nativeProps.onDialogDisplay({ title });

    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });

  it('reports a playback error', () => {
    const { nativeProps, onFailure } = renderVlcPlayer();

    nativeProps.onEncounteredError({ error: 'Media player encountered an error' });

    expect(onFailure).toHaveBeenCalledWith('connection');
  });

  it('keeps playing after a snapshot error', () => {
    const { nativeProps, onFailure } = renderVlcPlayer();

    nativeProps.onEncounteredError({ error: 'Media snapshot could not be taken' });

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('requests a snapshot with a plain directory path', () => {
    const { ref, nativeProps } = renderVlcPlayer();

    void ref.current.captureFrame();

    expect(nativeProps.ref.current.snapshot).toHaveBeenCalledWith('/app cache/vlc-snapshot');
  });

  it('waits for a snapshot file that appears late', async () => {
    const { ref, directoryEntries } = renderVlcPlayer();
    const frame = ref.current.captureFrame();

    await jest.advanceTimersByTimeAsync(1000);
    directoryEntries.push(Object.assign(new File(), { size: 2, bytes: async () => Uint8Array.of(1, 2), delete() {} }));
    await jest.advanceTimersByTimeAsync(400);

    expect(await frame).toEqual(Uint8Array.of(1, 2));
  });

  it('rejects when no snapshot file appears', async () => {
    const result = renderVlcPlayer().ref.current.captureFrame().catch(error => error.message);

    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toBe('libVLC wrote no snapshot within 5000 ms');
  });
});
