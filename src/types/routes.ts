import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

export type TabParamList = {
  Control: undefined;
  Zones: undefined;
  Events: undefined;
  Camera: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddPanel: undefined;
  EditPanel: undefined;
  AlarmResponse: undefined;
  EmergencyDetails: undefined;
  SimStatus: undefined;
  AlertLink: undefined;
  ZoneEdit: { zoneCode: string };
  RfidCards: undefined;
  Schedules: undefined;
  AlertNumbers: undefined;
  ContactId: undefined;
  Sync: undefined;
  Help: undefined;
  Profiles: undefined;
  ProfileEditor: { profileId: string };
  TaughtPhrases: { profileId: string };
  TeachPhrase: { eventId: string };
  CameraView: { cameraId: string };
  CameraLogin: { cameraId: string };
  AddCamera: undefined;
  EditCamera: { cameraId: string };
  CameraScan: undefined;
  CameraConnect: { host: string; port: number };
  ImportSetup: undefined;
  ExportSetup: undefined;
  ShareWithMember: undefined;
  About: undefined;
  License: { licenseId: string };
};

export type StackRoute = {
  name: keyof RootStackParamList;
  component: ComponentType;
  /** `panel` needs an active panel; `setup` needs one that is not control-only. */
  access: 'always' | 'panel' | 'setup';
};
