import type { ReactNode } from 'react';
import type { CommandProfile } from '@/types/profile';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/base/delete-button';
import { Button, FieldMessage, ListGroup, Sheet, showNotice } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { usePanels } from '@/hooks/use-panels';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { describeProfileOrigin, getProfileName } from '@/lib/i18n/describe-profile';
import { isBuiltInProfile } from '@/lib/protocol/built-in-profiles';
import { updatePanel } from '@/lib/services/panel/panel.service';
import { deleteProfile, duplicateProfile } from '@/lib/services/profile/profile.service';
import { requestConfirmation } from '@/stores/confirmation-store';
import { ProfileLinks } from './profile-links';

type ProfileSheetProps = {
  profile: CommandProfile;
  onClose: () => void;
};

export function ProfileSheet({ profile, onClose }: ProfileSheetProps): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const usingPanel = usePanels().find(({ profileId }) => profileId === profile.id);
  const name = getProfileName(profile, t);
  const request = { panelId: panel.id, profileId: profile.id };

  function closeWithNotice(message: string): void {
    onClose();
    showNotice({ tone: 'positive', message });
  }

  const selection = useServiceMutation(updatePanel, { onSuccess: () => closeWithNotice(t('profiles.selection.done', { name, panelName: panel.name })) });
  const duplication = useServiceMutation(duplicateProfile, { onSuccess: copy => closeWithNotice(t('profiles.saved', { name: copy.name })) });
  const deletion = useServiceMutation(deleteProfile, { onSuccess: () => closeWithNotice(t('profiles.deletion.done', { name })) });

  async function confirmSelection(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profiles.selection.title', { name }),
      description: t('profiles.selection.description'),
      confirmLabel: t('profiles.selection.confirm'),
    });
    if (isConfirmed) {
      selection.mutate({ ...panel, ...request, password: '' });
    }
  }

  return (
    <Sheet title={name} description={describeProfileOrigin(profile, t)} onClose={onClose}>
      <ListGroup><ProfileLinks profile={profile} onNavigate={onClose} /></ListGroup>
      {profile.id !== panel.profileId && (
        <Button label={t('profiles.selection.button', { panelName: panel.name })} disabled={selection.isPending} onPress={() => void confirmSelection()} />
      )}
      <Button variant="secondary" icon="content-copy" label={t('profiles.duplicate')} disabled={duplication.isPending} onPress={() => duplication.mutate(request)} />
      {!isBuiltInProfile(profile) && (
        <>
          <DeleteButton
            label={t('profiles.deletion.button')}
            question={t('profiles.deletion.title', { name })}
            consequence={t('profiles.deletion.description')}
            disabled={usingPanel !== undefined || deletion.isPending}
            onConfirm={() => deletion.mutate(request)}
          />
          {usingPanel && <FieldMessage hint={t('profiles.errors.inUse', { name: usingPanel.name })} />}
        </>
      )}
    </Sheet>
  );
}
