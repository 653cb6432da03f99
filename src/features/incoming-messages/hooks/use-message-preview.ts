import type { IncomingMessage } from '@/lib/services/message/message-validation.service';
import type { MessagePreview } from '@/lib/services/message/message.service';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/hooks/use-dependencies';
import { UserFacingError } from '@/lib/errors';
import { describeError } from '@/lib/i18n/describe-error';
import { previewMessage } from '@/lib/services/message/message.service';

type PreviewResult = {
  preview?: MessagePreview;
  textError?: string;
  timeError?: string;
};

function assignErrorToField(error: unknown): PreviewResult {
  const isTimeError = error instanceof UserFacingError && error.messageKey === 'paste.errors.futureTime';
  return isTimeError ? { timeError: describeError(error) } : { textError: describeError(error) };
}

/** The previous result stays until the next one is ready, and while `message` is null. */
export function useMessagePreview(message: IncomingMessage | null): PreviewResult {
  const dependencies = useDependencies();
  const { data } = useQuery<PreviewResult>({
    queryKey: ['message-preview', message],
    queryFn: message ? () => previewMessage(dependencies, message).then(preview => ({ preview }), assignErrorToField) : skipToken,
    placeholderData: keepPreviousData,
  });
  return data ?? {};
}
