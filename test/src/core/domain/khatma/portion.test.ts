import fc from 'fast-check';

import { getPlanProgress, khatmaPlanSchema, type KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';
import {
  changeEndDate,
  createPlan,
  pausePlan,
  recordReading,
  restartPlan,
  resumePlan,
  suggestEndDate,
  undoTodayReading,
} from '@/src/core/domain/khatma/planChanges';
import { getPlanPhase, getPortion, getPortionAyahs } from '@/src/core/domain/khatma/portion';
import { selectFeaturedPlan } from '@/src/core/domain/khatma/selectFeaturedPlan';
import { getAyahPage } from '@/src/core/domain/quran/quranIndex';
import { addDays } from '@/src/core/domain/time/civilDate';

// The first 30 days include the daylight saving changes of both America and Europe.
const START_DATE = '2027-03-05';
const getDate = (dayNumber: number) => addDays(START_DATE, dayNumber - 1);
const createTestPlan = (dayCount = 30, startPage = 1, id = 'plan') =>
  createPlan(id, { startPage, startDate: START_DATE, endDate: getDate(dayCount) }, START_DATE);
const markDone = (plan: KhatmaPlan, date: string) =>
  recordReading(plan, getPortion(plan, date)!.lastPage, date);

describe('daily portion', () => {
  it('acceptance check 6: 604 pages over 30 days is 21 a day, and 22 after two missed days', () => {
    const plan = createTestPlan();

    expect(getPortion(plan, getDate(1))).toMatchObject({ pageCount: 21, isAdjusted: false });
    expect(getPortion(plan, getDate(3))).toMatchObject({ pageCount: 22, isAdjusted: true });
  });

  it('keeps its pages once marked done', () => {
    const plan = markDone(createTestPlan(), getDate(3));

    expect(getPortion(plan, getDate(3))).toMatchObject({ firstPage: 1, lastPage: 22, isDone: true });
  });

  it('keeps its pages when the end date changes after it is done', () => {
    const plan = changeEndDate(markDone(createTestPlan(), getDate(1)), getDate(10), getDate(1));

    expect(getPortion(plan, getDate(1))).toMatchObject({ lastPage: 21, isDone: true });
  });

  it('follows a new end date while it is partly read', () => {
    const plan = changeEndDate(recordReading(createTestPlan(), 5, getDate(1)), getDate(10), getDate(1));

    expect(getPortion(plan, getDate(1))).toMatchObject({ firstPage: 1, lastPage: 61, isDone: false });
  });

  it('stays done when travel moves the date back', () => {
    const plan = markDone(markDone(createTestPlan(), getDate(1)), getDate(2));

    expect(getPortion(plan, getDate(1))).toEqual(getPortion(plan, getDate(2)));
  });

  it('is due again after a record made with the clock set far ahead', () => {
    const plan = recordReading(createTestPlan(), 21, getDate(20));

    expect(getPortion(plan, getDate(2))).toMatchObject({ firstPage: 22, isDone: false });
  });

  it('shrinks after reading ahead', () => {
    const plan = recordReading(createTestPlan(), 314, getDate(1));

    expect(getPortion(plan, getDate(2))).toMatchObject({ firstPage: 315, pageCount: 10, isAdjusted: false });
  });

  it('starts after the corrected page when an earlier record was too high', () => {
    const plan = recordReading(recordReading(createTestPlan(), 210, getDate(1)), 21, getDate(2));

    expect(getPortion(plan, getDate(2))).toMatchObject({ firstPage: 22, lastPage: 42, isDone: false });
  });

  it('is due again after an undo', () => {
    const plan = undoTodayReading(markDone(createTestPlan(), getDate(1)), getDate(1));

    expect(getPortion(plan, getDate(1))).toMatchObject({ firstPage: 1, lastPage: 21, isDone: false });
  });

  it('takes its ayahs from the page layout', () => {
    const portion = getPortion(createTestPlan(6, 582), getDate(1))!;

    expect(getPortionAyahs(portion)).toEqual({ from: { surah: 78, ayah: 1 }, to: { surah: 80, ayah: 40 } });
  });

  it('names ayahs that lie on its first and last page, for every start page', () => {
    for (let startPage = 1; startPage <= 604; startPage += 1) {
      const portion = getPortion(createTestPlan(30, startPage), getDate(1))!;
      const { from, to } = getPortionAyahs(portion);

      expect([getAyahPage(from), getAyahPage(to)]).toEqual([portion.firstPage, portion.lastPage]);
    }
  });

  it('covers every page exactly once, for any plan and pattern of missed days', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 604 }),
        fc.integer({ min: 1, max: 700 }),
        fc.array(fc.integer({ min: 0, max: 40 }), { maxLength: 60 }),
        (startPage, dayCount, missedDayCounts) => {
          let plan = createTestPlan(dayCount, startPage);
          let date = START_DATE;
          const readPages: number[] = [];
          for (let sessionIndex = 0; plan.status !== 'completed'; sessionIndex += 1) {
            date = addDays(date, missedDayCounts[sessionIndex] ?? 0);
            if (getPlanPhase(plan, date) === 'overdue')
              plan = changeEndDate(plan, suggestEndDate(plan, date), date);
            const { firstPage, pageCount } = getPortion(plan, date)!;
            readPages.push(...Array.from({ length: pageCount }, (_, offset) => firstPage + offset));
            plan = markDone(plan, date);
            date = addDays(date, 1);
          }

          expect(readPages).toEqual(
            Array.from({ length: 605 - startPage }, (_, offset) => startPage + offset),
          );
          expect(plan.statusDate <= plan.endDate).toBe(true);
        },
      ),
    );
  });
});

