import type { UseQueryResult } from '@tanstack/react-query';
import type { IncomingMessage } from '@/lib/services/message-validation.service';
import type { MessagePreview } from '@/lib/services/message.service';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/hooks/use-dependencies';
import { previewMessage } from '@/lib/services/message.service';

/** `message` is null until the user has chosen a panel. */
export function useMessagePreview(message: IncomingMessage | null): UseQueryResult<MessagePreview> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['message-preview', message],
    queryFn: message ? () => previewMessage(dependencies, message) : skipToken,
    placeholderData: keepPreviousData,
  });
}
