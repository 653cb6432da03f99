import type { ReactNode } from 'react';
import type { IconName, Option } from '@/components/ui';
import type { Language, LanguagePreference, ThemePreference } from '@/types/preferences';
import { useTranslation } from 'react-i18next';
import { ListGroup, Section } from '@/components/ui';
import { usePreferences } from '@/hooks/use-preferences';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { setLanguagePreference, setThemePreference } from '@/lib/services/settings/preference.service';
import { LANGUAGES, THEME_PREFERENCES } from '@/types/preferences';
import { OptionRow } from './option-row';

/** Not translated, so that users find their language whichever one is displayed. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', fr: 'Français', de: 'Deutsch' };

const THEME_ICONS: Record<ThemePreference, IconName> = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' };

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  const { mutate: saveLanguage } = useServiceMutation(setLanguagePreference);
  const { mutate: saveTheme } = useServiceMutation(setThemePreference);

  const languageOptions: Option<LanguagePreference>[] = [
    { value: 'system', title: t('settings.language.system'), subtitle: t('settings.language.systemHint') },
    ...LANGUAGES.map(value => ({ value, title: LANGUAGE_NAMES[value] })),
  ];
  const themeOptions = THEME_PREFERENCES.map(value => ({ value, title: t(`settings.theme.${value}`), icon: THEME_ICONS[value] }));

  return (
    <Section title={t('settings.sections.appearance')}>
      <ListGroup>
        <OptionRow icon="translate" tone="info" title={t('settings.language.title')} options={languageOptions} value={language} onChange={saveLanguage} />
        <OptionRow icon="theme-light-dark" tone="violet" title={t('settings.theme.title')} options={themeOptions} value={theme} onChange={saveTheme} />
      </ListGroup>
    </Section>
  );
}