describe('plan lifecycle', () => {
  it('has no portion before the start date or after the end date', () => {
    const plan = createTestPlan();

    expect([0, 1, 30, 31].map((dayNumber) => getPlanPhase(plan, getDate(dayNumber)))).toEqual([
      'upcoming',
      'reading',
      'reading',
      'overdue',
    ]);
  });

  it('keeps the pace across a pause by moving the end date', () => {
    const pausedPlan = pausePlan(markDone(createTestPlan(), getDate(1)), getDate(1));
    const plan = resumePlan(pausedPlan, getDate(12));

    expect(plan.endDate).toBe(getDate(40));
    expect(getPortion(plan, getDate(12))).toMatchObject({ firstPage: 22, pageCount: 21, isAdjusted: false });
  });

  it('suggests an extension at the average pace', () => {
    const plan = recordReading(createTestPlan(), 541, getDate(30));

    expect(suggestEndDate(plan, getDate(35))).toBe(getDate(37));
  });

  it('is due again after an extension when travel has moved the date back', () => {
    const overduePlan = recordReading(createTestPlan(), 600, getDate(35));
    const plan = changeEndDate(overduePlan, suggestEndDate(overduePlan, getDate(34)), getDate(34));

    expect(getPlanPhase(plan, getDate(34))).toBe('reading');
  });

  it('completes on the last page', () => {
    expect(recordReading(createTestPlan(), 604, getDate(2)).status).toBe('completed');
  });

  it('stays below 100% until the last page', () => {
    expect(getPlanProgress(recordReading(createTestPlan(), 603, getDate(2)))).toBe(0.99);
  });

  it('reopens when the completion is undone', () => {
    const plan = undoTodayReading(recordReading(createTestPlan(), 604, getDate(2)), getDate(2));

    expect(plan).toMatchObject({ status: 'active', currentPage: 1 });
  });

  it('starts again today with the same duration', () => {
    const plan = restartPlan(recordReading(createTestPlan(), 604, getDate(2)), getDate(50));

    expect(plan).toMatchObject({
      currentPage: 1,
      startDate: getDate(50),
      endDate: getDate(79),
      status: 'active',
    });
  });

  it('stays valid after any sequence of records and date changes', () => {
    const recordArbitrary = fc.record({ page: fc.integer({ min: 99, max: 604 }), dayNumber: fc.nat(40) });
    fc.assert(
      fc.property(fc.array(recordArbitrary), (records) => {
        let plan = createTestPlan(30, 100);
        for (const { page, dayNumber } of records) {
          plan = recordReading(plan, page, getDate(dayNumber));
          expect(khatmaPlanSchema.safeParse(plan).error).toBeUndefined();
        }
      }),
    );
  });

  it('features the plan whose portion is still unread', () => {
    const plans = [
      pausePlan(createTestPlan(30, 1, 'paused'), START_DATE),
      markDone(createTestPlan(30, 1, 'done'), START_DATE),
      createTestPlan(30, 1, 'due'),
    ];

    expect(selectFeaturedPlan(plans, START_DATE)?.id).toBe('due');
  });
});
