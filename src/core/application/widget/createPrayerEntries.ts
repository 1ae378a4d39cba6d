import { createEmptyContent } from './createEmptyContent';
import { COVERED_DAY_COUNT, type WidgetContext } from './widgetContext';
import { calculatePrayerDay } from '../../domain/prayer/calculatePrayerDay';
import { listUpcomingPrayers } from '../../domain/prayer/prayerEvents';
import { getCityLabel, PRAYERS, type PrayerSettings } from '../../domain/prayer/prayerSettings';
import type { CivilDate } from '../../domain/time/civilDate';
import type { WidgetContent, WidgetEntry } from '../../domain/widget/widgetSnapshot';

interface FormattedDay {
  title: string;
  times: { name: string; time: string }[];
}

function formatDay(settings: PrayerSettings, date: CivilDate, context: WidgetContext): FormattedDay {
  const { t, formatter, language } = context;
  const { times } = calculatePrayerDay(settings, date);
  return {
    // Android redraws late, so the times always carry their date and are never called today's.
    title: formatter.joinDetails(formatter.formatDate(date, 'dayMonth'), getCityLabel(settings, language)),
    times: PRAYERS.map((prayer) => ({
      name: t(`prayer.names.${prayer}`),
      time: formatter.formatTime(times[prayer], settings.timezone, { hasPeriod: false }),
    })),
  };
}

/** Returns one entry for each upcoming prayer, then one that asks the user to open the app. */
export function createPrayerEntries(settings: PrayerSettings | null, context: WidgetContext): WidgetEntry[] {
  const { now, t, formatter } = context;
  const emptyContent = createEmptyContent('prayer', t);
  if (!settings) return [{ startsAt: now, content: emptyContent }];

  const events = listUpcomingPrayers(settings, now, COVERED_DAY_COUNT);
  const dates = [...new Set(events.map(({ date }) => date))];
  const daysByDate = Object.fromEntries(dates.map((date) => [date, formatDay(settings, date, context)]));

  const contents = events.map(({ prayer, date, time }): WidgetContent => {
    const { title, times } = daysByDate[date];
    const nextIndex = PRAYERS.indexOf(prayer);
    return {
      url: emptyContent.url,
      title,
      headline: `${times[nextIndex].name} ${formatter.formatTime(time, settings.timezone)}`,
      countdownEnd: time,
      times: times.map((column, index) => ({ ...column, isNext: index === nextIndex })),
    };
  });
  const expiredContent = {
    ...emptyContent,
    headline: t('widgets.prayer.expiredHeadline'),
    detail: t('widgets.prayer.expiredDetail'),
  };
  const startTimes = [now, ...events.map(({ time }) => time)];
  return [...contents, expiredContent].map((content, index) => ({ startsAt: startTimes[index], content }));
}
