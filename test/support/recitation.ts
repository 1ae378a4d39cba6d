import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';
import { ayahKeySchema } from '@/src/core/domain/quran/references';
import { getVerdict } from '@/src/core/domain/recitation/alignment';
import { Passage } from '@/src/core/domain/recitation/Passage';

export const { quran, recitationIndex } = createNodeRepositories();
let vocabulary: ReadonlySet<string> | undefined;

export function listAyahs(from: string, to = from) {
  return quran.listAyahsInRange({ from: ayahKeySchema.parse(from), to: ayahKeySchema.parse(to) });
}

export async function getPlainText(from: string, to = from) {
  return (await listAyahs(from, to)).map(({ textPlain }) => textPlain).join(' ');
}

export async function createTracker(from: string, to = from) {
  vocabulary ??= await recitationIndex.getVocabulary();
  return new RecitationTracker(
    new Passage(await listAyahs(from, to), vocabulary),
    recitationIndex.listAyahsWithPhrases,
  );
}

/** Returns one letter a word (correct, mistake, skipped or pending), then a plus sign for each extra word. */
export function formatVerdicts({ passage, progress }: RecitationTracker) {
  const { alignment } = progress.getState();
  const letters = passage.words.map((_, position) => getVerdict(alignment, position)[0]);
  return letters.join('') + '+'.repeat(alignment.extraWords.length);
}

/** Applies each utterance as a final transcript, and waits for the search for a similar ayah. */
export async function recite(tracker: RecitationTracker, ...utterances: string[]) {
  for (const utterance of utterances) {
    tracker.applyTranscript(utterance, 'final');
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return tracker.progress.getState();
}
