import type { UseMutationOptions } from '@tanstack/react-query';
import type { ServiceFunction } from './use-service-mutation';
import { useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { useServiceMutation } from './use-service-mutation';

type ExclusiveMutation<Input> = {
  isPending: boolean;
  /** Does nothing while an earlier call is pending. */
  mutate: (input: Input) => void;
};

/** For a service function that must not run twice. Both taps of a double tap can arrive before `isPending` renders. */
export function useExclusiveMutation<Output, Input>(
  serviceFunction: ServiceFunction<Input, Output>,
  options?: UseMutationOptions<Output, Error, Input>,
): ExclusiveMutation<Input> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useServiceMutation(serviceFunction, { ...options, mutationKey });

  function mutate(input: Input): void {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutation.mutate(input);
    }
  }

  return { isPending: mutation.isPending, mutate };
}
