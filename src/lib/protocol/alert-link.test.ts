import fc from 'fast-check';
import { formatAlertLink, formatLinkToken, parseAlertLink, redactLinkTokens } from './alert-link';

const LINK = 'nightlatch://alert?token=nlk_0a&text=';

describe('parseAlertLink', () => {
  it('returns any percent-encoded text unchanged', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(parseAlertLink(formatAlertLink('nlk_0a') + encodeURIComponent(text))).toEqual({ token: 'nlk_0a', text });
    }), { seed: 1 });
  });

  it('never throws for a malformed query', () => {
    const fragment = fc.constantFrom('%', '%E0', '%zz', '&', '#', '?', '=', 'text=', 'token=', '\uD800', '\n', 'a');
    fc.assert(fc.property(fc.string({ unit: fragment }), (query) => {
      expect(parseAlertLink(`nightlatch://alert?${query}`)).not.toBeNull();
    }), { seed: 1 });
  });

  it.each([
    ['armed%20&%20failed', 'armed & failed'],
    ['armed #2 failed', 'armed #2 failed'],
    ['armed&text=failed', 'armed&text=failed'],
    ['armed\nfailed', 'armed\nfailed'],
    ['Battery%2015%', 'Battery 15%'],
    ['Call%20+447700900123', 'Call +447700900123'],
  ])('keeps the unencoded characters of %j', (parameter, expectedText) => {
    expect(parseAlertLink(LINK + parameter).text).toBe(expectedText);
  });

  it('reads "+" as a space in form-encoded text', () => {
    expect(parseAlertLink(`${LINK}Call+%2B447700900123`).text).toBe('Call +447700900123');
  });

  it('decodes only once', () => {
    expect(parseAlertLink(`${LINK}%2541`).text).toBe('%41');
  });

  it('finds a token that follows the text', () => {
    expect(parseAlertLink('nightlatch://alert?text=Hello&token=nlk_0a')).toEqual({ token: 'nlk_0a', text: 'Hello' });
  });

  it('accepts an upper-case address with a trailing slash', () => {
    expect(parseAlertLink('Nightlatch://ALERT/?text=Hello')).toEqual({ token: null, text: 'Hello' });
  });

  it.each(['nightlatch://expo-sharing', 'nightlatch://alerts?text=a', 'other://alert?text=a', '://', ''])('returns null for %j', (url) => {
    expect(parseAlertLink(url)).toBeNull();
  });
});

describe('formatLinkToken', () => {
  it('writes two hex digits for each byte', () => {
    expect(formatLinkToken(Uint8Array.of(0, 10, 255))).toBe('nlk_000aff');
  });
});

describe('redactLinkTokens', () => {
  it('masks every token', () => {
    expect(redactLinkTokens(`${LINK}Hi NLK_FF00`)).toBe('nightlatch://alert?token=••••&text=Hi ••••');
  });
});
