import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui';
import { useProfiles } from '@/hooks/use-profiles';
import { describeArmText, describeProfileOrigin, getProfileName } from '@/lib/i18n/describe-profile';

type ProfileFieldProps = {
  profileId: string;
  onChange: (profileId: string) => void;
};

export function ProfileField({ profileId, onChange }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const options = profiles.map(profile => ({ value: profile.id, title: getProfileName(profile, t), subtitle: describeProfileOrigin(profile, t) }));
  const selectedProfile = profiles.find(profile => profile.id === profileId);
  const hint = selectedProfile && `${describeArmText(selectedProfile, t)}\n${describeProfileOrigin(selectedProfile, t)}`;

  return <SelectField label={t('panels.profile')} hint={hint} options={options} value={profileId} onChange={onChange} />;
}
