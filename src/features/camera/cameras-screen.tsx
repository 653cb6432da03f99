import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/tab-header';
import { Button, EmptyState, IconButton } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useCameras } from '@/hooks/use-cameras';
import { CameraCard } from './components/camera-card';

export function CamerasScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: panelName, controlOnly } = useActivePanel();
  const cameras = useCameras();
  const scanAction = { icon: 'radar', label: t('camera.scanButton'), onPress: () => navigation.navigate('CameraScan') } as const;
  const addAction = { icon: 'plus', label: t('camera.addButton'), onPress: () => navigation.navigate('AddCamera') } as const;

  const header = (
    <TabHeader title={t('common.tabs.Camera')} subtitle={panelName}>
      {cameras.length > 0 && !controlOnly && (
        <>
          <IconButton {...scanAction} />
          <IconButton {...addAction} />
        </>
      )}
    </TabHeader>
  );

  return (
    <ScrollScreen header={header}>
      {cameras.map(camera => <CameraCard key={camera.id} camera={camera} />)}
      {cameras.length === 0 && (
        <EmptyState icon="cctv" title={t('camera.empty.title')} description={t(controlOnly ? 'camera.empty.controlOnly' : 'camera.empty.description')}>
          {!controlOnly && (
            <>
              <Button {...scanAction} />
              <Button {...addAction} variant="secondary" />
            </>
          )}
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
