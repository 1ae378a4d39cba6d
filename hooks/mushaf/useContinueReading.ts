import { router } from 'expo-router';

import { useLocale } from '@/providers/LanguageProvider';
import { getPageRange } from '@/src/core/domain/quran/quranIndex';

import { openPage } from './readerLinks';
import { useReadingPosition } from './useReadingPosition';

interface ContinueReading {
  title: string;
  description: string;
  surah: number;
  openReader(): void;
}

/** Describes the saved position, or the first page before any reading. */
export function useContinueReading(): ContinueReading {
  const { t, formatter } = useLocale();
  const { data: position } = useReadingPosition();
  const page = position?.page ?? 1;
  const { surah } = getPageRange(page).from;
  return {
    title: t(position ? 'mushaf.continueReading' : 'mushaf.startReading'),
    description: t('mushaf.surahAndPage', { name: formatter.formatSurahName(surah), page }),
    surah,
    // Until the position has been read, opening page 1 would overwrite it.
    openReader: () => (position === undefined ? router.navigate('/reader') : openPage(page)),
  };
}
