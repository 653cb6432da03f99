import type { ReactNode } from 'react';
import type { PanelInput } from '@/lib/schemas/panel';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/base/delete-button';
import { StackHeader } from '@/components/layout/stack-header';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { editedPanelSchema } from '@/lib/schemas/panel';
import { deletePanel, updatePanel } from '@/lib/services/panel/panel.service';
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

  return (
    <PanelForm
      header={<StackHeader title={t('panels.editTitle')} subtitle={name} />}
      schema={editedPanelSchema}
      defaultValues={{ name, simNumber, userSlot, profileId, password: '' }}
      passwordHint={t('panels.keepPasswordHint')}
      onSubmit={submitPanel}
    >
      <DeleteButton
        className="mt-3"
        label={t('panels.deletion.button')}
        question={t('panels.deletion.title', { name })}
        consequence={t('panels.deletion.description')}
        disabled={deletion.isPending}
        onConfirm={() => deletion.mutate(panelId)}
      />
    </PanelForm>
  );
}
