/** Removes what copying adds to a text: invisible characters, compatibility forms, CR and outer spaces. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cf}\p{Cc}]/gu, '')
    .normalize('NFKC')
    .trim();
}

/** Cleans `text` and removes its case and accents. Line breaks remain. */
export function foldText(text: string): string {
  return cleanText(text).toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
}

/** The form in which texts are compared: cleaned, in lower case, without accents, with single spaces. */
export function normalizeText(text: string): string {
  return foldText(text).replace(/\s+/g, ' ');
}
