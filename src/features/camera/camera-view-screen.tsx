import type { ReactNode } from 'react';
import type { Camera } from '@/lib/database/schema';
import type { CameraPlayerHandle } from '@/types/camera-capabilities';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { useBottomInset } from '@/components/layout/use-bottom-inset';
import { IconButton } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';
import { getUrlHost } from '@/lib/camera/camera-url';
import { LastSnapshot } from './components/last-snapshot';
import { LiveVideo } from './components/live-video';
import { PlaybackFailureCard } from './components/playback-failure-card';
import { SnapshotButtons } from './components/snapshot-buttons';
import { useFullScreen } from './hooks/use-full-screen';
import { usePlayback } from './hooks/use-playback';
import { useRouteCamera } from './hooks/use-route-camera';

function CameraView({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { controlOnly } = useActivePanel();
  const bottomInset = useBottomInset();
  const playerRef = useRef<CameraPlayerHandle>(null);
  const cameraId = camera.id;
  const { playback, retryPlayback } = usePlayback(cameraId);
  const { failure } = playback;
  const isPlaying = playback.status === 'playing';
  const { isFullScreen, toggleFullScreen } = useFullScreen(isPlaying);

  const progressText = t(isPlaying ? 'camera.player.playing' : 'camera.player.connecting');
  useAnnounceOnChange(failure ? null : progressText);

  const header = (
    <StackHeader title={camera.name} subtitle={getUrlHost(camera.streamUrl)}>
      {!controlOnly && <IconButton icon="pencil-outline" label={t('camera.player.edit')} onPress={() => navigation.navigate('EditCamera', { cameraId })} />}
    </StackHeader>
  );

  return (
    <Screen header={!isFullScreen && header}>
      {!failure && <LiveVideo playerRef={playerRef} playback={playback} isFullScreen={isFullScreen} onToggleFullScreen={toggleFullScreen} />}
      {!isFullScreen && (
        <ScrollView>
          <View className="gap-3 px-4 pt-1" style={{ paddingBottom: bottomInset }}>
            {failure && <PlaybackFailureCard cameraId={cameraId} failure={failure} onRetry={retryPlayback} />}
            {(isPlaying || (camera.snapshotUrl !== null && failure !== 'missingLogin')) && (
              <SnapshotButtons createRequest={() => ({ cameraId, player: isPlaying ? playerRef.current : null })} />
            )}
            {camera.lastSnapshotUri !== null && <LastSnapshot camera={camera} />}
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}

export function CameraViewScreen(): ReactNode {
  const camera = useRouteCamera();
  return camera && <CameraView camera={camera} />;
}
