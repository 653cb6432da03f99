import type { ReactNode } from 'react';
import type { PanelInput } from '@/lib/schemas/panel';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/layout/stack-header';
import { Button } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { editedPanelSchema } from '@/lib/schemas/panel';
import { deletePanel, updatePanel } from '@/lib/services/panel/panel.service';
import { requestConfirmation } from '@/stores/confirmation-store';
import { PanelForm } from './components/panel-form';

export function EditPanelScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: panelId, name, simNumber, userSlot, profileId } = useActivePanel();
  const { mutateAsync: savePanel } = useServiceMutation(updatePanel);
  const deletion = useServiceMutation(deletePanel);

  async function submitPanel(values: PanelInput): Promise<void> {
    await savePanel({ ...values, panelId });
    navigation.navigate('Tabs', { screen: 'Control' }, { pop: true });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('panels.deletion.title', { name }),
      description: t('panels.deletion.description'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(panelId);
    }
  }

  return (
    <PanelForm
      header={<StackHeader title={t('panels.editTitle')} subtitle={name} />}
      schema={editedPanelSchema}
      defaultValues={{ name, simNumber, userSlot, profileId, password: '' }}
      passwordHint={t('panels.keepPasswordHint')}
      onSubmit={submitPanel}
    >
      <Button
        variant="danger"
        icon="trash-can-outline"
        className="mt-3"
        label={t('panels.deletion.button')}
        disabled={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </PanelForm>
  );
}
