import { gregorianToHijri } from '@tabby_ai/hijri-converter';

import { addDays, splitCivilDate, type CivilDate } from '../time/civilDate';

const TABLE_RANGE = { first: '1924-08-01', last: '2077-11-16' };

const HIJRI_MONTHS = [
  'muharram',
  'safar',
  'rabiI',
  'rabiII',
  'jumadaI',
  'jumadaII',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhulQadah',
  'dhulHijjah',
] as const;

interface HijriDate {
  year: number;
  month: (typeof HIJRI_MONTHS)[number];
  day: number;
}

/** Returns the Umm al-Qura date, moved by `adjustmentDays`, or null outside the table. */
export function getHijriDate(date: CivilDate, adjustmentDays: number): HijriDate | null {
  const adjustedDate = addDays(date, adjustmentDays);
  if (adjustedDate < TABLE_RANGE.first || adjustedDate > TABLE_RANGE.last) return null;

  const { year, month, day } = gregorianToHijri(splitCivilDate(adjustedDate));
  return { year, month: HIJRI_MONTHS[month - 1], day };
}
