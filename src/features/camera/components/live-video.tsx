import type { ReactNode, Ref } from 'react';
import type { PlaybackState } from '@/lib/services/camera/camera-playback.service';
import type { CameraPlayerHandle } from '@/types/camera-capabilities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text, useThemeColor } from '@/components/ui';
import { useDependencies } from '@/hooks/use-dependencies';
import { MediaButton, MediaLabel } from './media-overlay';
import { VideoFrame } from './video-frame';

type LiveVideoProps = {
  playerRef: Ref<CameraPlayerHandle>;
  playback: PlaybackState;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
};

export function LiveVideo({ playerRef, playback: { status, playerProps }, isFullScreen, onToggleFullScreen }: LiveVideoProps): ReactNode {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const indicatorColor = useThemeColor('on-media');
  const [isMuted, setIsMuted] = useState(true);

  return (
    <VideoFrame isFullScreen={isFullScreen}>
      <View className="absolute inset-0">
        {playerProps && <dependencies.CameraPlayer ref={playerRef} {...playerProps} isMuted={isMuted} />}
      </View>
      {status === 'connecting' && (
        <View className="absolute inset-0 items-center justify-center gap-2 bg-media">
          <ActivityIndicator color={indicatorColor} />
          <Text variant="caption" color="onMedia">{t('camera.player.connecting')}</Text>
        </View>
      )}
      {status === 'playing' && (
        <>
          <MediaLabel label={t('camera.player.playing')}><View className="size-2 rounded-full bg-accent" /></MediaLabel>
          <View className="absolute right-2.5 bottom-2.5 flex-row gap-2">
            <MediaButton
              icon={isMuted ? 'volume-off' : 'volume-high'}
              label={t(isMuted ? 'camera.player.unmute' : 'camera.player.mute')}
              onPress={() => setIsMuted(!isMuted)}
            />
            <MediaButton
              icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
              label={t(isFullScreen ? 'camera.player.exitFullScreen' : 'camera.player.enterFullScreen')}
              onPress={onToggleFullScreen}
            />
          </View>
        </>
      )}
    </VideoFrame>
  );
}
