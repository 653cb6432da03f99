import { useQuery } from '@tanstack/react-query';
import { useComposerStore } from '@/stores/composer-store';
import { useDependencies } from './use-dependencies';

type SmsAvailability = {
  canSendSms: boolean;
  recheckAvailability: () => void;
};

export function useSmsAvailability(): SmsAvailability {
  const { smsComposer } = useDependencies();
  const hasFailed = useComposerStore(state => state.hasFailed);
  const { data: isAvailable = true, isError, refetch } = useQuery({ queryKey: ['sms-availability'], queryFn: () => smsComposer.isAvailable() });

  function recheckAvailability(): void {
    useComposerStore.setState({ hasFailed: false });
    void refetch();
  }

  return { canSendSms: isAvailable && !isError && !hasFailed, recheckAvailability };
}
