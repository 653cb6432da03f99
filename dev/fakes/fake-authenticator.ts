import type { AuthenticationResult, Authenticator } from '@/types/capabilities';

export type FakeAuthenticator = Authenticator & {
  /** The result of the next prompts. `error` rejects, as the adapter does after a lockout. */
  result: AuthenticationResult | 'error';
  promptCount: number;
};

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    result: 'success',
    promptCount: 0,
    isAvailable: async () => authenticator.result !== 'unavailable',
    async authenticate() {
      authenticator.promptCount += 1;
      if (authenticator.result === 'error') {
        throw new Error('FakeAuthenticator.result is error');
      }
      return authenticator.result;
    },
  };
  return authenticator;
}
