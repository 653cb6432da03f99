import type { ReactNode } from 'react';
import type { Camera } from '@/lib/database/schema';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useDependencies } from '@/hooks/use-dependencies';
import { useTimeFormat } from '@/hooks/use-time-format';
import { MediaLabel } from './media-overlay';

/** The image always carries its time, so that nobody takes it for live video. */
export function LastSnapshot({ camera: { lastSnapshotUri, lastSnapshotAt } }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const { snapshotStore } = useDependencies();
  const { formatInstant } = useTimeFormat();

  if (lastSnapshotUri === null || lastSnapshotAt === null) {
    return (
      <View className="aspect-video items-center justify-center gap-1 rounded-2xl bg-media">
        <Icon name="cctv" size={36} color="onMedia" />
        <Text variant="caption" color="onMedia">{t('camera.noSnapshot')}</Text>
      </View>
    );
  }
  return (
    <View className="aspect-video overflow-hidden rounded-2xl bg-media">
      <Image source={{ uri: snapshotStore.getUri(lastSnapshotUri) }} contentFit="contain" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      <MediaLabel label={t('camera.lastSnapshot', { time: formatInstant(lastSnapshotAt) })}>
        <Icon name="history" size={15} color="onMedia" />
      </MediaLabel>
    </View>
  );
}
