import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openSection } from '@/hooks/adhkar/hisnLinks';
import { useDailyStatus } from '@/hooks/adhkar/useDailyStatus';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { DAILY_SECTIONS, type DailySection } from '@/src/core/domain/adhkar/hisn';

import { DAILY_ICONS } from './dailyIcons';

function DailyCard({ section, className }: { section: DailySection; className: string }): ReactNode {
  const { t } = useLocale();
  const { progress, statusText } = useDailyStatus(section);
  const title = t(`adhkar.daily.${section}.title`);
  return (
    <Touchable
      accessibilityLabel={`${title}, ${statusText}`}
      onPress={() => openSection(section)}
      className={className}
    >
      <HeroCard className="grow gap-3 p-4">
        <View className="flex-row items-center justify-between">
          <Icon name={DAILY_ICONS[section]} size={26} color="heroGold" />
          {progress === 1 && <Icon name="check-circle" color="onHero" />}
        </View>
        <View className="grow">
          <Text weight="semibold" color="onHero">
            {title}
          </Text>
          <Text size={13} color="onHeroMuted">
            {statusText}
          </Text>
        </View>
        <View className="h-1.5 flex-row overflow-hidden rounded-full bg-hero-chip">
          <View className="rounded-full bg-hero-gold" style={{ width: `${progress * 100}%` }} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

export function DailyAdhkarCards(): ReactNode {
  const isLargeText = useLargeText();
  return (
    <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
      {DAILY_SECTIONS.map((section) => (
        <DailyCard key={section} section={section} className={isLargeText ? '' : 'flex-1'} />
      ))}
    </View>
  );
}
