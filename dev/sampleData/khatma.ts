import { createPlan, pausePlan, recordReading } from '@/src/core/domain/khatma/planChanges';
import { PAGE_COUNT } from '@/src/core/domain/quran/constants';
import { addDays } from '@/src/core/domain/time/civilDate';
import { getCivilDate } from '@/src/core/domain/time/timeZone';
import type { Services } from '@/src/core/infrastructure/createServices';

import { registerDevAction } from '../controls/registry';

interface SamplePlan {
  elapsedDayCount: number;
  /** The days since the last reading. */
  idleDayCount: number;
  lastReadPage: number | null;
  isPaused?: boolean;
}

const SAMPLE_PLANS: Record<string, SamplePlan> = {
  'Sample khatma plan': { elapsedDayCount: 12, idleDayCount: 1, lastReadPage: 244 },
  'Sample khatma plan: missed days': { elapsedDayCount: 12, idleDayCount: 4, lastReadPage: 184 },
  'Sample khatma plan: paused': { elapsedDayCount: 12, idleDayCount: 4, lastReadPage: 184, isPaused: true },
  'Sample khatma plan: overdue': { elapsedDayCount: 33, idleDayCount: 6, lastReadPage: 480 },
  'Sample khatma plan: completed': { elapsedDayCount: 30, idleDayCount: 1, lastReadPage: PAGE_COUNT },
  'Sample khatma plan: upcoming': { elapsedDayCount: -5, idleDayCount: 0, lastReadPage: null },
};

/** Every sample has the same id, so each replaces the previous one. */
function saveSamplePlan({ clock, repositories }: Services, sample: SamplePlan): Promise<void> {
  const today = getCivilDate(clock.getTime(), clock.getTimeZone());
  const startDate = addDays(today, -sample.elapsedDayCount);
  const readingDate = addDays(today, -sample.idleDayCount);
  let plan = createPlan('sample', { startPage: 1, startDate, endDate: addDays(startDate, 29) }, startDate);
  if (sample.lastReadPage !== null) plan = recordReading(plan, sample.lastReadPage, readingDate);
  return repositories.khatmaPlans.savePlan(sample.isPaused ? pausePlan(plan, readingDate) : plan);
}

for (const [name, sample] of Object.entries(SAMPLE_PLANS)) {
  registerDevAction(name, (services) => saveSamplePlan(services, sample));
}
