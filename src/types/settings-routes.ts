export type SettingsParamList = {
  About: undefined;
};
