import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { Uniwind } from 'uniwind';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDependencies } from '@/hooks/use-dependencies';
import { usePreferences } from '@/hooks/use-preferences';
import { applyLanguage } from '@/lib/i18n/language';
import { getDisplayLanguage } from '@/lib/services/settings/preference.service';

/** Applies each change of the language or theme. Queries refresh at resume, so it also follows the phone's language. */
export function AppearanceSync(): ReactNode {
  const dependencies = useDependencies();
  const language = useDatabaseQuery(['display-language'], () => getDisplayLanguage(dependencies));
  const { theme } = usePreferences();

  useEffect(() => applyLanguage(language), [language]);
  useEffect(() => Uniwind.setTheme(theme), [theme]);

  return null;
}
