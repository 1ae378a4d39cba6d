import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { InfoRow } from '@/components/settings/InfoRow';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';

const TOPICS = [
  { name: 'library', icon: 'smartphone' },
  { name: 'microphone', icon: 'mic' },
  { name: 'location', icon: 'map-pin' },
  { name: 'notifications', icon: 'bell' },
  { name: 'downloads', icon: 'download' },
  { name: 'backup', icon: 'upload-cloud' },
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <StackHeader title={t('settings.links.privacy')} />
      <ScreenScrollView>
        <HeroCard className="items-center gap-1 p-5">
          <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-hero-chip">
            <Icon name="shield" size={26} color="heroGold" />
          </View>
          <Text role="heading" size={24} weight="bold" color="onHero" align="center" maxScale={1.4}>
            {t('settings.privacy.headline')}
          </Text>
          <Text size={14} color="onHeroMuted" align="center">
            {t('settings.privacy.summary')}
          </Text>
        </HeroCard>
        <Section>
          {TOPICS.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`settings.privacy.${name}.title`)}
              body={t(`settings.privacy.${name}.body`)}
            />
          ))}
        </Section>
        <Button
          label={t('settings.privacy.permissions')}
          variant="tinted"
          onPress={() => void Linking.openSettings()}
        />
      </ScreenScrollView>
    </Screen>
  );
}
