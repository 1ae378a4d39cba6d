import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { useHijriDateText } from '@/hooks/prayer/useHijriDate';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';

export function HomeHeader(): ReactNode {
  const { t, formatter } = useLocale();
  const weekday = formatter.formatDate(useToday(), 'weekday');
  const hijriDate = useHijriDateText();
  return (
    <TabHeader
      title={t('home.greeting')}
      subtitle={hijriDate ? t('home.date', { weekday, hijriDate }) : weekday}
      actions={
        <IconButton
          icon="search"
          accessibilityLabel={t('home.search')}
          onPress={() => router.navigate('/search')}
        />
      }
    />
  );
}
