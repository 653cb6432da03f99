import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listProfiles } from '@/lib/services/profile-query.service';

type ProfileFieldProps = {
  profileId: string;
  onChange: (profileId: string) => void;
};

export function ProfileField({ profileId, onChange }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = useDatabaseQuery(['profiles'], listProfiles).map(profile => ({ value: profile.id, title: profile.name }));

  return <SelectField label={t('panels.profile')} options={options} value={profileId} onChange={onChange} />;
}
