import { z } from 'zod';

import { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';
import { ayahKeySchema } from '@/src/core/domain/quran/references';
import { getVerdict } from '@/src/core/domain/recitation/alignment';
import { Passage } from '@/src/core/domain/recitation/Passage';

import type { EvaluatorFactory } from './types';

const inputSchema = z.object({ from: ayahKeySchema, to: ayahKeySchema, transcript: z.string() });

export const createRecitationEvaluator: EvaluatorFactory = async ({ quran, recitationIndex }) => {
  const vocabulary = await recitationIndex.getVocabulary();
  return async (input) => {
    const { transcript, ...range } = inputSchema.parse(input);
    const passage = new Passage(await quran.listAyahsInRange(range), vocabulary);
    const tracker = new RecitationTracker(passage, recitationIndex.listAyahsWithPhrases);
    tracker.applyTranscript(transcript, 'final');
    const { alignment } = tracker.progress.getState();
    return {
      verdicts: passage.words.map((_, position) => getVerdict(alignment, position)),
      extraCount: alignment.extraWords.length,
      similarWordIndexes: [...alignment.marks].flatMap(([position, { kind }]) =>
        kind === 'similar' ? [position] : [],
      ),
    };
  };
};
