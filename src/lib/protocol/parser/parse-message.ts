import type { Names } from './mask-names';
import type { Clause } from './terms';
import type { ParsedMessage } from '@/types/message';
import type { CommandProfile } from '@/types/profile';
import { DEFAULT_PROFILE } from '@/lib/protocol/built-in-profiles';
import { combineTerms } from './combine-terms';
import { getLexicon } from './lexicon';
import { maskNames } from './mask-names';
import { MEANING_FIELDS } from './meanings';
import { readMessage } from './read-message';
import { findSlot, readSetupReference } from './read-references';
import { removeHeading } from './remove-heading';
import { splitClauses } from './split-clauses';
import { tagTerms } from './tag-terms';
import { findTaughtPhrase } from './taught-phrases';
import { hasOnlyConcepts } from './terms';
import { tokenizeText } from './tokenize-text';

type ParserContext = Names & { profile: CommandProfile };

const UNRECOGNIZED_MESSAGE: ParsedMessage = {
  type: 'other',
  armState: null,
  isArmModeAmbiguous: false,
  outputs: {},
  unnamedOutputState: null,
  zoneCode: null,
  doorState: null,
  slot: null,
  setupAction: null,
  recoveredFault: null,
  isAcknowledgement: false,
  isRejection: false,
};

function parseClauses(text: string, context: ParserContext): Clause[] {
  const lexicon = getLexicon(context.profile.baseProfileId);
  const tokens = tokenizeText(text);
  const segments = removeHeading(maskNames(tokens, context, lexicon), lexicon);
  const terms = tagTerms(segments, lexicon);
  return splitClauses(terms).map(combineTerms);
}

/** Reads `redactedText`, a panel's SMS with its passwords already masked. */
export function parseMessage(redactedText: string, context: ParserContext): ParsedMessage {
  const clauses = parseClauses(redactedText, context);
  const phrase = findTaughtPhrase(context.profile.taughtPhrases, redactedText);
  const fields = phrase ? { ...MEANING_FIELDS[phrase.meaning], zoneCode: phrase.zoneCode } : readMessage(clauses);
  const message = { ...UNRECOGNIZED_MESSAGE, ...fields };
  const terms = clauses.flat();
  return isSetupReply(message) ? { ...message, ...readSetupReference(terms) } : { ...message, slot: findSlot(terms, ['card']) };
}

/** True for a text such as "OK", which a panel can send in reply to any command. */
export function isBareAcknowledgement(redactedText: string): boolean {
  const terms = parseClauses(redactedText, { profile: DEFAULT_PROFILE, panelName: '', zones: [] }).flat();
  return terms.length > 0 && hasOnlyConcepts(terms, ['success', 'accepted', 'echo']);
}

/** True if `message` can answer a setup command. Otherwise its `slot` is that of an RFID card that was used. */
export function isSetupReply(message: ParsedMessage): boolean {
  return message.isRejection || (message.isAcknowledgement && message.armState === null);
}
