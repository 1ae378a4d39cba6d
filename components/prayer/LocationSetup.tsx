import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLocale } from '@/providers/LanguageProvider';
import { getCityLabel } from '@/src/core/domain/prayer/prayerSettings';

import { LocationPicker } from './location/LocationPicker';
import { MethodRow } from './settings/MethodRow';

/** The onboarding step for the location and the method. Each choice is saved at once. */
export function LocationSetup(): ReactNode {
  const { t, language } = useLocale();
  const { data: settings } = usePrayerSettings();
  return (
    <View className="gap-4">
      {settings && (
        <Section>
          <View accessible aria-live="polite" className="flex-row items-center gap-3 py-2">
            <IconBadge icon="check" size={36} />
            <View className="flex-1">
              <Text weight="medium">{t('prayer.location.title')}</Text>
              <Text size={13} color="muted">
                {getCityLabel(settings, language)}
              </Text>
            </View>
          </View>
          <MethodRow selectedMethod={settings.method} />
        </Section>
      )}
      <LocationPicker hasSuggestions={settings === null} />
    </View>
  );
}
