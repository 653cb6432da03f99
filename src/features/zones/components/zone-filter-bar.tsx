import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui';

const ZONE_FILTERS = ['all', 'named', 'open', 'bypassed'] as const;
export type ZoneFilter = typeof ZONE_FILTERS[number];

export function ZoneFilterBar({ activeFilter, onChange }: { activeFilter: ZoneFilter; onChange: (filter: ZoneFilter) => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="-mx-4 -mt-1 -mb-3">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('zones.filter')} className="flex-row gap-2 px-4 pt-1 pb-3">
          {ZONE_FILTERS.map(filter => (
            <Chip key={filter} role="radio" label={t(`zones.filters.${filter}`)} isSelected={filter === activeFilter} onPress={() => onChange(filter)} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
