import type { ComponentType } from 'react';
import type { CameraCapabilities } from './camera-capabilities';

/** Android always reports `unknown`. */
export type SmsResult = 'sent' | 'cancelled' | 'unknown';

export type SmsComposer = {
  isAvailable: () => Promise<boolean>;
  send: (to: string, text: string) => Promise<SmsResult>;
};

export type Dialer = {
  isAvailable: () => Promise<boolean>;
  dial: (phoneNumber: string) => Promise<void>;
};

export type SecretStore = {
  getSecret: (key: string) => Promise<string | null>;
  setSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
};

/** `unavailable` means that the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'unavailable';

export type Authenticator = {
  isAvailable: () => Promise<boolean>;
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
};

export type Clipboard = {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
};

export type DeviceLocale = {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes: () => string[];
  uses24HourClock: () => boolean;
};

export type DigestAlgorithm = 'MD5' | 'SHA-1' | 'SHA-256';

export type Cryptography = {
  getRandomBytes: (byteCount: number) => Uint8Array;
  computeDigest: (algorithm: DigestAlgorithm, bytes: Uint8Array) => Promise<Uint8Array>;
};

export type TextFile = {
  name: string;
  mimeType: string;
  text: string;
};

export type PickedFile = {
  byteCount: number;
  readText: () => Promise<string>;
};

export type FileTransfer = {
  /** Resolves to null if the user cancels the picker. */
  pickFile: () => Promise<PickedFile | null>;
  shareFile: (file: TextFile) => Promise<void>;
};

export type Unsubscribe = () => void;

export type PushGateway = {
  register: () => Promise<void>;
  onMessage: (handler: (text: string) => void) => Unsubscribe;
};

export type ShareReceiver = {
  /** Delivers each shared text once, including the one that launched the app. */
  onText: (handler: (text: string) => void) => Unsubscribe;
};

export type LinkReceiver = {
  /** Delivers each opened URL once, including the one that launched the app. */
  onUrl: (handler: (url: string) => void) => Unsubscribe;
};

export type ScreenPrivacy = {
  /** While enabled, the app switcher shows no preview of the app's content. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
};

export type SystemPasteButtonProps = {
  backgroundColor: string;
  foregroundColor: string;
  onPaste: (text: string) => void;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when the picker is a dialog and has closed. The parent then unmounts it. */
  onClose: () => void;
};

/** What the app needs from the phone. An entry point passes these to `<App>`. */
export type Capabilities = CameraCapabilities & {
  smsComposer: SmsComposer;
  dialer: Dialer;
  secretStore: SecretStore;
  authenticator: Authenticator;
  clipboard: Clipboard;
  deviceLocale: DeviceLocale;
  cryptography: Cryptography;
  fileTransfer: FileTransfer;
  pushGateway: PushGateway;
  shareReceiver: ShareReceiver;
  linkReceiver: LinkReceiver;
  screenPrivacy: ScreenPrivacy;
  /** Pastes without a permission prompt. Null where the system has no such control. */
  SystemPasteButton: ComponentType<SystemPasteButtonProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
