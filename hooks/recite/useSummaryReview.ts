import { useEffect, useMemo, useState } from 'react';

import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Passage } from '@/src/core/domain/recitation/Passage';
import type { RecitationSession } from '@/src/core/domain/recitation/recitationSession';
import {
  countResults,
  dismissStumbles,
  type RecitationSummary,
  type Stumble,
} from '@/src/core/domain/recitation/summary';
import type { Instant } from '@/src/core/domain/time/civilDate';

import { useSaveSession } from './useRecitationSessions';
import { useAddWordCards } from '../words/useAddWordCards';

export type StumbleStatus = 'selected' | 'unselected' | 'added' | 'dismissed';

interface SummaryReview {
  session: RecitationSession;
  isSaveFailed: boolean;
  retrySave(): void;
  getStatus(stumble: Stumble): StumbleStatus;
  setStatus(stumble: Stumble, status: StumbleStatus): void;
  selectedCount: number;
  isAddingWords: boolean;
  addSelectedWords(): void;
}

/** Stores the result at once, and again after each dismissal. `summary` must have reached at least one word. */
export function useSummaryReview(
  passage: Passage,
  summary: RecitationSummary,
  startedAt: Instant,
): SummaryReview {
  const { createId } = useServices();
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const { mutate: saveSession, isError: isSaveFailed } = useSaveSession();
  const addWordCards = useAddWordCards();
  const [id] = useState(() => createId());
  const [statuses, setStatuses] = useState<Record<string, StumbleStatus>>({});

  function getStatus({ id: stumbleId, kind }: Stumble): StumbleStatus {
    return statuses[stumbleId] ?? (kind === 'similar' || kind === 'extra' ? 'unselected' : 'selected');
  }

  function updateStatuses(stumbles: Stumble[], status: StumbleStatus): void {
    setStatuses((current) => ({
      ...current,
      ...Object.fromEntries(stumbles.map((stumble) => [stumble.id, status])),
    }));
  }

  const { correct, mistakes, skipped, extra } = countResults(
    dismissStumbles(summary, (stumble) => getStatus(stumble) === 'dismissed'),
  );
  const session = useMemo(() => {
    const first = passage.words[0];
    const last = passage.words[summary.reachedCount - 1];
    const range = { fromSurah: first.surah, fromAyah: first.ayah, toSurah: last.surah, toAyah: last.ayah };
    return { id, ...range, startedAt, correct, mistakes, skipped, extra };
  }, [passage, summary, id, startedAt, correct, mistakes, skipped, extra]);
  useEffect(() => saveSession(session), [saveSession, session]);

  const selectedStumbles = summary.stumbles.filter((stumble) => getStatus(stumble) === 'selected');

  function addSelectedWords(): void {
    const words = selectedStumbles.map(({ position }) => {
      const { surah, ayah, wordIndex } = passage.words[position];
      return { surah, ayah, wordIndex };
    });
    addWordCards.mutate(words, {
      onSuccess() {
        updateStatuses(selectedStumbles, 'added');
        showToast({ message: t('recite.summary.added') });
      },
    });
  }

  return {
    session,
    isSaveFailed,
    retrySave: () => saveSession(session),
    getStatus,
    setStatus: (stumble, status) => updateStatuses([stumble], status),
    selectedCount: selectedStumbles.length,
    isAddingWords: addWordCards.isPending,
    addSelectedWords,
  };
}
