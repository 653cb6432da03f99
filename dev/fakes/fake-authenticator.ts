import type { AuthenticationResult, Authenticator } from '@/types/capabilities';

export type FakeAuthenticator = Authenticator & {
  /** The result of the next prompts. */
  result: AuthenticationResult;
  promptCount: number;
};

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    result: 'success',
    promptCount: 0,
    isAvailable: async () => authenticator.result !== 'unavailable',
    async authenticate() {
      authenticator.promptCount += 1;
      return authenticator.result;
    },
  };
  return authenticator;
}
