import { Buffer } from 'node:buffer';
import { createFakeCryptography } from '@@/dev/fakes/fake-cryptography';
import { createAuthorization, selectChallenge } from './http-authentication';

const RFC_CLIENT_NONCE = 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ';
const RFC_NONCE = '7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v';
const RFC_OPAQUE = 'FQhe/qaU925kfnzjCev0ciny7QMkPqMAFRtzCUYo5tdS';

function answerChallenge(header: string, login = { username: 'Mufasa', password: 'Circle of Life' }) {
  const cryptography = { ...createFakeCryptography(), getRandomBytes: () => Buffer.from(RFC_CLIENT_NONCE, 'base64') };
  return createAuthorization(cryptography, { challenge: selectChallenge(header), login, method: 'GET', url: 'http://cam.test/dir/index.html' });
}

it.each([
  ['MD5', '8ca523f5e9506fed4657c9700eebdbec'],
  ['SHA-256', '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1'],
])('matches the %s example of RFC 7616', async (algorithm, expectedResponse) => {
  const header = `Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=${algorithm}, nonce="${RFC_NONCE}", opaque="${RFC_OPAQUE}"`;

  expect(await answerChallenge(header)).toBe([
    `Digest username="Mufasa", realm="http-auth@example.org", uri="/dir/index.html", algorithm=${algorithm}`,
    `nonce="${RFC_NONCE}", nc=00000001, cnonce="${RFC_CLIENT_NONCE}", qop=auth`,
    `response="${expectedResponse}", opaque="${RFC_OPAQUE}"`,
  ].join(', '));
});

it('answers a challenge without qop as RFC 2069 does', async () => {
  const header = 'Digest realm="testrealm@host.com", nonce="dcd98b7102dd2f0e8b11d0f600bfb0c093"';

  expect(await answerChallenge(header, { username: 'Mufasa', password: 'CircleOfLife' })).toContain('response="1949323746fe6a43ef61f9606e7febea"');
});

it('encodes a user name that is not ASCII', async () => {
  expect(await answerChallenge('Digest nonce="n"', { username: 'Jäsøn Doe', password: '' })).toContain('username*=UTF-8\'\'J%C3%A4s%C3%B8n%20Doe,');
});

it('escapes a quote in the user name', async () => {
  expect(await answerChallenge('Digest nonce="n"', { username: 'a"b', password: '' })).toContain('username="a\\"b",');
});

it('matches the UTF-8 example of RFC 7617', async () => {
  expect(await answerChallenge('Basic realm="foo"', { username: 'test', password: '123£' })).toBe('Basic dGVzdDoxMjPCow==');
});

it('prefers Digest to Basic', () => {
  expect(selectChallenge('Basic realm="a, b", Digest realm="c, \\"d\\"", nonce=n')).toEqual({ scheme: 'digest', parameters: { realm: 'c, "d"', nonce: 'n' } });
});

it('skips a Digest challenge with an unsupported algorithm', () => {
  expect(selectChallenge('Digest algorithm=SHA-512-256, nonce="a", Digest algorithm=MD5, nonce="b"').parameters.nonce).toBe('b');
});

it.each([null, '', 'Bearer realm="a"', 'Digest qop="auth-int"'])('finds no challenge in %j', (header) => {
  expect(selectChallenge(header)).toBeNull();
});
