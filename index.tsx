import type { Database } from '@/lib/database/database';
import type { Capabilities } from '@/types/capabilities';
import { registerRootComponent } from 'expo';
import { isPasteButtonAvailable } from 'expo-clipboard';
import { preventAutoHideAsync } from 'expo-splash-screen';
// Unlike React Native's `fetch`, Expo's streams the body and supports `redirect: 'manual'`.
import { fetch } from 'expo/fetch';
import { App } from '@/app/app';
import { authenticator } from '@/lib/device/authenticator';
import { CameraPlayer } from '@/lib/device/camera-player';
import { clipboard } from '@/lib/device/clipboard';
import { cryptography } from '@/lib/device/cryptography';
import { DateTimePicker } from '@/lib/device/date-time-picker';
import { deviceLocale } from '@/lib/device/device-locale';
import { dialer } from '@/lib/device/dialer';
import { fileTransfer } from '@/lib/device/file-transfer';
import { gallery } from '@/lib/device/gallery';
import { linkReceiver } from '@/lib/device/link-receiver';
import { localNetwork } from '@/lib/device/local-network';
import { openDatabase } from '@/lib/device/open-database';
import { pushGateway } from '@/lib/device/push-gateway';
import { screenPrivacy } from '@/lib/device/screen-privacy';
import { secretStore } from '@/lib/device/secret-store';
import { shareReceiver } from '@/lib/device/share-receiver';
import { smsComposer } from '@/lib/device/sms-composer';
import { snapshotStore } from '@/lib/device/snapshot-store';
import { SystemPasteButton } from '@/lib/device/system-paste-button';
import '@/global.css';

const capabilities: Capabilities = {
  smsComposer,
  dialer,
  secretStore,
  authenticator,
  clipboard,
  deviceLocale,
  cryptography,
  fileTransfer,
  pushGateway,
  shareReceiver,
  linkReceiver,
  screenPrivacy,
  fetch,
  localNetwork,
  snapshotStore,
  gallery,
  CameraPlayer,
  SystemPasteButton: isPasteButtonAvailable ? SystemPasteButton : null,
  DateTimePicker,
};

function openAppDatabase(): Promise<Database> {
  return openDatabase('nightlatch.db');
}

void preventAutoHideAsync();
registerRootComponent(() => <App capabilities={capabilities} openDatabase={openAppDatabase} />);
