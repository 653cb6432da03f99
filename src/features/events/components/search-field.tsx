import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/ui';

const DEBOUNCE_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function SearchField({ onSearch }: { onSearch: (searchText: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(onSearch, DEBOUNCE_DELAY_MS, text.trim());
    return () => clearTimeout(timeout);
  }, [text, onSearch]);

  return (
    <View className="px-4 pb-2">
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        label={t('events.search.label')}
        value={text}
        onChangeText={setText}
      />
    </View>
  );
}
