import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LANGUAGE_OPTIONS } from '@/components/settings/appearanceOptions';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useLocale } from '@/providers/LanguageProvider';

import { ChoiceCard } from './ChoiceCard';

const MONOGRAMS = { en: 'En', ar: 'ع' };

export function LanguageChoices(): ReactNode {
  const { t, language } = useLocale();
  const updatePreferences = useUpdatePreferences();
  return (
    <View role="radiogroup" className="gap-3">
      <SectionTitle>{t('onboarding.language.prompt')}</SectionTitle>
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <ChoiceCard
          key={value}
          label={label}
          typeface={value}
          isSelected={value === language}
          onPress={() => updatePreferences({ language: value })}
        >
          <View className="h-12 w-12 items-center justify-center rounded-control bg-control">
            <Text size={18} weight="semibold" color="accent" typeface={value} maxScale={1}>
              {MONOGRAMS[value]}
            </Text>
          </View>
        </ChoiceCard>
      ))}
    </View>
  );
}
