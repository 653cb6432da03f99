import type { ReactNode } from 'react';
import type { CommandProfile } from '@/types/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useProfile } from '@/hooks/use-profile';
import { useProfiles } from '@/hooks/use-profiles';
import { describeProfileOrigin, getProfileName } from '@/lib/i18n/describe-profile';
import { isBuiltInProfile } from '@/lib/protocol/built-in-profiles';
import { ProfileLinks } from './components/profile-links';
import { ProfileSheet } from './components/profile-sheet';

export function ProfilesScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const activeProfile = useProfile(panel.profileId);
  const otherProfiles = useProfiles().filter(profile => profile.id !== activeProfile.id);
  const customProfiles = otherProfiles.filter(profile => !isBuiltInProfile(profile));
  const [selectedProfile, setSelectedProfile] = useState<CommandProfile | null>(null);

  function renderProfile(profile: CommandProfile): ReactNode {
    return (
      <ListRow
        key={profile.id}
        icon={profile.id === activeProfile.id ? 'message-cog-outline' : undefined}
        tone="accent"
        title={getProfileName(profile, t)}
        subtitle={describeProfileOrigin(profile, t)}
        onPress={() => setSelectedProfile(profile)}
      />
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('profiles.title')} subtitle={panel.name} />}>
      <Section title={t('profiles.sections.active')} footnote={t('profiles.introduction')}>
        <ListGroup>
          {renderProfile(activeProfile)}
          <ProfileLinks profile={activeProfile} />
        </ListGroup>
      </Section>
      {customProfiles.length > 0 && (
        <Section title={t('profiles.sections.custom')}>
          <ListGroup>{customProfiles.map(renderProfile)}</ListGroup>
        </Section>
      )}
      <Section title={t('profiles.sections.builtIn')}>
        <ListGroup>{otherProfiles.filter(isBuiltInProfile).map(renderProfile)}</ListGroup>
      </Section>
      {selectedProfile && <ProfileSheet profile={selectedProfile} onClose={() => setSelectedProfile(null)} />}
    </ScrollScreen>
  );
}
