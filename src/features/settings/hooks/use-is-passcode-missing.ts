import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '@/hooks/use-dependencies';

/** True once the phone has reported that it has neither a passcode nor biometrics. */
export function useIsPasscodeMissing(): boolean {
  const { authenticator } = useDependencies();
  const { data: isAvailable } = useQuery({ queryKey: ['authenticator-availability'], queryFn: () => authenticator.isAvailable() });
  return isAvailable === false;
}
