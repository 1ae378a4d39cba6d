import type { Language } from '../preferences/preferences';
import { getSurah } from '../quran/quranIndex';
import type { AyahRange, AyahReference } from '../quran/types';
import { getUtcMidnight, type CivilDate, type Instant, type TimeOfDay } from '../time/civilDate';
import { getTimeOfDay } from '../time/timeZone';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const CONVENTIONS = {
  en: {
    locale: 'en-GB',
    periods: ['AM', 'PM'],
    group: ',',
    decimal: '.',
    percent: '%',
    separator: ' · ',
    byteUnits: ['kB', 'MB', 'GB'],
  },
  ar: {
    locale: 'ar',
    periods: ['ص', 'م'],
    group: '٬',
    decimal: '٫',
    percent: '٪',
    separator: '، ',
    byteUnits: ['ك.ب', 'م.ب', 'غ.ب'],
  },
};

/** Maps digits in app code because iOS ignores `numberingSystem`. */
export function localizeDigits(text: string, language: string): string {
  return language === 'ar' ? text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS[Number(digit)]) : text;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats every number, date, time and Quran reference that users see. */
export class Formatter {
  private readonly dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  constructor(
    private readonly language: Language,
    readonly uses24HourClock: boolean,
  ) {}

  formatDigits(value: string | number): string {
    return localizeDigits(String(value), this.language);
  }

  /** Groups thousands, and keeps at most `fractionDigitCount` decimals. */
  formatNumber(value: number, fractionDigitCount = 0): string {
    const { group, decimal } = CONVENTIONS[this.language];
    const [whole, ...fraction] = String(Number(value.toFixed(fractionDigitCount))).split('.');
    return this.formatDigits([whole.replace(/\B(?=(\d{3})+$)/g, group), ...fraction].join(decimal));
  }

  formatPercent(ratio: number): string {
    return this.formatNumber(ratio * 100) + CONVENTIONS[this.language].percent;
  }

  formatBytes(byteCount: number): string {
    const { byteUnits } = CONVENTIONS[this.language];
    const exponent = Math.min(Math.max(Math.floor(Math.log10(byteCount) / 3), 1), byteUnits.length);
    const value = byteCount / 1000 ** exponent;
    return `${this.formatNumber(value, value < 10 ? 1 : 0)} ${byteUnits[exponent - 1]}`;
  }

  /** Returns "m:ss", or "h:mm:ss" from one hour. */
  formatDuration(durationMs: number): string {
    const secondCount = Math.max(0, Math.floor(durationMs / 1000));
    const hours = Math.floor(secondCount / 3600);
    const minutes = Math.floor(secondCount / 60) % 60;
    const prefix = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
    return this.formatDigits(`${prefix}:${padTwoDigits(secondCount % 60)}`);
  }

  formatDate(date: CivilDate, style: DateStyle = 'short'): string {
    let dateFormat = this.dateFormats.get(style);
    if (!dateFormat) {
      const options = { ...DATE_STYLES[style], calendar: 'gregory', timeZone: 'UTC' };
      dateFormat = new Intl.DateTimeFormat(CONVENTIONS[this.language].locale, options);
      this.dateFormats.set(style, dateFormat);
    }
    return this.formatDigits(dateFormat.format(getUtcMidnight(date)));
  }

  formatTimeOfDay(time: TimeOfDay, { hasPeriod = true } = {}): string {
    if (this.uses24HourClock) return this.formatDigits(time);

    const hour = Number(time.slice(0, 2));
    const clockTime = this.formatDigits(`${hour % 12 || 12}${time.slice(2)}`);
    const period = CONVENTIONS[this.language].periods[hour < 12 ? 0 : 1];
    return hasPeriod ? `${clockTime}\u00A0${period}` : clockTime;
  }

  formatTime(instant: Instant, timeZone: string, options?: { hasPeriod?: boolean }): string {
    return this.formatTimeOfDay(getTimeOfDay(instant, timeZone), options);
  }

  /** Joins the parts of a detail line. Arabic uses a comma, because a middle dot looks like its zero. */
  joinDetails(...details: string[]): string {
    return details.join(CONVENTIONS[this.language].separator);
  }

  formatSurahName(surah: number): string {
    const { nameArabic, nameEnglish } = getSurah(surah);
    return this.language === 'ar' ? nameArabic : nameEnglish;
  }

  /** Returns "Al-Baqarah 2:255", or the surah name and the ayah number in Arabic. */
  formatAyah({ surah, ayah }: AyahReference): string {
    const position = this.language === 'ar' ? this.formatDigits(ayah) : `${surah}:${ayah}`;
    return `${this.formatSurahName(surah)} ${position}`;
  }

  /** Returns "Al-Mulk 1–12", or both surah names when the range spans surahs. */
  formatAyahRange({ from, to }: AyahRange): string {
    const start = `${this.formatSurahName(from.surah)} ${this.formatDigits(from.ayah)}`;
    if (from.surah !== to.surah) {
      return `${start} – ${this.formatSurahName(to.surah)} ${this.formatDigits(to.ayah)}`;
    }
    return from.ayah === to.ayah ? start : `${start}–${this.formatDigits(to.ayah)}`;
  }
}
