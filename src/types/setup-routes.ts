export type SetupParamList = {
  ZoneEdit: { zoneCode: string };
  RfidCards: undefined;
  Schedules: undefined;
  AlertNumbers: undefined;
  ContactId: undefined;
  Sync: undefined;
  Help: undefined;
};
