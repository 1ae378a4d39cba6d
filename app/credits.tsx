import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppLogo } from '@/components/settings/AppLogo';
import { InfoRow } from '@/components/settings/InfoRow';
import { WebsiteLink } from '@/components/settings/WebsiteLink';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';

// The terms of the Complex, Tanzil and GeoNames ask for a link as well as the name.
const SECTIONS = [
  {
    name: 'quran',
    sources: [
      { name: 'complex', icon: 'book-open', address: 'qurancomplex.gov.sa' },
      { name: 'tanzil', icon: 'search', address: 'tanzil.net' },
      { name: 'layout', icon: 'align-justify' },
      { name: 'recognition', icon: 'mic' },
    ],
  },
  {
    name: 'content',
    sources: [
      { name: 'hisn', icon: 'sunrise' },
      { name: 'adhan', icon: 'bell' },
      { name: 'geonames', icon: 'map-pin', address: 'www.geonames.org' },
      { name: 'calculation', icon: 'compass' },
    ],
  },
  {
    name: 'design',
    sources: [
      { name: 'fonts', icon: 'type' },
      { name: 'icons', icon: 'feather' },
      { name: 'beads', icon: 'volume-2' },
    ],
  },
] as const;

export default function CreditsScreen(): ReactNode {
  const { t, formatter, language } = useLocale();
  const { adhanVoices } = useServices();
  const voiceNames = formatter.joinDetails(...adhanVoices.map(({ name }) => name[language]));
  return (
    <Screen>
      <StackHeader title={t('settings.links.credits')} />
      <ScreenScrollView>
        <View className="items-center gap-3 px-6 pt-2">
          <AppLogo size={80} />
          <Text size={14} color="muted" align="center">
            {t('settings.credits.introduction')}
          </Text>
        </View>
        {SECTIONS.map(({ name, sources }) => (
          <Section key={name} title={t(`settings.credits.sections.${name}`)}>
            {sources.map((source) => (
              <InfoRow
                key={source.name}
                icon={source.icon}
                title={t(`settings.credits.${source.name}.title`)}
                body={t(`settings.credits.${source.name}.body`, { voiceNames })}
              >
                {'address' in source && <WebsiteLink address={source.address} />}
              </InfoRow>
            ))}
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
