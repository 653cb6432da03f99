import type { RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { TaughtPhrase } from '@/types/profile';
import type { RootStackParamList } from '@/types/routes';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Button, EmptyState, FieldMessage, IconButton, ListGroup, ListRow, showNotice } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useProfile } from '@/hooks/use-profile';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { getProfileName } from '@/lib/i18n/describe-profile';
import { removePhrase } from '@/lib/services/profile/taught-phrase.service';
import { requestConfirmation } from '@/stores/confirmation-store';
import { getMeaningAppearance } from './phrase-appearance';

export function TaughtPhrasesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileId } = useRoute<RouteProp<RootStackParamList, 'TaughtPhrases'>>().params;
  const panel = useActivePanel();
  const profile = useProfile(profileId);
  const removal = useServiceMutation(removePhrase, { onSuccess: () => showNotice({ tone: 'positive', message: t('profiles.phrases.removal.done') }) });

  async function confirmRemoval(phrase: TaughtPhrase): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profiles.phrases.removal.title'),
      description: t('profiles.phrases.removal.description', { text: phrase.text }),
      confirmLabel: t('profiles.phrases.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate({ panelId: panel.id, profileId, phrase });
    }
  }

  function renderPhrase(phrase: TaughtPhrase): ReactNode {
    const { text, meaning, zoneCode } = phrase;
    const appearance = getMeaningAppearance(meaning, t);
    const removalLabel = t('profiles.phrases.removal.button', { text });

    return (
      <ListRow
        key={text}
        {...appearance}
        title={zoneCode === null ? appearance.title : `${appearance.title} · ${zoneCode}`}
        subtitle={t('common.quotation', { text })}
        trailing={<IconButton icon="trash-can-outline" label={removalLabel} disabled={removal.isPending} onPress={() => void confirmRemoval(phrase)} />}
      />
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('profiles.phrases.title')} subtitle={getProfileName(profile, t)} />}>
      {profile.taughtPhrases.length === 0
        ? (
            <EmptyState icon="translate" title={t('profiles.phrases.emptyTitle')} description={t('profiles.phrases.hint')}>
              <Button variant="secondary" label={t('profiles.phrases.openEvents')} onPress={() => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true })} />
            </EmptyState>
          )
        : (
            <>
              <ListGroup>{profile.taughtPhrases.map(renderPhrase)}</ListGroup>
              <FieldMessage hint={t('profiles.phrases.hint')} />
            </>
          )}
    </ScrollScreen>
  );
}
