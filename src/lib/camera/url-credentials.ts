import type { CameraUrl } from './camera-url';
import { encodeHex, encodeUtf8 } from '@/lib/byte-encoding';
import { decodeUrlComponent, formatCameraUrl, parseValidCameraUrl } from './camera-url';

/** An empty string stands for a value that the camera does not use. */
export type CameraCredentials = {
  username: string;
  password: string;
  /** Stays URL-encoded as it was pasted, because cameras compare it without decoding. */
  token: string;
};

type CredentialName = keyof CameraCredentials;

export type CameraUrls = { streamUrl: string; snapshotUrl: string | null };

type CredentialExtraction = {
  credentials: CameraCredentials;
  /** True if one credential had two different values. */
  hasConflict: boolean;
};

type SeparatedCamera = CredentialExtraction & {
  /** Safe to store and export. The URLs have no userinfo, and placeholders for the other credentials. */
  details: CameraUrls & { requiresLogin: boolean };
};

export const NO_CREDENTIALS: CameraCredentials = { username: '', password: '', token: '' };

/** The password is first, because it can contain text that looks like another parameter. */
const CREDENTIAL_NAMES = ['password', 'username', 'token'] as const;

/** XMEye cameras also separate parameters with `_`. A name such as `profile_token` is no credential. */
const PARAMETER_NAME_PATTERNS: Record<CredentialName, RegExp> = {
  username: /[/?&;_]-?(?:user(?:_?name)?|usr|login(?:use)?|account|u)=/,
  password: /[/?&;_]-?(?:pass(?:word|wd)?|pwd?|psw|loginpas)=/,
  token: /[/?&;](?:(?:access|auth)?[_-]?token|(?:api|auth)?[_-]?key|auth|secret)=/,
};
const PATH_VALUE_END = /[&;/?]|_(?:password|channel)=|$/;
const QUERY_VALUE_END = /&|;\w+=|$/;
const PLACEHOLDER_PATTERN = /\{(username|password|token)\}/g;
/** A shorter password occurs in a path by chance, as "1" does in "/stream1". Correcting it would then change the path. */
const MIN_OCCURRENCE_LENGTH = 4;

/** Matches `text` with any of its characters percent-encoded. */
function createOccurrencePattern(text: string): string {
  return Array.from(text, (character) => {
    const encoded = encodeHex(encodeUtf8(character)).replace(/../g, '%$&');
    return `(?:${encoded}|${encoded.toUpperCase()}|${character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')})`;
  }).join('');
}

function recordCredential(extraction: CredentialExtraction, name: CredentialName, value: string): void {
  extraction.credentials[name] ||= value;
  extraction.hasConflict ||= value !== '' && value !== extraction.credentials[name];
}

function replaceParameters(extraction: CredentialExtraction, path: string, name: CredentialName): string {
  // The known value is tried first, because it can contain an unescaped separator.
  const knownValue = createOccurrencePattern(extraction.credentials[name]);

  function replaceParameter(parameter: string, prefix: string, value: string): string {
    if (value === '' || value.search(PLACEHOLDER_PATTERN) === 0) {
      return parameter;
    }
    if (new RegExp(`^${knownValue}$`).test(value)) {
      return `${prefix}{${name}}`;
    }
    // Some cameras advertise a URL with a hash of the password, which is stored as the token.
    const isPasswordHash = name === 'password' && !['', decodeUrlComponent(value)].includes(extraction.credentials.password);
    const storedName = isPasswordHash ? 'token' : name;
    recordCredential(extraction, storedName, storedName === 'token' ? value : decodeUrlComponent(value));
    return `${prefix}{${storedName}}`;
  }

  function replaceInSection(section: string, valueEnd: RegExp): string {
    const pattern = new RegExp(`(${PARAMETER_NAME_PATTERNS[name].source})(${knownValue}|.*?)(?=${valueEnd.source})`, 'gi');
    return section.replace(pattern, replaceParameter);
  }

  const pathWithQueryReplaced = path.replace(/\?.*/, query => replaceInSection(query, QUERY_VALUE_END));
  return replaceInSection(pathWithQueryReplaced, PATH_VALUE_END);
}

function replacePasswordOccurrences(path: string, password: string): string {
  if (password.length < MIN_OCCURRENCE_LENGTH) {
    return path;
  }
  // The first alternative skips replaced parameters, which contain a password such as "pass".
  const pattern = new RegExp(`((?:[a-z]+=)?${PLACEHOLDER_PATTERN.source})|${createOccurrencePattern(password)}`, 'g');
  return path.replace(pattern, (_, replacedParameter: string | undefined) => replacedParameter ?? '{password}');
}

function formatUrlTemplate(url: CameraUrl, password: string): string {
  return formatCameraUrl({ ...url, username: '', password: '', path: replacePasswordOccurrences(url.path, password) });
}

export function usesCredential({ streamUrl, snapshotUrl }: CameraUrls, name: CredentialName): boolean {
  return [streamUrl, snapshotUrl].some(urlTemplate => urlTemplate?.includes(`{${name}}`));
}

/** Moves the credentials out of a camera's valid URLs, and merges them with `knownCredentials`. */
export function separateCredentials({ streamUrl, snapshotUrl }: CameraUrls, knownCredentials: CameraCredentials): SeparatedCamera {
  const extraction = { credentials: { ...knownCredentials }, hasConflict: false };
  const stream = parseValidCameraUrl(streamUrl);
  const snapshot = snapshotUrl ? parseValidCameraUrl(snapshotUrl) : null;
  const urls = snapshot ? [stream, snapshot] : [stream];

  for (const url of urls) {
    recordCredential(extraction, 'username', url.username);
    recordCredential(extraction, 'password', url.password);
    for (const name of CREDENTIAL_NAMES) {
      url.path = replaceParameters(extraction, url.path, name);
    }
  }

  const { credentials } = extraction;
  const templates = {
    streamUrl: formatUrlTemplate(stream, credentials.password),
    snapshotUrl: snapshot && formatUrlTemplate(snapshot, credentials.password),
  };
  const requiresLogin = CREDENTIAL_NAMES.some(name => credentials[name] !== '' || usesCredential(templates, name));
  return { ...extraction, details: { ...templates, requiresLogin } };
}

/** Substitutes the placeholders of `urlTemplate`, and escapes the characters that native URL parsers reject. */
export function renderUrlTemplate(urlTemplate: string, credentials: CameraCredentials): string {
  const url = parseValidCameraUrl(urlTemplate);
  const path = url.path
    .replace(PLACEHOLDER_PATTERN, (_, name: CredentialName) => name === 'token' ? credentials.token : encodeURIComponent(credentials[name]))
    .replace(/[^\w\-.~:/?@!$&'()*+,;=%]|%(?![\da-f]{2})/giu, character => encodeURIComponent(character));
  return formatCameraUrl({ ...url, path });
}
