import type { Cryptography, DigestAlgorithm } from '@/types/capabilities';
import { encodeBase64, encodeHex, encodeUtf8 } from '@/lib/byte-encoding';

export type Login = {
  username: string;
  password: string;
};

/** `scheme` and the parameter names are in lower case. */
type Challenge = {
  scheme: string;
  parameters: Record<string, string>;
};

type AuthorizationInput = {
  challenge: Challenge;
  login: Login;
  method: string;
  url: string;
};

const CLIENT_NONCE_BYTE_COUNT = 18;
/** Each server nonce is used once. */
const NONCE_COUNT = '00000001';

function parseChallenges(header: string): Challenge[] {
  const challenges: Challenge[] = [];
  for (const [, name = '', quotedValue, tokenValue] of header.matchAll(/([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g)) {
    const value = quotedValue?.replace(/\\(.)/g, '$1') ?? tokenValue;
    const currentChallenge = challenges.at(-1);
    if (value === undefined) {
      challenges.push({ scheme: name.toLowerCase(), parameters: {} });
    }
    else if (currentChallenge) {
      currentChallenge.parameters[name.toLowerCase()] = value;
    }
  }
  return challenges;
}

function isSupportedDigest({ scheme, parameters: { algorithm = 'MD5', qop = 'auth' } }: Challenge): boolean {
  return scheme === 'digest' && /^(?:MD5|SHA-256)$/i.test(algorithm) && qop.split(',').some(option => option.trim() === 'auth');
}

/** Returns the challenge to answer in a WWW-Authenticate `header`. Digest is preferred, because Basic reveals the password. */
export function selectChallenge(header: string | null): Challenge | null {
  const challenges = parseChallenges(header ?? '');
  return challenges.find(isSupportedDigest) ?? challenges.find(({ scheme }) => scheme === 'basic') ?? null;
}

function quoteValue(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

/** OkHttp rejects a header that is not ASCII, so any other `username` takes the extended notation of RFC 8187. */
function formatUsernameParameter(username: string): string {
  return /^[\x20-\x7E]*$/.test(username) ? `username=${quoteValue(username)}` : `username*=UTF-8''${encodeURIComponent(username)}`;
}

/** Implements RFC 7616, and RFC 2069 for a challenge without `qop`. */
async function createDigestAuthorization(cryptography: Cryptography, { challenge, login, method, url }: AuthorizationInput): Promise<string> {
  const { realm = '', nonce = '', qop, opaque, algorithm } = challenge.parameters;
  const digestAlgorithm: DigestAlgorithm = algorithm?.toUpperCase() === 'SHA-256' ? 'SHA-256' : 'MD5';

  async function hashFields(...fields: string[]): Promise<string> {
    return encodeHex(await cryptography.computeDigest(digestAlgorithm, encodeUtf8(fields.join(':'))));
  }

  const { pathname, search } = new URL(url);
  const uri = pathname + search;
  const clientNonce = encodeBase64(cryptography.getRandomBytes(CLIENT_NONCE_BYTE_COUNT));
  const loginHash = await hashFields(login.username, realm, login.password);
  const requestHash = await hashFields(method, uri);
  const response = qop === undefined
    ? await hashFields(loginHash, nonce, requestHash)
    : await hashFields(loginHash, nonce, NONCE_COUNT, clientNonce, 'auth', requestHash);

  const parameters = [
    formatUsernameParameter(login.username),
    `realm=${quoteValue(realm)}`,
    `uri=${quoteValue(uri)}`,
    algorithm !== undefined && `algorithm=${algorithm}`,
    `nonce=${quoteValue(nonce)}`,
    qop !== undefined && `nc=${NONCE_COUNT}, cnonce="${clientNonce}", qop=auth`,
    `response="${response}"`,
    opaque !== undefined && `opaque=${quoteValue(opaque)}`,
  ];
  return `Digest ${parameters.filter(Boolean).join(', ')}`;
}

/** Returns the Authorization header that answers `input.challenge`. */
export async function createAuthorization(cryptography: Cryptography, input: AuthorizationInput): Promise<string> {
  return input.challenge.scheme === 'digest'
    ? createDigestAuthorization(cryptography, input)
    : `Basic ${encodeBase64(encodeUtf8(`${input.login.username}:${input.login.password}`))}`;
}
