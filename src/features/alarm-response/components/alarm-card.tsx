import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useTimeFormat } from '@/hooks/use-time-format';
import { getEventTitle } from '@/lib/i18n/describe-event';
import { findNewestAlarm, isRecentAlarm } from '@/lib/services/panel/alarm.service';

/** Names the panel, and the sensor and time of its newest alarm. */
export function AlarmCard(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const panel = useActivePanel();
  const now = useCurrentTime('minute');
  const newestAlarm = useDatabaseQuery(['newest-alarm', panel.id], database => findNewestAlarm(database, panel.id));
  const alarm = newestAlarm && isRecentAlarm(newestAlarm, now) ? newestAlarm : null;

  return (
    <Card accessible variant={alarm ? 'danger' : 'default'} className="gap-3 p-4">
      <View className="flex-row items-center gap-4">
        <IconTile icon={alarm ? 'alarm-light' : 'alarm-light-outline'} tone={alarm ? 'danger' : 'neutral'} size="large" />
        <View className="flex-1">
          <Text variant="title">{panel.name}</Text>
          <Text variant="heading" color={alarm ? 'danger' : 'muted'}>
            {alarm ? getEventTitle(alarm, t) : t('alarmResponse.noAlarm')}
          </Text>
          {alarm && <Text variant="heading">{formatInstant(alarm.at)}</Text>}
        </View>
      </View>
      <Text color="muted" numberOfLines={alarm ? 4 : undefined}>{alarm ? t('common.quotation', { text: alarm.rawText }) : t('alarmResponse.noAlarmHint')}</Text>
    </Card>
  );
}
