import { parseCameraUrl } from './camera-url';

it('parses every part of a URL', () => {
  expect(parseCameraUrl('RTSP://admin:s%40fe@Cam.Test:8554/Live?channel=1')).toEqual({
    scheme: 'rtsp',
    username: 'admin',
    password: 's@fe',
    host: 'cam.test',
    port: '8554',
    path: '/Live?channel=1',
  });
});

it.each(['p@ss', 'a#b', 'a/b', 'a?b', 'a:b', '100%', 'p@ss/word', '<&">', 'grüße'])('reads the unescaped password %j', (password) => {
  expect(parseCameraUrl(`rtsp://admin:${password}@127.0.0.7/live`)).toMatchObject({ password, host: '127.0.0.7', path: '/live' });
});

it('does not take an @ in the query for the end of a login', () => {
  expect(parseCameraUrl('http://127.0.0.7:81/live?user=me@mail.test')).toMatchObject({ username: '', host: '127.0.0.7' });
});

it.each([['http://nvr/live', 'nvr'], ['rtsp://admin:secret@nvr', 'nvr'], ['http://[::1]:81/live', '[::1]']])('reads the host of %s', (url, expectedHost) => {
  expect(parseCameraUrl(url).host).toBe(expectedHost);
});

it.each([
  '',
  '127.0.0.7/live',
  'rtsp://',
  'file:///video.mp4',
  'http://127.0.0.7:70000/',
  'http://two words/',
  'http://{password}.cam.test/',
  'http://nvr:80/live?user=me@mail.test',
])('rejects %j', (url) => {
  expect(parseCameraUrl(url)).toBeNull();
});

it('rejects a URL of more than 2,000 characters', () => {
  expect(parseCameraUrl(`http://127.0.0.7/${'a'.repeat(2000)}`)).toBeNull();
});
