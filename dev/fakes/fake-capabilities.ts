import type { FakeAuthenticator } from './fake-authenticator';
import type { FakeDialer } from './fake-dialer';
import type { FakeSecretStore } from './fake-secret-store';
import type { FakeSmsComposer } from './fake-sms-composer';
import type { Capabilities } from '@/types/capabilities';
import { createFakeAuthenticator } from './fake-authenticator';
import { createFakeClipboard } from './fake-clipboard';
import { createFakeDialer } from './fake-dialer';
import { createFakeSecretStore } from './fake-secret-store';
import { createFakeSmsComposer } from './fake-sms-composer';

export type FakeCapabilities = Capabilities & {
  smsComposer: FakeSmsComposer;
  dialer: FakeDialer;
  secretStore: FakeSecretStore;
  authenticator: FakeAuthenticator;
};

/** Imports no React Native, so that service tests run on plain Node. Its components render nothing. */
export function createFakeCapabilities(): FakeCapabilities {
  return {
    smsComposer: createFakeSmsComposer('sent'),
    dialer: createFakeDialer(),
    secretStore: createFakeSecretStore(),
    authenticator: createFakeAuthenticator(),
    clipboard: createFakeClipboard(),
    deviceLocale: { getLanguageCodes: () => ['en'], uses24HourClock: () => true },
    SystemPasteButton: null,
    DateTimePicker: () => null,
  };
}
