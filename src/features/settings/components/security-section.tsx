import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, NoticeCard, Section, SwitchRow } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { usePreferences } from '@/hooks/use-preferences';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { setAppLockEnabled, setControlOnly } from '@/lib/services/settings/security-settings.service';
import { requestConfirmation } from '@/stores/confirmation-store';
import { useIsPasscodeMissing } from '../hooks/use-is-passcode-missing';

function AppLockRow({ canEnable }: { canEnable: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isAppLockEnabled } = usePreferences();
  const { mutate: saveAppLock, isPending } = useServiceMutation(setAppLockEnabled);

  return (
    <SwitchRow
      icon="lock-outline"
      tone="positive"
      title={t('settings.appLock.title')}
      subtitle={t('settings.appLock.description')}
      value={isAppLockEnabled}
      disabled={isPending || (!isAppLockEnabled && !canEnable)}
      onChange={saveAppLock}
    />
  );
}

function ControlOnlyRow({ canEnable }: { canEnable: boolean }): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const { mutate: saveControlOnly, isPending } = useServiceMutation(setControlOnly);

  function confirmControlOnly(): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.controlOnly.confirmation.title'),
      description: t('settings.controlOnly.confirmation.description', { name: panel.name }),
      confirmLabel: t('settings.controlOnly.confirmation.confirm'),
    });
  }

  async function changeControlOnly(controlOnly: boolean): Promise<void> {
    if (!controlOnly || await confirmControlOnly()) {
      saveControlOnly({ panelId: panel.id, controlOnly });
    }
  }

  return (
    <SwitchRow
      icon="account-lock-outline"
      tone="warning"
      title={t('settings.controlOnly.title')}
      subtitle={t('settings.controlOnly.description')}
      value={panel.controlOnly}
      disabled={isPending || (!panel.controlOnly && !canEnable)}
      onChange={controlOnly => void changeControlOnly(controlOnly)}
    />
  );
}

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const isPasscodeMissing = useIsPasscodeMissing();

  return (
    <Section title={t('settings.sections.security')} footnote={t('settings.securityFootnote')}>
      {isPasscodeMissing && (
        <NoticeCard icon="lock-open-alert-outline" tone="warning" title={t('settings.noPasscode.title')} subtitle={t('settings.noPasscode.description')} />
      )}
      <ListGroup>
        <AppLockRow canEnable={!isPasscodeMissing} />
        <ControlOnlyRow canEnable={!isPasscodeMissing} />
      </ListGroup>
    </Section>
  );
}
