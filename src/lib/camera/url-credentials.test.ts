import fc from 'fast-check';
import { NO_CREDENTIALS, renderUrlTemplate, separateCredentials } from './url-credentials';

function separateStreamUrl(streamUrl: string, knownCredentials = {}) {
  return separateCredentials({ streamUrl, snapshotUrl: null }, { ...NO_CREDENTIALS, ...knownCredentials });
}

it.each([
  ['rtsp://admin:s3cret@cam.test/live', 'rtsp://cam.test/live'],
  ['http://cam.test/video.cgi?user=admin&pwd=s3cret&size=2', 'http://cam.test/video.cgi?user={username}&pwd={password}&size=2'],
  ['http://cam.test/video.cgi?user=admin;pwd=s3cret;size=2', 'http://cam.test/video.cgi?user={username};pwd={password};size=2'],
  ['http://cam.test/video.cgi?UserName=admin&PassWord=s3cret', 'http://cam.test/video.cgi?UserName={username}&PassWord={password}'],
  ['http://cam.test/video.cgi?loginuse=admin&loginpas=s3cret', 'http://cam.test/video.cgi?loginuse={username}&loginpas={password}'],
  ['rtsp://cam.test/user=admin&password=s3cret&channel=1', 'rtsp://cam.test/user={username}&password={password}&channel=1'],
  ['rtsp://cam.test/user=admin_password=s3cret_channel=1.sdp?real', 'rtsp://cam.test/user={username}_password={password}_channel=1.sdp?real'],
  ['rtsp://admin:s3cret@cam.test/s3cret/live?x=s3cret', 'rtsp://cam.test/{password}/live?x={password}'],
])('moves the login out of %s', (url, expectedTemplate) => {
  expect(separateStreamUrl(url)).toEqual({
    details: { streamUrl: expectedTemplate, snapshotUrl: null, requiresLogin: true },
    credentials: { username: 'admin', password: 's3cret', token: '' },
    hasConflict: false,
  });
});

it.each(['token', 'access_token', 'apiKey', 'auth'])('moves the parameter %s to the token', (name) => {
  expect(separateStreamUrl(`https://cam.test/live.m3u8?${name}=a1b2`)).toMatchObject({
    details: { streamUrl: `https://cam.test/live.m3u8?${name}={token}` },
    credentials: { token: 'a1b2' },
  });
});

it.each(['YWRt+aW4/6MQ==', 'YWRt%2BaW4%2F6MQ%3D%3D'])('restores the token %s with the encoding in which it was pasted', (token) => {
  const { details, credentials } = separateStreamUrl(`http://cam.test/live?auth=${token}`);

  expect(renderUrlTemplate(details.streamUrl, credentials)).toBe(`http://cam.test/live?auth=${token}`);
});

it('leaves a URL without credentials unchanged', () => {
  const streamUrl = 'rtsp://cam.test:554/media?profile_token=main&channel=1';

  expect(separateStreamUrl(streamUrl).details).toEqual({ streamUrl, snapshotUrl: null, requiresLogin: false });
});

it.each(['a&b@c', 'a%26b%40c', 'a%26b@c'])('removes the known password written as %s', (writtenPassword) => {
  expect(separateStreamUrl(`http://cam.test/live?pwd=${writtenPassword}&size=2`, { password: 'a&b@c' }).details.streamUrl)
    .toBe('http://cam.test/live?pwd={password}&size=2');
});

it.each(['password', 'pass', 'user', 'admin'])('keeps the parameter names when the password is %j', (password) => {
  expect(separateStreamUrl(`rtsp://cam.test/user=admin&password=${password}`).details.streamUrl)
    .toBe('rtsp://cam.test/user={username}&password={password}');
});

it('stores a password parameter that differs from the known password as the token', () => {
  expect(separateStreamUrl('rtsp://cam.test/password=tlJwpbo6_channel=1', { password: 's3cret' })).toMatchObject({
    details: { streamUrl: 'rtsp://cam.test/password={token}_channel=1' },
    credentials: { password: 's3cret', token: 'tlJwpbo6' },
  });
});

it('removes a password from the stream URL that only the snapshot URL names', () => {
  const urls = { streamUrl: 'rtsp://cam.test/s3cret/live', snapshotUrl: 'http://cam.test/image?pwd=s3cret' };

  expect(separateCredentials(urls, NO_CREDENTIALS).details.streamUrl).toBe('rtsp://cam.test/{password}/live');
});

it('keeps a path that contains a very short password by chance', () => {
  expect(separateStreamUrl('rtsp://cam.test/stream1?pwd=1').details.streamUrl).toBe('rtsp://cam.test/stream1?pwd={password}');
});

it('leaves a template unchanged', () => {
  const template = 'rtsp://cam.test/user={username}&password={password}?token={token}';

  expect(separateStreamUrl(template)).toMatchObject({ details: { streamUrl: template, requiresLogin: true }, credentials: NO_CREDENTIALS });
});

it('renders a template that its placeholders made longer than the URL length limit', () => {
  const url = `rtsp://cam.test/${'1234'.repeat(300)}`;
  const { details, credentials } = separateStreamUrl(url, { password: '1234' });

  expect(renderUrlTemplate(details.streamUrl, credentials)).toBe(url);
});

it('escapes the characters that Android rejects in a URI', () => {
  expect(renderUrlTemplate('rtsp://cam.test/front door|1#ü%', NO_CREDENTIALS)).toBe('rtsp://cam.test/front%20door%7C1%23%C3%BC%25');
});

it('recovers any password from a rendered URL', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (password) => {
    const url = renderUrlTemplate('http://cam.test/live?pwd={password}&size=2', { ...NO_CREDENTIALS, password });

    expect(separateStreamUrl(url).credentials.password).toBe(password);
  }), { seed: 1 });
});
