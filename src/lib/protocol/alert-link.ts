import { encodeHex } from '@/lib/byte-encoding';
import { PASSWORD_MASK } from './redaction';

export type AlertLink = {
  token: string | null;
  text: string;
};

/** Marks a token as one, so that it can be masked wherever it appears, also after it was replaced. */
const TOKEN_PREFIX = 'nlk_';
const TOKEN_PATTERN = new RegExp(`${TOKEN_PREFIX}[0-9a-f]+`, 'gi');

const ADDRESS_PATTERN = /^nightlatch:\/\/alert\/?(?=\?|$)/i;
const TOKEN_PARAMETER_PATTERN = /[?&]token=([^&]*)/;
/** Takes the rest of the URL, so that an unencoded "&" or "#" cannot cut "armed & failed" down to "armed". */
const TEXT_PARAMETER_PATTERN = /[?&]text=(.*)/s;

export function formatLinkToken(randomBytes: Uint8Array): string {
  return TOKEN_PREFIX + encodeHex(randomBytes);
}

export function redactLinkTokens(text: string): string {
  return text.replace(TOKEN_PATTERN, PASSWORD_MASK);
}

/** Returns the link to which an automation appends the percent-encoded text. */
export function formatAlertLink(token: string): string {
  return `nightlatch://alert?token=${token}&text=`;
}

function decodeParameter(value: string): string {
  // Form encoding writes a space as "+". In a value that writes its spaces another way, "+" is a plus sign.
  const literalPattern = /%20| /.test(value) ? /[&+]/g : /&/g;
  return new URLSearchParams(`value=${value.replace(literalPattern, encodeURIComponent)}`).get('value') ?? '';
}

/** Returns null if `url` is not an alert link. Never throws. */
export function parseAlertLink(url: string): AlertLink | null {
  if (!ADDRESS_PATTERN.test(url)) {
    return null;
  }
  const token = TOKEN_PARAMETER_PATTERN.exec(url)?.[1] ?? '';
  const text = TEXT_PARAMETER_PATTERN.exec(url.replace(TOKEN_PARAMETER_PATTERN, ''))?.[1] ?? '';
  return { token: decodeParameter(token).trim() || null, text: decodeParameter(text) };
}
