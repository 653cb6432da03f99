import type { ReactNode } from 'react';
import type { PanelInput } from '@/lib/schemas/panel';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/layout/stack-header';
import { TabHeader } from '@/components/layout/tab-header';
import { Button } from '@/components/ui';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { DEFAULT_PROFILE } from '@/lib/protocol/built-in-profiles';
import { newPanelSchema } from '@/lib/schemas/panel';
import { createPanel } from '@/lib/services/panel/panel.service';
import { PanelForm } from './components/panel-form';

const DEFAULT_VALUES: PanelInput = { name: '', simNumber: '', password: '', userSlot: 1, profileId: DEFAULT_PROFILE.id };

/** A stack screen, and also the content of the first tab while no panel exists. */
export function AddPanelScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStackScreen = useRoute().name === 'AddPanel';
  const { mutateAsync: savePanel } = useServiceMutation(createPanel);

  async function submitPanel(values: PanelInput): Promise<void> {
    await savePanel(values);
    navigation.navigate('Tabs', { screen: 'Control' }, { pop: true });
  }

  return (
    <PanelForm
      header={isStackScreen
        ? <StackHeader title={t('panels.addTitle')} />
        : <TabHeader title={t('panels.addTitle')} subtitle={t('panels.welcome')} />}
      schema={newPanelSchema}
      defaultValues={DEFAULT_VALUES}
      passwordHint={t('panels.passwordHint')}
      onSubmit={submitPanel}
    >
      <Button variant="secondary" icon="file-import-outline" label={t('panels.importSetup')} onPress={() => navigation.navigate('ImportSetup')} />
    </PanelForm>
  );
}
