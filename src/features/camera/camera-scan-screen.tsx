import type { ReactNode } from 'react';
import type { DiscoveredDevice } from '@/lib/camera/scanner';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { Badge, Button, ListGroup, ListRow, Section, showNotice } from '@/components/ui';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';
import { useCameras } from '@/hooks/use-cameras';
import { getUrlHost } from '@/lib/camera/camera-url';
import { ScanHeader } from './components/scan-header';
import { ScanStatusCard } from './components/scan-status-card';
import { useCameraScan } from './hooks/use-camera-scan';

export function CameraScanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addedHosts = useCameras().map(camera => getUrlHost(camera.streamUrl));
  const { status, percentage, devices, cancelScan, restartScan } = useCameraScan(handlePermissionDenial);
  useAnnounceOnChange(devices.length > 0 ? t('camera.scan.resultCount', { count: devices.length }) : null);

  function openManualEntry(): void {
    navigation.dispatch(StackActions.replace('AddCamera'));
  }

  function handlePermissionDenial(): void {
    showNotice({ tone: 'warning', message: t('camera.scan.permissionDenied') });
    openManualEntry();
  }

  function selectDevice({ host, port }: DiscoveredDevice): void {
    cancelScan();
    navigation.navigate('CameraConnect', { host, port });
  }

  const footer = status === 'scanning'
    ? <Button variant="secondary" label={t('common.cancel')} onPress={cancelScan} />
    : <Button variant={devices.length > 0 ? 'secondary' : 'primary'} icon="refresh" label={t('camera.scan.again')} onPress={restartScan} />;

  return (
    <ScrollScreen header={<ScanHeader currentStep="find" />} footer={footer}>
      <ScanStatusCard status={status} percentage={percentage} />
      {devices.length > 0 && (
        <Section title={t('camera.scan.results')}>
          <ListGroup>
            {devices.map(device => (
              <ListRow
                key={device.host}
                icon={device.kind === 'camera' ? 'cctv' : 'help'}
                tone={device.kind === 'camera' ? 'info' : 'neutral'}
                title={device.host}
                subtitle={t(`camera.scan.kinds.${device.kind}`)}
                trailing={addedHosts.includes(device.host) && <Badge tone="positive" label={t('camera.scan.alreadyAdded')} />}
                onPress={() => selectDevice(device)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Button variant="plain" className="mt-auto" icon="plus" label={t('camera.addButton')} onPress={openManualEntry} />
    </ScrollScreen>
  );
}
