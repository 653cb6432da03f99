import type { ReactNode } from 'react';
import type { Option } from '@/components/ui';
import type { HistoryFilter } from '@/lib/services/event/history-query.service';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EVENT_TYPE_ICONS } from '@/components/base/event-appearance';
import { Chip, OptionSheet } from '@/components/ui';
import { useZones } from '@/hooks/use-zones';
import { EVENT_TYPES } from '@/types/event';

type FilterChipProps<T> = {
  title: string;
  /** The option whose value is null turns the filter off. */
  options: Option<T | null>[];
  value: T | null;
  onChange: (value: T | null) => void;
};

function FilterChip<T>({ title, options, value, onChange }: FilterChipProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.title ?? title;

  return (
    <>
      <Chip label={label} accessibilityLabel={`${title}, ${label}`} trailingIcon="chevron-down" isSelected={value !== null} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet title={title} options={options} value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

type FilterBarProps = {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
};

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const zones = useZones(filter.panelId);
  const typeOptions = EVENT_TYPES.map(type => ({ value: type, title: t(`eventTitles.types.${type}`), ...EVENT_TYPE_ICONS[type] }));
  const namedZoneOptions = zones.filter(zone => zone.name !== '').map(({ code, name }) => ({ value: code, title: name, subtitle: code }));
  const unnamedZoneOptions = zones.filter(zone => zone.name === '').map(({ code }) => ({ value: code, title: code }));
  const showsCommands = filter.kind === 'command';

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-4 pt-1 pb-2">
        <FilterChip
          title={t('events.filters.type')}
          options={[{ value: null, title: t('events.filters.allTypes'), icon: 'format-list-bulleted' }, ...typeOptions]}
          value={filter.type}
          onChange={type => onChange({ ...filter, kind: 'event', type })}
        />
        <FilterChip
          title={t('events.filters.zone')}
          options={[{ value: null, title: t('events.filters.allZones') }, ...namedZoneOptions, ...unnamedZoneOptions]}
          value={filter.zoneCode}
          onChange={zoneCode => onChange({ ...filter, kind: 'event', zoneCode })}
        />
        <Chip
          role="checkbox"
          label={t('events.filters.commands')}
          isSelected={showsCommands}
          onPress={() => onChange({ ...filter, kind: showsCommands ? 'event' : 'command', type: null, zoneCode: null })}
        />
      </ScrollView>
    </View>
  );
}
