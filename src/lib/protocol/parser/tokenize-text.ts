import { foldText } from '@/lib/protocol/text-normalization';

/** What separates a label from its value: a colon, an equals sign or a dash between spaces, also before a line break. */
const SEPARATOR_PATTERN = /(?::(?!\d)|[=–—]|(?<=[ \t])-(?=\s))\s*/g;

const TOKEN_PATTERN = new RegExp([
  String.raw`(?<!\d)[wh]\d{1,2}(?![\p{L}\d])`, // A zone code, but not "H2O"
  String.raw`\d{1,2}[:h]\d{2}(?:[:.]\d{2})?`, // A time
  String.raw`\d+(?:[./-]\d+)*`, // A number or a date
  String.raw`\p{L}+`,
  '(?<=: )-{2,}', // An empty value
  '•+', // A masked password
  String.raw`(?<=\p{L})#(?!\s*\d)`, // The end of a command, but not "zone#3"
  String.raw`[\n.,;!|?¿:*]`,
].join('|'), 'gu');

/** Splits `text` into words, numbers and punctuation, without case or accents. Other characters only separate tokens. */
export function tokenizeText(text: string): string[] {
  return foldText(text).replace(SEPARATOR_PATTERN, ': ').match(TOKEN_PATTERN) ?? [];
}
