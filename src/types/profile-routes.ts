export type ProfileParamList = {
  Profiles: undefined;
  TeachPhrase: { eventId: string };
};
