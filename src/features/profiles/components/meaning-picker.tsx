import type { ReactNode } from 'react';
import type { PhraseMeaning, PhraseMeaningGroup } from '@/types/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ListGroup, ListRow, Section } from '@/components/ui';
import { PHRASE_MEANING_GROUPS } from '@/types/profile';
import { getMeaningAppearance } from '../phrase-appearance';

const GROUP_NAMES = Object.keys(PHRASE_MEANING_GROUPS) as PhraseMeaningGroup[];

type MeaningPickerProps = {
  value: PhraseMeaning | null;
  onChange: (meaning: PhraseMeaning | null) => void;
};

export function MeaningPicker({ value, onChange }: MeaningPickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedGroup, setSelectedGroup] = useState<PhraseMeaningGroup>('armState');

  function selectGroup(group: PhraseMeaningGroup): void {
    setSelectedGroup(group);
    // Otherwise the user could save a meaning that is no longer on the screen.
    onChange(null);
  }

  return (
    <Section title={t('profiles.teaching.meaning')}>
      <View role="radiogroup" aria-label={t('profiles.teaching.kind')} className="mb-1 flex-row flex-wrap gap-2">
        {GROUP_NAMES.map(group => (
          <Chip key={group} role="radio" label={t(`profiles.meaningGroups.${group}`)} isSelected={group === selectedGroup} onPress={() => selectGroup(group)} />
        ))}
      </View>
      <ListGroup>
        {PHRASE_MEANING_GROUPS[selectedGroup].map(meaning => (
          <ListRow key={meaning} {...getMeaningAppearance(meaning, t)} isSelected={meaning === value} onPress={() => onChange(meaning)} />
        ))}
      </ListGroup>
    </Section>
  );
}
