import type { CommandAction } from './command';
import type { ParsedMessage } from './message';
import type { ZoneAttribute } from './zone';

/** An empty template disables its action. */
export type Templates = Record<CommandAction, string>;

/** The values that `{attr}` renders for a panel that has its own codes. */
export type AttributeCodes = Partial<Record<ZoneAttribute, string>>;

export type TaughtPhrase = {
  text: string;
  meaning: Partial<ParsedMessage>;
};

export type CommandProfile = {
  id: string;
  name: string;
  /** The built-in profile whose reply wording applies. A built-in profile is its own base. */
  baseProfileId: string;
  templates: Templates;
  attributeCodes: AttributeCodes;
  taughtPhrases: TaughtPhrase[];
};
