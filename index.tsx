import type { Database } from '@/lib/database/database';
import type { Capabilities } from '@/types/capabilities';
import { registerRootComponent } from 'expo';
import { isPasteButtonAvailable } from 'expo-clipboard';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/app/app';
import { authenticator } from '@/lib/device/authenticator';
import { cameraCapabilities } from '@/lib/device/camera-capabilities';
import { clipboard } from '@/lib/device/clipboard';
import { cryptography } from '@/lib/device/cryptography';
import { DateTimePicker } from '@/lib/device/date-time-picker';
import { deviceLocale } from '@/lib/device/device-locale';
import { dialer } from '@/lib/device/dialer';
import { fileTransfer } from '@/lib/device/file-transfer';
import { linkReceiver } from '@/lib/device/link-receiver';
import { openDatabase } from '@/lib/device/open-database';
import { pushGateway } from '@/lib/device/push-gateway';
import { screenPrivacy } from '@/lib/device/screen-privacy';
import { secretStore } from '@/lib/device/secret-store';
import { shareReceiver } from '@/lib/device/share-receiver';
import { smsComposer } from '@/lib/device/sms-composer';
import { SystemPasteButton } from '@/lib/device/system-paste-button';
import '@/global.css';

const capabilities: Capabilities = {
  ...cameraCapabilities,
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
  SystemPasteButton: isPasteButtonAvailable ? SystemPasteButton : null,
  DateTimePicker,
};

function openAppDatabase(): Promise<Database> {
  return openDatabase('nightlatch.db');
}

void preventAutoHideAsync();
registerRootComponent(() => <App capabilities={capabilities} openDatabase={openAppDatabase} />);
