export interface AyahReference {
  surah: number;
  ayah: number;
}

/** Both ends are included. */
export interface AyahRange {
  from: AyahReference;
  to: AyahReference;
}

export interface Surah {
  number: number;
  nameArabic: string;
  nameEnglish: string;
  ayahCount: number;
  revelationCity: 'makkah' | 'madinah';
  firstAyahId: number;
}

export interface Ayah extends AyahReference {
  /** Position in Mushaf order, from 1 to 6,236. */
  id: number;
  page: number;
  juz: number;
  /** Show only in the Hafs font: the text uses that font's code points for sukun and open tanween. */
  textUthmani: string;
  textPlain: string;
  /** Uthmani words. Every `wordIndex` in the app is a 0-based index into this array. */
  words: string[];
  /** The plain spelling of each entry of `words`: one to three tokens separated by spaces. */
  plainWords: string[];
}

/** The generated table of boundaries. Each array holds ascending ayah ids. */
export interface QuranIndex {
  surahs: Surah[];
  pageStarts: number[];
  quarterStarts: number[];
  sajdahs: number[];
}
