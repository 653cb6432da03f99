import type { UseMutationResult } from '@tanstack/react-query';
import type { ServiceFunction } from './use-service-mutation';
import type { AppDependencies } from '@/lib/dependencies';
import { useIsMutating } from '@tanstack/react-query';
import { CancellationError, ComposerError, MissingPasswordError } from '@/lib/errors';
import { useComposerStore } from '@/stores/composer-store';
import { requestPassword } from '@/stores/password-request-store';
import { useServiceMutation } from './use-service-mutation';

const COMPOSER_MUTATION_KEY = ['composer'];

/** Runs a service function that opens the SMS composer, and asks for the panel's password if it is missing. */
export function useComposerMutation<Input>(compose: ServiceFunction<Input, void>): UseMutationResult<void, Error, Input> {
  async function composeWithPassword(dependencies: AppDependencies, input: Input): Promise<void> {
    try {
      await compose(dependencies, input);
    }
    catch (error) {
      if (!(error instanceof MissingPasswordError)) {
        throw error;
      }
      if (!await requestPassword({ panelId: error.panelId })) {
        throw new CancellationError(`Password sheet for panelId ${error.panelId} was closed`);
      }
      await compose(dependencies, input);
    }
  }

  return useServiceMutation(composeWithPassword, {
    mutationKey: COMPOSER_MUTATION_KEY,
    onError: (error) => {
      if (error instanceof ComposerError) {
        useComposerStore.setState({ hasFailed: true });
      }
    },
  });
}

export function useIsComposerOpen(): boolean {
  return useIsMutating({ mutationKey: COMPOSER_MUTATION_KEY }) > 0;
}
