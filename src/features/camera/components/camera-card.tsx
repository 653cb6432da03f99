import type { ReactNode } from 'react';
import type { Camera } from '@/lib/database/schema';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, RowContent, Touchable } from '@/components/ui';
import { getUrlHost } from '@/lib/camera/camera-url';
import { LastSnapshot } from './last-snapshot';

export function CameraCard({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const host = getUrlHost(camera.streamUrl);

  return (
    <Touchable aria-label={t('camera.watch', { name: camera.name })} onPress={() => navigation.navigate('CameraView', { cameraId: camera.id })}>
      <Card>
        <LastSnapshot camera={camera} />
        <View className="px-3.5 py-3">
          <RowContent
            title={camera.name}
            subtitle={camera.panelId === null ? `${host} · ${t('camera.everyPanel')}` : host}
            trailing={<IconTile icon="play" tone="accent" />}
          />
        </View>
      </Card>
    </Touchable>
  );
}
