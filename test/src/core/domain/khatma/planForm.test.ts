import { parsePlanForm, type PlanForm } from '@/src/core/domain/khatma/planForm';

const TODAY = '2027-01-10';
const FORM: PlanForm = {
  startDate: TODAY,
  startPageText: '1',
  goal: 'endDate',
  endDate: '2027-02-08',
  pagesPerDayText: '20',
};
const parseChanges = (changes: Partial<PlanForm>) => parsePlanForm({ ...FORM, ...changes }, TODAY);

it('derives the end date from the pages per day', () => {
  expect(parseChanges({ goal: 'pagesPerDay', pagesPerDayText: '4' }).schedule?.endDate).toBe('2027-06-09');
});

it.each(['50', ' ٥٠ ', '۵۰', '\u200F50'])('reads the start page %j as 50', (startPageText) => {
  expect(parseChanges({ startPageText }).schedule?.startPage).toBe(50);
});

it('ignores the field of the goal that is not chosen', () => {
  expect(parseChanges({ pagesPerDayText: '' }).schedule).not.toBeNull();
});

it.each<[Partial<PlanForm>, object]>([
  [{ startPageText: '' }, { startPage: 'pageOutOfRange' }],
  [{ startPageText: '0' }, { startPage: 'pageOutOfRange' }],
  [{ startPageText: '605' }, { startPage: 'pageOutOfRange' }],
  [{ startPageText: '1.5' }, { startPage: 'pageOutOfRange' }],
  [{ startDate: '2027-01-09' }, { startDate: 'startDateInPast' }],
  [{ endDate: '2027-01-09' }, { endDate: 'endDateTooEarly' }],
  [{ endDate: '2040-01-01' }, { endDate: 'endDateTooLate' }],
  [{ goal: 'pagesPerDay', pagesPerDayText: '-3' }, { pagesPerDay: 'pageCountOutOfRange' }],
])('rejects %j at its field', (changes, errors) => {
  expect(parseChanges(changes)).toEqual({ schedule: null, errors });
});
