import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useNextPrayer } from '@/hooks/prayer/useNextPrayer';
import { useLocale } from '@/providers/LanguageProvider';
import { useNow } from '@/providers/useClock';
import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';
import { calculateSkyArc } from '@/src/core/domain/prayer/skyArc';
import { MINUTE_MS, type Instant } from '@/src/core/domain/time/civilDate';

import { SkyArcDrawing } from './SkyArcDrawing';
import { useRemainingTimeText } from './useRemainingTimeText';

/** The text has to fit under the arc. */
const MAX_TEXT_SCALE = 1.2;

/** The only component that renders every second, and only while its tab is showing. */
function Countdown({ endTime }: { endTime: Instant }): ReactNode {
  const { formatter } = useLocale();
  const now = useNow(useIsFocused() ? 1000 : MINUTE_MS);
  return (
    <Text size={32} weight="bold" color="onHero" align="center" isTabular maxScale={MAX_TEXT_SCALE}>
      {formatter.formatDuration(endTime - now)}
    </Text>
  );
}

export function CountdownCard({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t } = useLocale();
  const { now, nextPrayer } = useNextPrayer(settings);
  const prayerName = t(`prayer.names.${nextPrayer.prayer}`);
  const remainingText = useRemainingTimeText(nextPrayer.time - now);
  return (
    <HeroCard className="h-[180px] justify-end pb-10">
      <SkyArcDrawing arc={calculateSkyArc(settings, now)} />
      <View accessible accessibilityLabel={`${prayerName} ${remainingText}`}>
        <Text size={14} weight="medium" color="onHeroMuted" align="center" maxScale={MAX_TEXT_SCALE}>
          {t('prayer.countdownTitle', { prayer: prayerName })}
        </Text>
        <Countdown endTime={nextPrayer.time} />
      </View>
    </HeroCard>
  );
}
