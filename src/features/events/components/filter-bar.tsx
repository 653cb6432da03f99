import type { ReactNode } from 'react';
import type { Option } from '@/components/ui';
import type { HistoryFilter } from '@/lib/services/history-query.service';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EVENT_TYPE_ICONS } from '@/components/base/event-appearance';
import { Chip, OptionSheet } from '@/components/ui';
import { useZones } from '@/hooks/use-zones';
import { EVENT_TYPES } from '@/types/event';

type FilterChipProps<T> = {
  title: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  options: Option<T>[];
  value: T | null;
  onChange: (value: T | null) => void;
};

function FilterChip<T>({ title, allLabel, options, value, onChange }: FilterChipProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.title ?? allLabel;

  return (
    <>
      <Chip label={label} accessibilityLabel={`${title}, ${label}`} trailingIcon="chevron-down" isSelected={value !== null} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet<T | null>
          title={title}
          options={[{ value: null, title: allLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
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
  const namedZoneOptions = zones.filter(zone => zone.name !== '').map(({ code, name }) => ({ value: code, title: name, subtitle: code }));
  const unnamedZoneOptions = zones.filter(zone => zone.name === '').map(({ code }) => ({ value: code, title: code }));
  const showsCommands = filter.kind === 'command';

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-4 pt-1 pb-2">
        <FilterChip
          title={t('events.filters.type')}
          allLabel={t('events.filters.allTypes')}
          options={EVENT_TYPES.map(type => ({ value: type, title: t(`eventTitles.types.${type}`), ...EVENT_TYPE_ICONS[type] }))}
          value={filter.type}
          onChange={type => onChange({ ...filter, kind: 'event', type })}
        />
        <FilterChip
          title={t('events.filters.zone')}
          allLabel={t('events.filters.allZones')}
          options={[...namedZoneOptions, ...unnamedZoneOptions]}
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
