const COMBINING_MARK_PATTERN = /\p{M}/gu;

/** Excludes the joiners that are part of an emoji or of a Persian word. */
const INVISIBLE_CHARACTER_PATTERN = /(?![\n\t]|\u200D\p{Extended_Pictographic}|\u200C\p{Script=Arabic})[\p{Cf}\p{Cc}]/gu;

/** Removes what copying adds to a text: invisible characters, compatibility forms, CR and outer spaces. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .normalize('NFKC')
    .trim();
}

/** Cleans `text` and removes its case and accents. Line breaks remain. */
export function foldText(text: string): string {
  // Normalisation sorts a run of combining marks in quadratic time, so they are also removed before it.
  return cleanText(text.replace(COMBINING_MARK_PATTERN, '')).toLowerCase().normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}

/** The form in which texts are compared: cleaned, in lower case, without accents, with single spaces. */
export function normalizeText(text: string): string {
  return foldText(text).replace(/\s+/g, ' ');
}
