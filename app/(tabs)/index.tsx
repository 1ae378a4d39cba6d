import type { ReactNode } from 'react';

import { DailyAdhkarTiles } from '@/components/adhkar/DailyAdhkarTiles';
import { HomeHeader } from '@/components/home/HomeHeader';
import { ResumeReadingCard } from '@/components/home/ResumeReadingCard';
import { Shortcuts } from '@/components/home/Shortcuts';
import { TodayPortionCard } from '@/components/khatma/TodayPortionCard';
import { RibbonTiles } from '@/components/library/RibbonTiles';
import { NextPrayerCard } from '@/components/prayer/NextPrayerCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { DueWordsCard } from '@/components/words/DueWordsCard';

export default function HomeScreen(): ReactNode {
  return (
    <Screen>
      <HomeHeader />
      <ScreenScrollView>
        <NextPrayerCard />
        <ResumeReadingCard />
        <RibbonTiles />
        <TodayPortionCard />
        <DailyAdhkarTiles />
        <DueWordsCard />
        <Shortcuts />
      </ScreenScrollView>
    </Screen>
  );
}
