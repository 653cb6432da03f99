import type { TaughtPhrase } from '@/types/profile';
import { normalizeText } from '@/lib/protocol/text-normalization';

/** A phrase matches only the whole text, so "Impianto inserito" cannot match inside a negation of it. */
export function findTaughtPhrase(phrases: TaughtPhrase[], redactedText: string): TaughtPhrase | null {
  if (phrases.length === 0) {
    return null;
  }
  const normalizedText = normalizeText(redactedText);
  return phrases.find(phrase => normalizeText(phrase.text) === normalizedText) ?? null;
}
