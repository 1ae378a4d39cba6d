import { addDays } from '@/src/core/domain/time/civilDate';
import { getCivilDate } from '@/src/core/domain/time/timeZone';
import { createWordCard } from '@/src/core/domain/words/wordCard';

import { registerDevAction } from '../controls/registry';

const SAMPLE_WORDS = [
  { surah: 67, ayah: 3, wordIndex: 12, intervalDays: 8, dueInDays: -1 },
  { surah: 2, ayah: 282, wordIndex: 60, intervalDays: 3, dueInDays: 0 },
  { surah: 55, ayah: 64, wordIndex: 0, intervalDays: 1, dueInDays: 0 },
  { surah: 67, ayah: 2, wordIndex: 3, intervalDays: 1, dueInDays: 1 },
  { surah: 15, ayah: 22, wordIndex: 7, intervalDays: 8, dueInDays: 5 },
  { surah: 18, ayah: 19, wordIndex: 0, intervalDays: 20, dueInDays: 16 },
];

registerDevAction('Add sample words', ({ repositories, clock, createId }) => {
  const today = getCivilDate(clock.getTime(), clock.getTimeZone());
  return repositories.wordCards.addCards(
    SAMPLE_WORDS.map((sample) => ({
      ...createWordCard(createId(), sample, addDays(today, sample.dueInDays)),
      intervalDays: sample.intervalDays,
    })),
  );
});
