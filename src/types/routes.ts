import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { BackupParamList } from './backup-routes';
import type { CameraParamList } from './camera-routes';
import type { ProfileParamList } from './profile-routes';
import type { SettingsParamList } from './settings-routes';
import type { SetupParamList } from './setup-routes';

export type TabParamList = {
  Control: undefined;
  Zones: undefined;
  Events: undefined;
  Camera: undefined;
  Settings: undefined;
};

export type RootStackParamList = BackupParamList & CameraParamList & ProfileParamList & SettingsParamList & SetupParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddPanel: undefined;
  EditPanel: undefined;
  AlarmResponse: undefined;
  EmergencyDetails: undefined;
  SimStatus: undefined;
  AlertLink: undefined;
};

export type StackRoute = {
  name: keyof RootStackParamList;
  component: ComponentType;
  /** `panel` needs an active panel; `setup` needs one that is not control-only. */
  access: 'always' | 'panel' | 'setup';
};
