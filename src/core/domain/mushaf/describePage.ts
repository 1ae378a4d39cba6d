import { QUARTERS_PER_HIZB } from '../quran/constants';
import {
  getAyahId,
  getAyahJuz,
  getAyahPage,
  getAyahQuarter,
  getAyahReference,
  getPageRange,
  getQuarterRange,
  isSajdahAyah,
} from '../quran/quranIndex';

const HIZB_PARTS = ['start', 'quarter', 'half', 'threeQuarters'] as const;

export interface HizbPosition {
  hizb: number;
  part: (typeof HIZB_PARTS)[number];
  /** The share of the hizb that lies before this position. */
  progress: number;
}

export interface PageDescription {
  surahs: number[];
  juz: number;
  /** The hizb quarter that starts on this page. */
  hizbPosition: HizbPosition | null;
  hasSajdah: boolean;
}

export function getHizbPosition(quarter: number): HizbPosition {
  const partIndex = (quarter - 1) % QUARTERS_PER_HIZB;
  return {
    hizb: Math.ceil(quarter / QUARTERS_PER_HIZB),
    part: HIZB_PARTS[partIndex],
    progress: partIndex / QUARTERS_PER_HIZB,
  };
}

export function describePage(page: number): PageDescription {
  const { from, to } = getPageRange(page);
  const firstId = getAyahId(from);
  const ayahs = Array.from({ length: getAyahId(to) - firstId + 1 }, (_, index) =>
    getAyahReference(firstId + index),
  );
  const lastQuarter = getAyahQuarter(to);
  const hasQuarterStart = getAyahPage(getQuarterRange(lastQuarter).from) === page;
  return {
    surahs: [...new Set(ayahs.map(({ surah }) => surah))],
    juz: getAyahJuz(from),
    hizbPosition: hasQuarterStart ? getHizbPosition(lastQuarter) : null,
    hasSajdah: ayahs.some(isSajdahAyah),
  };
}
