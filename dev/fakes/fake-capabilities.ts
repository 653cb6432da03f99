import type { FakeAuthenticator } from './fake-authenticator';
import type { FakePlayerState } from './fake-camera-player';
import type { FakeDialer } from './fake-dialer';
import type { FakeFileTransfer } from './fake-file-transfer';
import type { FakeGallery } from './fake-gallery';
import type { FakeLinkReceiver } from './fake-link-receiver';
import type { FakeLocalNetwork } from './fake-local-network';
import type { FakePushGateway } from './fake-push-gateway';
import type { FakeScreenPrivacy } from './fake-screen-privacy';
import type { FakeSecretStore } from './fake-secret-store';
import type { FakeShareReceiver } from './fake-share-receiver';
import type { FakeSmsComposer } from './fake-sms-composer';
import type { FakeSnapshotStore } from './fake-snapshot-store';
import type { Capabilities } from '@/types/capabilities';
import { createFakeAuthenticator } from './fake-authenticator';
import { createFakeCameraPlayer } from './fake-camera-player';
import { createFakeClipboard } from './fake-clipboard';
import { createFakeCryptography } from './fake-cryptography';
import { createFakeDialer } from './fake-dialer';
import { createFakeFileTransfer } from './fake-file-transfer';
import { createFakeGallery } from './fake-gallery';
import { createFakeLinkReceiver } from './fake-link-receiver';
import { createFakeLocalNetwork } from './fake-local-network';
import { createFakePushGateway } from './fake-push-gateway';
import { createFakeScreenPrivacy } from './fake-screen-privacy';
import { createFakeSecretStore } from './fake-secret-store';
import { createFakeShareReceiver } from './fake-share-receiver';
import { createFakeSmsComposer } from './fake-sms-composer';
import { createFakeSnapshotStore } from './fake-snapshot-store';

type FakeCapabilities = Capabilities & {
  smsComposer: FakeSmsComposer;
  dialer: FakeDialer;
  secretStore: FakeSecretStore;
  authenticator: FakeAuthenticator;
  fileTransfer: FakeFileTransfer;
  pushGateway: FakePushGateway;
  shareReceiver: FakeShareReceiver;
  linkReceiver: FakeLinkReceiver;
  screenPrivacy: FakeScreenPrivacy;
  localNetwork: FakeLocalNetwork;
  snapshotStore: FakeSnapshotStore;
  gallery: FakeGallery;
  playerState: FakePlayerState;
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
    cryptography: createFakeCryptography(),
    fileTransfer: createFakeFileTransfer(),
    pushGateway: createFakePushGateway(),
    shareReceiver: createFakeShareReceiver(),
    linkReceiver: createFakeLinkReceiver(),
    screenPrivacy: createFakeScreenPrivacy(),
    fetch: () => Promise.reject(new TypeError('fetch failed: connection refused')),
    localNetwork: createFakeLocalNetwork(),
    snapshotStore: createFakeSnapshotStore(),
    gallery: createFakeGallery(),
    ...createFakeCameraPlayer(),
    SystemPasteButton: null,
    DateTimePicker: () => null,
  };
}
