export type ProfileParamList = {
  Profiles: undefined;
  ProfileEditor: { profileId: string };
  TaughtPhrases: { profileId: string };
  TeachPhrase: { eventId: string };
};
