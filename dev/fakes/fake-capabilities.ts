import type { FakeAuthenticator } from './fake-authenticator';
import type { FakeCameraCapabilities } from './fake-camera-capabilities';
import type { FakeDialer } from './fake-dialer';
import type { FakeFileTransfer } from './fake-file-transfer';
import type { FakeLinkReceiver } from './fake-link-receiver';
import type { FakePushGateway } from './fake-push-gateway';
import type { FakeScreenPrivacy } from './fake-screen-privacy';
import type { FakeSecretStore } from './fake-secret-store';
import type { FakeShareReceiver } from './fake-share-receiver';
import type { FakeSmsComposer } from './fake-sms-composer';
import type { Capabilities } from '@/types/capabilities';
import { createFakeAuthenticator } from './fake-authenticator';
import { createFakeCameraCapabilities } from './fake-camera-capabilities';
import { createFakeClipboard } from './fake-clipboard';
import { createFakeCryptography } from './fake-cryptography';
import { createFakeDialer } from './fake-dialer';
import { createFakeFileTransfer } from './fake-file-transfer';
import { createFakeLinkReceiver } from './fake-link-receiver';
import { createFakePushGateway } from './fake-push-gateway';
import { createFakeScreenPrivacy } from './fake-screen-privacy';
import { createFakeSecretStore } from './fake-secret-store';
import { createFakeShareReceiver } from './fake-share-receiver';
import { createFakeSmsComposer } from './fake-sms-composer';

export type FakeCapabilities = Capabilities & FakeCameraCapabilities & {
  smsComposer: FakeSmsComposer;
  dialer: FakeDialer;
  secretStore: FakeSecretStore;
  authenticator: FakeAuthenticator;
  fileTransfer: FakeFileTransfer;
  pushGateway: FakePushGateway;
  shareReceiver: FakeShareReceiver;
  linkReceiver: FakeLinkReceiver;
  screenPrivacy: FakeScreenPrivacy;
};

/** Imports no React Native, so that service tests run on plain Node. Its components render nothing. */
export function createFakeCapabilities(): FakeCapabilities {
  return {
    ...createFakeCameraCapabilities(),
    smsComposer: createFakeSmsComposer('sent'),
    dialer: createFakeDialer(),
    secretStore: createFakeSecretStore(),
    authenticator: createFakeAuthenticator(),
    clipboard: createFakeClipboard(),
    deviceLocale: { getLanguageCodes: () => ['en'], uses24HourClock: () => true },
    cryptography: createFakeCryptography(),
    fileTransfer: createFakeFileTransfer(),
    pushGateway: createFakePushGateway(),
    shareReceiver: createFakeShareReceiver(),
    linkReceiver: createFakeLinkReceiver(),
    screenPrivacy: createFakeScreenPrivacy(),
    SystemPasteButton: null,
    DateTimePicker: () => null,
  };
}
