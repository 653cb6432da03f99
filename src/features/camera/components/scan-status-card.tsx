import type { ReactNode } from 'react';
import type { ScanStatus } from '../hooks/use-camera-scan';
import type { IconName, Tone } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/base/progress-bar';
import { Card, IconTile, Text } from '@/components/ui';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';

const APPEARANCES: Record<ScanStatus, { icon: IconName; tone: Tone }> = {
  scanning: { icon: 'radar', tone: 'accent' },
  completed: { icon: 'check', tone: 'positive' },
  nothingFound: { icon: 'cctv-off', tone: 'neutral' },
  cancelled: { icon: 'radar', tone: 'neutral' },
  noWifi: { icon: 'wifi-off', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function ScanStatusCard({ status, percentage }: { status: ScanStatus; percentage: number }): ReactNode {
  const { t } = useTranslation();
  const title = t(`camera.scan.states.${status}.title`);
  useAnnounceOnChange(title);

  return (
    <Card className="items-center gap-1.5 p-5">
      <IconTile {...APPEARANCES[status]} size="large" />
      <Text role="heading" variant="heading" className="mt-2 text-center">{title}</Text>
      <Text variant="caption" color="muted" className="text-center">{t(`camera.scan.states.${status}.description`)}</Text>
      {status === 'scanning' && (
        <View className="mt-3 self-stretch"><ProgressBar label={t('camera.scan.progress')} percentage={percentage} /></View>
      )}
    </Card>
  );
}
