import type { ComponentType } from 'react';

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
export type Capabilities = {
  smsComposer: SmsComposer;
  dialer: Dialer;
  secretStore: SecretStore;
  authenticator: Authenticator;
  clipboard: Clipboard;
  deviceLocale: DeviceLocale;
  /** Pastes without a permission prompt. Null where the system has no such control. */
  SystemPasteButton: ComponentType<SystemPasteButtonProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
