import type { ReactNode } from 'react';
import type { Notice } from './show-notice';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const TONE_ICONS = { positive: 'check-circle', warning: 'alert', danger: 'alert-circle' } as const;

/** It covers the header's buttons, so a tap anywhere on it closes it. */
function FlashNotice({ message: { message, tone, action } }: { message: Notice }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function runAction(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <Pressable
      accessible={false}
      className="mx-2 flex-row items-center gap-2.5 rounded-2xl border border-outline/40 bg-surface py-2 pr-2 pl-3.5 shadow-floating"
      style={{ marginTop: insets.top + 6 }}
      onPress={() => hideMessage()}
    >
      <Icon name={TONE_ICONS[tone]} size={24} color={tone} />
      <Text variant="strong" className="flex-1">{message}</Text>
      {action
        ? (
            <Touchable className="min-h-11 justify-center rounded-full bg-foreground/8 px-3.5" onPress={runAction}>
              <Text variant="label">{action.label}</Text>
            </Touchable>
          )
        : <IconButton icon="close" label={t('common.closeNotice')} onPress={hideMessage} />}
    </Pressable>
  );
}

/** Mounted once, above everything else. */
export function FlashNoticeHost(): ReactNode {
  return <FlashMessage position="top" MessageComponent={FlashNotice} />;
}
