import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useSendCommand } from '@/hooks/use-send-command';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { setOneKeyMode } from '@/lib/services/panel/panel.service';
import { ONE_KEY_MODES } from '@/types/panel';

export function OneKeySection(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const { hasTemplate } = useSendCommand();
  const { mutate: saveMode } = useServiceMutation(setOneKeyMode);

  return hasTemplate('oneKey') && (
    <SelectField
      label={t('control.oneKeyMode')}
      options={ONE_KEY_MODES.map(mode => ({ value: mode, title: t(`control.oneKeyModes.${mode}`) }))}
      value={panel.oneKeyMode}
      onChange={oneKeyMode => saveMode({ panelId: panel.id, oneKeyMode })}
    />
  );
}
