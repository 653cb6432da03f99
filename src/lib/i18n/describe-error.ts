import { t } from 'i18next';
import { UserFacingError } from '@/lib/errors';

/** Never returns `error.message`: that of a failed query can contain its parameters. */
export function describeError(error: unknown): string {
  return error instanceof UserFacingError ? t(error.messageKey, error.messageValues) : t('common.errors.unexpected');
}
