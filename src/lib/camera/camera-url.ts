export type CameraUrl = {
  scheme: string;
  username: string;
  password: string;
  host: string;
  /** Empty for the scheme's default port. */
  port: string;
  /** Includes the query. */
  path: string;
};

const MAX_URL_LENGTH = 2000;
const MAX_PORT = 65_535;

/** "nvr:80/a@b" could be a host and a path or a login, so a password cannot start like a port. */
const USERINFO = /([^:/?]*)(?::(?!\d+[/?])(.*?))?@/;
/** A name without a dot is the host only if no `@` follows it. */
const HOST = /([\w-]+(?:\.[\w-]+)+|\[[\da-f:]+\]|(?![^@]*@)[\w-]+)/;
const URL_PATTERN = new RegExp(`^(rtsp|https?)://(?:${USERINFO.source})??${HOST.source}(?::(\\d+))?([/?].*)?$`, 'i');

/** Returns `text` unchanged if it is not valid percent-encoding, as in the password "100%". */
export function decodeUrlComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  }
  catch {
    return text;
  }
}

/** Users paste passwords with an unescaped `#`, `/` or `?`, which the standard `URL` class would take for a part of the address. */
function matchUrl(text: string): CameraUrl | null {
  const [, scheme, username = '', password = '', host, port = '', path = ''] = URL_PATTERN.exec(text) ?? [];
  if (scheme === undefined || host === undefined || Number(port) > MAX_PORT) {
    return null;
  }
  return {
    scheme: scheme.toLowerCase(),
    username: decodeUrlComponent(username),
    password: decodeUrlComponent(password),
    host: host.toLowerCase(),
    port,
    path,
  };
}

/** Returns null unless `text` is an rtsp, http or https URL of at most MAX_URL_LENGTH characters. */
export function parseCameraUrl(text: string): CameraUrl | null {
  return text.length > MAX_URL_LENGTH ? null : matchUrl(text);
}

/** For a validated `text`, which placeholders or credentials may have lengthened since. */
export function parseValidCameraUrl(text: string): CameraUrl {
  const url = matchUrl(text);
  if (!url) {
    throw new Error('text must be a valid rtsp, http or https URL');
  }
  return url;
}

export function formatCameraUrl({ scheme, username, password, host, port, path }: CameraUrl): string {
  const userinfo = username === '' && password === '' ? '' : `${encodeURIComponent(username)}:${encodeURIComponent(password)}@`;
  return `${scheme}://${userinfo}${host}${port === '' ? '' : `:${port}`}${path}`;
}

export function getUrlHost(validUrl: string): string {
  return parseValidCameraUrl(validUrl).host;
}
