export type SettingsParamList = {
  About: undefined;
  License: { licenseId: string };
};
