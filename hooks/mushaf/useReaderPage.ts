import { useState } from 'react';

import { getAyahPage, getAyahReference } from '@/src/core/domain/quran/quranIndex';

/** Holds the current page, which follows the recitation for as long as the user stays on the page being played. */
export function useReaderPage(
  initialPage: number,
  playingAyahId: number | null,
): [number, (page: number) => void] {
  const playingPage = playingAyahId === null ? null : getAyahPage(getAyahReference(playingAyahId));
  const [page, setPage] = useState(initialPage);
  const [previousPlayingPage, setPreviousPlayingPage] = useState(playingPage);

  if (playingPage !== previousPlayingPage) {
    setPreviousPlayingPage(playingPage);
    if (playingPage !== null && page === previousPlayingPage) setPage(playingPage);
  }
  return [page, setPage];
}
