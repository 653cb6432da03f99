import type { ReactNode } from 'react';
import type { CommandProfile } from '@/types/profile';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { describeArmText } from '@/lib/i18n/describe-profile';

type ProfileLinksProps = {
  profile: CommandProfile;
  onNavigate?: () => void;
};

/** The rows that open the editor and the taught phrases of `profile`. */
export function ProfileLinks({ profile, onNavigate }: ProfileLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phraseCount = profile.taughtPhrases.length;

  function openRoute(routeName: 'ProfileEditor' | 'TaughtPhrases'): void {
    onNavigate?.();
    navigation.navigate(routeName, { profileId: profile.id });
  }

  return (
    <>
      <ListRow icon="pencil-outline" tone="info" title={t('profiles.edit')} subtitle={describeArmText(profile, t)} onPress={() => openRoute('ProfileEditor')} />
      <ListRow
        icon="translate"
        tone="violet"
        title={t('profiles.phrases.title')}
        subtitle={phraseCount === 0 ? t('profiles.phrases.none') : t('profiles.phrases.count', { count: phraseCount })}
        onPress={() => openRoute('TaughtPhrases')}
      />
    </>
  );
}
