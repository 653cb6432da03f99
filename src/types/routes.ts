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
};

export type StackRoute = {
  name: keyof RootStackParamList;
  component: ComponentType;
  /** `panel` needs an active panel; `setup` needs one that is not control-only. */
  access: 'always' | 'panel' | 'setup';
};
