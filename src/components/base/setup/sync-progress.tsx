import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/base/progress-bar';
import { Text } from '@/components/ui';
import { useSyncProgressStore } from '@/stores/sync-progress-store';

/** Renders nothing unless a sync of several messages is running. */
export function SyncProgress(): ReactNode {
  const { t } = useTranslation();
  const progress = useSyncProgressStore(state => state.progress);
  if (progress === null || progress.messageCount === 1) {
    return null;
  }

  const label = t('sync.progress', progress);
  return (
    <View className="mb-1 gap-1.5 px-1">
      <Text aria-hidden variant="label">{label}</Text>
      <ProgressBar label={label} percentage={100 * progress.messageNumber / progress.messageCount} />
    </View>
  );
}
