import type { ReactNode } from 'react';
import type { Notice } from './show-notice';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { IconButton } from './icon-button';
import { RowContent } from './list-row';

const TONE_ICONS = { positive: 'check', warning: 'alert-outline', danger: 'alert-circle-outline' } as const;

function FlashNotice({ message: { message, tone, action } }: { message: Notice }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function runAction(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <View className="mx-4 rounded-2xl border border-divider bg-surface px-3 py-2 shadow-floating" style={{ marginTop: insets.top + 8 }}>
      <RowContent
        icon={TONE_ICONS[tone]}
        tone={tone}
        title={message}
        trailing={action
          ? <Button variant="secondary" size="compact" label={action.label} onPress={runAction} />
          : <IconButton icon="close" label={t('common.closeNotice')} onPress={hideMessage} />}
      />
    </View>
  );
}

/** Mounted once, above everything else. */
export function FlashNoticeHost(): ReactNode {
  return <FlashMessage position="top" MessageComponent={FlashNotice} />;
}
