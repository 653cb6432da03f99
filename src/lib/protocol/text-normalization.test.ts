import { cleanText, normalizeText } from './text-normalization';

describe('cleanText', () => {
  it('removes a byte order mark, direction marks and joiners between digits', () => {
    expect(cleanText('\uFEFF\u202A12\u200D34\u202C')).toBe('1234');
  });

  it('converts CRLF and CR to LF', () => {
    expect(cleanText('a\r\nb\rc')).toBe('a\nb\nc');
  });

  it.each(['👨\u200D👩\u200D👧', 'خانه\u200Cها'])('keeps the joiners in %s', (text) => {
    expect(cleanText(text)).toBe(text);
  });
});

it('normalizes case, accents and spacing', () => {
  expect(normalizeText(' Système \n ARMÉ ')).toBe('systeme arme');
});
