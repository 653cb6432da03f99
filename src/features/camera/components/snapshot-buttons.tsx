import type { ReactNode } from 'react';
import type { SnapshotRequest } from '@/lib/services/camera/camera-snapshot.service';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '@/components/base/action-tile';
import { showNotice } from '@/components/ui';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { saveSnapshot, shareSnapshot } from '@/lib/services/camera/camera-snapshot.service';

export function SnapshotButtons({ createRequest }: { createRequest: () => SnapshotRequest }): ReactNode {
  const { t } = useTranslation();
  const saving = useServiceMutation(saveSnapshot, { onSuccess: () => showNotice({ tone: 'positive', message: t('camera.snapshot.saved') }) });
  const sharing = useServiceMutation(shareSnapshot);
  const isPending = saving.isPending || sharing.isPending;

  return (
    <View className="flex-row gap-3">
      <ActionTile size="small" icon="camera-outline" label={t('camera.snapshot.save')} disabled={isPending} onPress={() => saving.mutate(createRequest())} />
      <ActionTile size="small" icon="export-variant" label={t('camera.snapshot.share')} disabled={isPending} onPress={() => sharing.mutate(createRequest())} />
    </View>
  );
}
