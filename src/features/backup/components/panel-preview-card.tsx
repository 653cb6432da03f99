import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { PanelSetup } from '@/lib/schemas/setup-file';
import type { PanelMatch } from '@/lib/services/backup/setup-import.service';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Chip, RowContent, Text } from '@/components/ui';

type PanelPreviewCardProps = PanelMatch & {
  isReplaced: boolean;
  onChange: (isReplaced: boolean) => void;
};

function summarizeRecords({ zones, rfidCards, schedules, alertNumbers, contactId, cameras }: PanelSetup, t: TFunction): string {
  const recordCounts = [
    ['zones', zones.length],
    ['rfidCards', rfidCards.length],
    ['schedules', schedules.filter(schedule => !schedule.isDeleted).length],
    ['alertNumbers', alertNumbers.filter(alertNumber => !alertNumber.isDeleted).length],
    ['contactId', contactId ? 1 : 0],
    ['cameras', cameras.length],
  ] as const;
  const labels = recordCounts.filter(([, count]) => count > 0).map(([recordType, count]) => t(`backup.counts.${recordType}`, { count }));
  return labels.length > 0 ? labels.join(', ') : t('backup.counts.none');
}

export function PanelPreviewCard({ filePanel, storedPanel, isReplaced, onChange }: PanelPreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, simNumber } = filePanel;
  const isControlOnly = filePanel.controlOnly || storedPanel?.controlOnly;

  return (
    <Card className="gap-3 p-3.5">
      <RowContent
        icon="shield-home-outline"
        tone="positive"
        title={name}
        subtitle={isControlOnly ? `${simNumber} · ${t('backup.import.controlOnly')}` : simNumber}
        trailing={!storedPanel && <Badge tone="positive" label={t('backup.import.new')} />}
      />
      <Text variant="caption" color="muted">{summarizeRecords(filePanel, t)}</Text>
      {storedPanel && (
        <View className="gap-2 rounded-xl bg-background p-3">
          <Text variant="label">{t('backup.import.existing', { name: storedPanel.name })}</Text>
          <View role="radiogroup" aria-label={name} className="flex-row flex-wrap gap-2">
            <Chip
              role="radio"
              label={t('backup.import.skip')}
              accessibilityLabel={t('backup.import.skipLabel', { name })}
              isSelected={!isReplaced}
              onPress={() => onChange(false)}
            />
            <Chip
              role="radio"
              label={t('backup.import.replace')}
              accessibilityLabel={t('backup.import.replaceLabel', { name })}
              isSelected={isReplaced}
              onPress={() => onChange(true)}
            />
          </View>
          <Text variant="caption" color={isReplaced ? 'warning' : 'muted'}>{t(isReplaced ? 'backup.import.replaceHint' : 'backup.import.skipHint')}</Text>
        </View>
      )}
    </Card>
  );
}
