import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNextPrayer } from '@/hooks/prayer/useNextPrayer';
import { usePrayerSettings } from '@/hooks/prayer/usePrayerSettings';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { calculatePrayerDay, type PrayerDay } from '@/src/core/domain/prayer/calculatePrayerDay';
import {
  getCityLabel,
  PRAYERS,
  type Prayer,
  type PrayerSettings,
} from '@/src/core/domain/prayer/prayerSettings';

import { TimeZoneNotice } from './TimeZoneNotice';
import { useRemainingTimeText } from './useRemainingTimeText';

/** Five columns have to fit on a small phone. The Prayer tab shows the same times at any size. */
const MAX_STRIP_SCALE = 1;

function PrayerStrip({
  day,
  nextPrayer,
  timeZone,
}: {
  day: PrayerDay;
  nextPrayer: Prayer;
  timeZone: string;
}): ReactNode {
  const { t, formatter } = useLocale();
  return (
    <View className="flex-row px-2.5 pb-3">
      {PRAYERS.map((prayer) => {
        const isNext = prayer === nextPrayer;
        return (
          <View
            key={prayer}
            className={`flex-1 rounded-control py-1.5 ${isNext ? 'bg-on-hero' : 'bg-transparent'}`}
          >
            <Text
              size={13}
              color={isNext ? 'heroEnd' : 'onHeroMuted'}
              align="center"
              maxScale={MAX_STRIP_SCALE}
            >
              {t(`prayer.names.${prayer}`)}
            </Text>
            <Text
              size={14}
              weight="semibold"
              color={isNext ? 'heroEnd' : 'onHero'}
              align="center"
              isTabular
              maxScale={MAX_STRIP_SCALE}
            >
              {formatter.formatTime(day.times[prayer], timeZone, { hasPeriod: false })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function NextPrayer({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t, formatter, language } = useLocale();
  const isLargeText = useLargeText();
  const { now, nextPrayer } = useNextPrayer(settings);
  const day = calculatePrayerDay(settings, nextPrayer.date);
  const title = day.isEstimated
    ? formatter.joinDetails(t('prayer.nextPrayer'), t('prayer.estimated.label'))
    : t('prayer.nextPrayer');
  const prayerName = t(`prayer.names.${nextPrayer.prayer}`);
  const timeText = formatter.formatTime(nextPrayer.time, settings.timezone);
  const remainingText = useRemainingTimeText(nextPrayer.time - now);
  const city = getCityLabel(settings, language);

  return (
    <Touchable
      accessibilityLabel={[title, prayerName, timeText, remainingText, city].join(', ')}
      onPress={() => router.navigate('/prayer')}
    >
      <HeroCard>
        <View className="px-4 pb-3 pt-3">
          <View className={isLargeText ? 'items-start gap-1' : 'flex-row items-center justify-between gap-3'}>
            <Text size={13} weight="medium" color="onHeroMuted">
              {title}
            </Text>
            <View className="max-w-full shrink flex-row items-center gap-1 rounded-full bg-hero-chip px-2.5 py-1">
              <Icon name="map-pin" size={13} color="onHero" />
              <Text size={13} color="onHero" numberOfLines={1} maxScale={1.5} className="shrink">
                {city}
              </Text>
            </View>
          </View>
          <View className="flex-row flex-wrap gap-x-2">
            <Text size={32} weight="bold" color="onHero" maxScale={1.4}>
              {prayerName}
            </Text>
            <Text size={32} color="onHero" isTabular maxScale={1.4}>
              {timeText}
            </Text>
          </View>
          <Text size={14} weight="medium" color="heroGold">
            {remainingText}
          </Text>
        </View>
        <PrayerStrip day={day} nextPrayer={nextPrayer.prayer} timeZone={settings.timezone} />
      </HeroCard>
    </Touchable>
  );
}

function LocationPrompt(): ReactNode {
  const { t } = useLocale();
  const title = t('prayer.noLocation.title');
  const hint = t('prayer.noLocation.hint');
  return (
    <Touchable accessibilityLabel={`${title}, ${hint}`} onPress={() => router.navigate('/location')}>
      <HeroCard className="min-h-[160px] justify-between gap-4 p-4">
        <View>
          <Text size={24} weight="bold" color="onHero" maxScale={1.5}>
            {title}
          </Text>
          <Text size={14} color="onHeroMuted">
            {hint}
          </Text>
        </View>
        <View className="min-h-[44px] max-w-full flex-row items-center gap-2 self-start rounded-control bg-on-hero px-4">
          <Icon name="map-pin" size={16} color="heroEnd" />
          <Text size={14} weight="semibold" color="heroEnd" maxScale={1.5} className="shrink">
            {t('prayer.noLocation.action')}
          </Text>
        </View>
      </HeroCard>
    </Touchable>
  );
}

/** Home's hero card. */
export function NextPrayerCard(): ReactNode {
  return (
    <QueryView query={usePrayerSettings()} placeholder={<HeroCard className="h-[174px]" />}>
      {(settings) =>
        settings ? (
          <View className="gap-3">
            <NextPrayer settings={settings} />
            <TimeZoneNotice settings={settings} />
          </View>
        ) : (
          <LocationPrompt />
        )
      }
    </QueryView>
  );
}
