import { createEmptyContent } from './createEmptyContent';
import { COVERED_DAY_COUNT, createDeepLink, type WidgetContext } from './widgetContext';
import { getPlanProgress, type KhatmaPlan } from '../../domain/khatma/khatmaPlan';
import { getPortion, type Portion } from '../../domain/khatma/portion';
import { selectFeaturedPlan } from '../../domain/khatma/selectFeaturedPlan';
import { getPageRange } from '../../domain/quran/quranIndex';
import { addDays, type CivilDate } from '../../domain/time/civilDate';
import { getCivilDate, getInstant } from '../../domain/time/timeZone';
import type { WidgetContent, WidgetEntry } from '../../domain/widget/widgetSnapshot';

function describeLastPage(page: number | null, { t, formatter }: WidgetContext): WidgetContent {
  if (page === null) return createEmptyContent('reading', t);
  return {
    url: createDeepLink('reader'),
    title: t('mushaf.continueReading'),
    headline: formatter.formatSurahName(getPageRange(page).from.surah),
    detail: t('common.page', { page }),
  };
}

function formatPortion({ isDone, firstPage, lastPage }: Portion, { t }: WidgetContext): string {
  if (isDone) return t('widgets.reading.portionDone');
  if (firstPage === lastPage) return t('widgets.reading.portionPage', { firstPage });
  return t('widgets.reading.portionPages', { firstPage, lastPage });
}

function describePortion(
  plans: readonly KhatmaPlan[],
  date: CivilDate,
  context: WidgetContext,
): Pick<WidgetContent, 'note' | 'progress'> {
  const plan = selectFeaturedPlan(plans, date);
  const portion = plan && getPortion(plan, date);
  return portion ? { note: formatPortion(portion, context), progress: getPlanProgress(plan) } : {};
}

/** Returns one entry a day. Pages are recorded only in the app, so each later day's portion is already known. */
export function createReadingEntries(
  { page, plans }: { page: number | null; plans: readonly KhatmaPlan[] },
  context: WidgetContext,
): WidgetEntry[] {
  const { now, timeZone } = context;
  const lastPage = describeLastPage(page, context);
  if (plans.length === 0) return [{ startsAt: now, content: lastPage }];

  const today = getCivilDate(now, timeZone);
  return Array.from({ length: COVERED_DAY_COUNT + 1 }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    const portion = dayIndex < COVERED_DAY_COUNT ? describePortion(plans, date, context) : {};
    return {
      startsAt: dayIndex === 0 ? now : getInstant(date, '00:00', timeZone),
      content: { ...lastPage, ...portion },
    };
  });
}
