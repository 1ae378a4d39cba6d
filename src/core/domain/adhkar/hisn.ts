import { z } from 'zod';

import type { AyahRange } from '../quran/types';

export const CHAPTER_COUNT = 132;
export const AFTER_PRAYER_CHAPTER = 25;
export const DAILY_CHAPTER = 27;
export const SLEEP_CHAPTER = 28;

export const DAILY_SECTIONS = ['morning', 'evening'] as const;
export type DailySection = (typeof DAILY_SECTIONS)[number];

/** The adhkar that one screen counts: a chapter, or one half of the morning and evening chapter. */
export type SectionKey = number | DailySection;

export const sectionKeySchema = z.union([
  z.enum(DAILY_SECTIONS),
  z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(1).max(CHAPTER_COUNT)),
]);

export type HadithCollection =
  'bukhari' | 'muslim' | 'abuDawud' | 'tirmidhi' | 'ibnMajah' | 'ahmad' | 'tabarani' | 'ibnAlSunni';

export interface HisnChapter {
  number: number;
  titleArabic: string;
  titleEnglish: string;
  /** A line that precedes the adhkar and is not counted. */
  opening: string | null;
  dhikrCount: number;
  /** The normalised titles in both languages. */
  searchText: string;
}

/** A run of text in one typeface. A `quran` segment uses the code points of the Hafs font. */
export interface TextSegment {
  typeface: 'dhikr' | 'quran';
  text: string;
  /** The normalised plain spelling of each entry of `splitSegmentWords(text)`. Empty for punctuation. */
  searchWords: string[];
}

export interface DhikrStep {
  segments: TextSegment[];
  /** 0 for narration around the words that are counted. */
  target: number;
}

export interface Dhikr {
  /** The section key and the 1-based position in that section: "17.1", "morning.3". */
  id: string;
  section: SectionKey;
  steps: DhikrStep[];
  /** The sum of the steps' targets. */
  target: number;
  hadithCollection: HadithCollection | null;
  ayahRanges: AyahRange[];
}

export function getChapterNumber(section: SectionKey): number {
  return typeof section === 'number' ? section : DAILY_CHAPTER;
}

export function listChapterSections(chapter: number): readonly SectionKey[] {
  return chapter === DAILY_CHAPTER ? DAILY_SECTIONS : [chapter];
}

export function getDhikrIdPrefix(section: SectionKey): string {
  return `${section}.`;
}

export function getStepText({ segments }: DhikrStep): string {
  return segments.map((segment) => segment.text).join('');
}

/** Each word keeps the whitespace around it, so that joining the words restores `text`. */
export function splitSegmentWords(text: string): string[] {
  return text.match(/\s*\S+\s*/g) ?? [text];
}
