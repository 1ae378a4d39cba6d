import { useState, type ReactNode } from 'react';

import { NotificationsBanner } from '@/components/adhan/NotificationsBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSilentModeNote } from '@/hooks/adhan/useSilentModeNote';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/useClock';
import { calculatePrayerDay } from '@/src/core/domain/prayer/calculatePrayerDay';
import type { PrayerSettings } from '@/src/core/domain/prayer/prayerSettings';
import type { CivilDate } from '@/src/core/domain/time/civilDate';

import { CountdownCard } from './CountdownCard';
import { DateNavigator } from './DateNavigator';
import { PrayerTable } from './PrayerTable';
import { TimeZoneNotice } from './TimeZoneNotice';

export function PrayerTimes({ settings }: { settings: PrayerSettings }): ReactNode {
  const { t } = useLocale();
  const silentModeNote = useSilentModeNote();
  const today = useToday(settings.timezone);
  // A chosen date lapses at midnight, so that a tab left open never presents old times.
  const [choice, setChoice] = useState<{ date: CivilDate; chosenOn: CivilDate } | null>(null);
  const date = choice?.chosenOn === today ? choice.date : today;
  const day = calculatePrayerDay(settings, date);

  return (
    <>
      <TimeZoneNotice settings={settings} />
      <NotificationsBanner note={silentModeNote} />
      <CountdownCard settings={settings} />
      <DateNavigator
        date={date}
        today={today}
        onChange={(chosenDate) => setChoice({ date: chosenDate, chosenOn: today })}
      />
      {day.isEstimated && (
        <Banner title={t('prayer.estimated.title')} message={t('prayer.estimated.message')} />
      )}
      <PrayerTable settings={settings} day={day} />
      {date !== today && (
        <Button isCompact variant="tinted" label={t('prayer.backToToday')} onPress={() => setChoice(null)} />
      )}
    </>
  );
}
