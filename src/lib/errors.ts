import type { TranslationKey } from '@/lib/i18n/translation-key';

/** An expected failure. The user sees the translation of `messageKey`; `message` is for developers. */
export class UserFacingError extends Error {
  constructor(
    readonly messageKey: TranslationKey,
    message: string,
    readonly messageValues: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

/** The user cancelled a prompt, or repeated a tap. No notice is shown. */
export class CancellationError extends Error {}

export class MissingPasswordError extends Error {
  constructor(readonly panelId: string) {
    super(`Secret store has no password for panelId ${panelId}`);
  }
}

export class ComposerError extends UserFacingError {
  constructor() {
    super('commands.smsUnavailable', 'SmsComposer.send rejected');
  }
}
