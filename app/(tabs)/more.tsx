import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { APP_LINKS } from '@/components/settings/appLinks';
import { AppVersion } from '@/components/settings/AppVersion';
import { LibrarySection } from '@/components/settings/LibrarySection';
import { LinkRow } from '@/components/settings/LinkRow';
import { WorshipSection } from '@/components/settings/WorshipSection';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/providers/LanguageProvider';

export default function MoreScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.more')}
        actions={
          <IconButton
            icon={APP_LINKS.search.icon}
            accessibilityLabel={t('settings.links.search')}
            onPress={() => router.navigate(APP_LINKS.search.href)}
          />
        }
      />
      <ScreenScrollView>
        <LibrarySection />
        <AppearanceSection />
        <WorshipSection />
        <Section title={t('settings.sections.phone')}>
          <LinkRow name="widgets" />
          <LinkRow name="backup" />
          <LinkRow name="storage" />
        </Section>
        <Section title={t('settings.sections.about')}>
          <LinkRow name="privacy" />
          <LinkRow name="credits" />
        </Section>
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}
