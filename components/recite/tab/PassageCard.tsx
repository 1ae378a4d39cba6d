import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openRecitation } from '@/hooks/recite/recitationLinks';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import type { AyahRange } from '@/src/core/domain/quran/types';
import { measureRange } from '@/src/core/domain/recitation/passageRange';

import { SurahName } from '../../mushaf/SurahName';

export function PassageCard({ range, onChange }: { range: AyahRange; onChange(): void }): ReactNode {
  const { t, formatter } = useLocale();
  const isLargeText = useLargeText();
  const { ayahCount, fromPage, toPage } = measureRange(range);
  const title = formatter.formatAyahRange(range);
  const details = formatter.joinDetails(
    fromPage === toPage
      ? t('common.page', { page: fromPage })
      : t('recite.pages', { from: fromPage, to: toPage }),
    t('common.ayahCount', { count: ayahCount }),
  );
  return (
    <Card>
      <Touchable accessibilityLabel={`${t('recite.picker.title')}, ${title}, ${details}`} onPress={onChange}>
        <HeroCard className="gap-3 p-5">
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text size={14} color="onHeroMuted">
                {t('recite.fromMemory')}
              </Text>
              <Text size={24} weight="bold" color="onHero" maxScale={1.5}>
                {title}
              </Text>
              <Text size={14} weight="medium" color="heroGold">
                {details}
              </Text>
            </View>
            {!isLargeText && <SurahName surah={range.from.surah} size={40} color="onHero" />}
          </View>
          <View className="flex-row items-center gap-1.5 self-start rounded-full bg-hero-chip px-3 py-1.5">
            <Text size={14} weight="medium" color="onHero">
              {t('recite.change')}
            </Text>
            <Icon name="chevron-down" size={16} color="onHero" />
          </View>
        </HeroCard>
      </Touchable>
      <View className="gap-2 p-3">
        <Button label={t('recite.start')} icon="mic" onPress={() => openRecitation(range, 'voice')} />
        <Button
          label={t('recite.revealByTap')}
          icon="mc:gesture-tap"
          variant="tinted"
          onPress={() => openRecitation(range, 'tap')}
        />
      </View>
    </Card>
  );
}
