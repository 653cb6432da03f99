import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';
import type { AppDependencies } from '@/lib/dependencies';
import { useMutation } from '@tanstack/react-query';
import { useDependencies } from './use-dependencies';

export type ServiceFunction<Input, Output> = (dependencies: AppDependencies, input: Input) => Output | Promise<Output>;

/** Runs a service function. The query client shows its error, if any, and then refreshes every query. */
export function useServiceMutation<Output, Input = void>(
  serviceFunction: ServiceFunction<Input, Output>,
  options?: UseMutationOptions<Output, Error, Input>,
): UseMutationResult<Output, Error, Input> {
  const dependencies = useDependencies();
  return useMutation({ ...options, mutationFn: async input => serviceFunction(dependencies, input) });
}
