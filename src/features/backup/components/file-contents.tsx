import type { ReactNode } from 'react';
import type { Panel } from '@/lib/database/schema';
import type { CommandProfile } from '@/types/profile';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { isBuiltInProfile } from '@/lib/protocol/built-in-profiles';
import { mayContainPassword } from '@/lib/schemas/setup-file';
import { joinNames } from '../join-names';

type FileContentsProps = {
  panels: Panel[];
  profiles: CommandProfile[];
};

/** What an export of `panels` and `profiles` contains, and what it omits. */
export function FileContents({ panels, profiles }: FileContentsProps): ReactNode {
  const { t } = useTranslation();
  const customProfiles = profiles.filter(profile => !isBuiltInProfile(profile));
  const omittedPhraseCount = customProfiles.flatMap(profile => profile.taughtPhrases).filter(mayContainPassword).length;

  return (
    <>
      <Section title={t('backup.contents.included')} footnote={t('backup.contents.privacy')}>
        <ListGroup>
          <ListRow icon="shield-home-outline" tone="positive" title={joinNames(panels)} subtitle={t('backup.contents.setup')} />
          <ListRow icon="video-outline" tone="info" title={t('backup.contents.cameras')} subtitle={t('backup.contents.camerasDescription')} />
          {customProfiles.length > 0 && (
            <ListRow icon="message-cog-outline" tone="violet" title={t('backup.contents.profiles')} subtitle={joinNames(customProfiles)} />
          )}
        </ListGroup>
      </Section>
      <Section title={t('backup.contents.excluded')}>
        <ListGroup>
          <ListRow icon="key-outline" title={t('backup.contents.passwords')} subtitle={t('backup.contents.passwordsDescription')} />
          <ListRow icon="history" title={t('backup.contents.history')} subtitle={t('backup.contents.historyDescription')} />
          {omittedPhraseCount > 0 && (
            <ListRow
              icon="message-alert-outline"
              tone="warning"
              title={t('backup.contents.phrases', { count: omittedPhraseCount })}
              subtitle={t('backup.contents.phrasesDescription')}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
