export type SetupParamList = {
  RfidCards: undefined;
  Schedules: undefined;
  AlertNumbers: undefined;
  ContactId: undefined;
  Help: undefined;
};
