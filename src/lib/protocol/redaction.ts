import { usesPlaceholder } from './template';

/** Fixed length, so that it does not reveal the length of a password. */
export const PASSWORD_MASK = '••••';

/** The length of the shortest valid password, or longer. */
const DIGIT_RUN_PATTERN = /\d{4,}/g;

/**
 * Masks every occurrence of each of `passwords`, also inside a longer number, because panels echo
 * commands such as "12341". A null entry is a missing password, which could be any run of digits.
 */
export function redactPasswords(text: string, passwords: (string | null)[]): string {
  const knownPasswords = passwords.filter(password => password !== null);
  const longestFirst = knownPasswords.sort((first, second) => second.length - first.length);
  const textWithoutUnknownPasswords = passwords.includes(null) ? text.replace(DIGIT_RUN_PATTERN, PASSWORD_MASK) : text;
  return longestFirst.reduce((result, password) => result.replaceAll(password, PASSWORD_MASK), textWithoutUnknownPasswords);
}

/** In a template without `{pwd}`, any run of digits counts as a password, because the app may not know that password. */
export function hasLiteralPassword(template: string, passwords: (string | null)[]): boolean {
  const candidates = usesPlaceholder(template, 'pwd') ? passwords.filter(password => password !== null) : [null];
  return redactPasswords(template, candidates) !== template;
}
