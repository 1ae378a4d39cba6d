import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { SettingsRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';

import { LANGUAGE_OPTIONS, THEME_OPTIONS } from './appearanceOptions';

export function AppearanceSection(): ReactNode {
  const { t, formatter, language } = useLocale();
  const theme = usePreference('theme');
  const textScale = usePreference('textScale');
  const updatePreferences = useUpdatePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  return (
    <>
      <Section title={t('settings.sections.appearance')}>
        <SettingsRow
          icon="globe"
          label={t('settings.language.title')}
          value={t(`settings.language.names.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon="moon"
          label={t('settings.theme.title')}
          value={t(`settings.theme.names.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <SettingsRow
          icon="type"
          label={t('settings.textSize.title')}
          value={formatter.formatPercent(textScale)}
          onPress={() => router.navigate('/settings/text-size')}
        />
      </Section>
      <OptionSheet
        title={t('settings.language.title')}
        options={LANGUAGE_OPTIONS}
        value={language}
        isOpen={openSheet === 'language'}
        onChange={(value) => updatePreferences({ language: value })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        title={t('settings.theme.title')}
        options={THEME_OPTIONS.map((option) => ({
          ...option,
          label: t(`settings.theme.names.${option.value}`),
        }))}
        value={theme}
        isOpen={openSheet === 'theme'}
        onChange={(value) => updatePreferences({ theme: value })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
