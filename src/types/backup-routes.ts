export type BackupParamList = {
  ImportSetup: undefined;
  ExportSetup: undefined;
  ShareWithMember: undefined;
};
