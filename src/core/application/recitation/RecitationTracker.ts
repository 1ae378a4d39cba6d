import {
  getVerdict,
  INITIAL_ALIGNMENT,
  rewindAlignment,
  type Alignment,
  type WordMark,
} from '../../domain/recitation/alignment';
import { alignUtterance } from '../../domain/recitation/alignUtterance';
import type { WindowKind } from '../../domain/recitation/AudioWindows';
import type { Passage } from '../../domain/recitation/Passage';
import type { RecitationProgress } from '../../domain/recitation/progress';
import { findSkipPrompt, type RecitationPrompt } from '../../domain/recitation/prompt';
import {
  chooseSimilarAyah,
  listDeviationPhrases,
  type Deviation,
  type IndexedAyah,
} from '../../domain/recitation/similarAyah';
import { joinTokenTexts, maskLoops, splitTokens } from '../../domain/recitation/tokens';
import { Store } from '../Store';

/** "Show the words" reveals this many after a slip into a similar ayah. */
const SLIP_WORD_COUNT = 4;

export type PromptAnswer = 'retry' | 'show' | 'continue';

interface Slip extends RecitationPrompt {
  heardText: string;
}

/** Follows one recitation of `passage`, from transcripts or from taps. */
export class RecitationTracker {
  readonly progress = new Store<RecitationProgress>({
    alignment: INITIAL_ALIGNMENT,
    revealedCount: 0,
    prompt: null,
    isSpeechUnclear: false,
  });
  /** The alignment of the finished utterances, and the same with the current hypothesis. */
  private committed = INITIAL_ALIGNMENT;
  private current = INITIAL_ALIGNMENT;
  /** Marks that come from the user's own actions. Reciting the word afterwards does not clear them. */
  private readonly userMarks = new Map<number, WordMark>();
  /** No prompt is raised for the words before this position. */
  private answeredCount = 0;
  /** The words before this position are committed and raised no prompt, so they are not searched again. */
  private promptSearchStart = 0;
  private slip: Slip | null = null;
  private lastDeviationQuery = '';

  constructor(
    readonly passage: Passage,
    private readonly listAyahsWithPhrases: (phrases: string[]) => Promise<IndexedAyah[]>,
  ) {}

  applyTranscript = (text: string, kind: WindowKind): void => {
    const { alignment, deviation, isEndingUnclear } = alignUtterance(
      this.passage,
      this.committed,
      maskLoops(splitTokens(text)),
      kind === 'final',
    );
    this.current = alignment;
    if (kind !== 'partial') {
      // A final transcript can lose words that an earlier hypothesis revealed. They were not skipped.
      const hasLostWords = alignment.reachedCount < this.progress.getState().revealedCount;
      this.committed = hasLostWords ? { ...alignment, isAfterUnclearSpeech: true } : alignment;
    }
    this.publish({ isSpeechUnclear: kind === 'final' && isEndingUnclear });
    if (deviation) void this.identifySlip(deviation);
  };

  showHint(): void {
    const { revealedCount } = this.progress.getState();
    if (revealedCount === this.passage.words.length) return;
    this.userMarks.set(revealedCount, { kind: 'hinted' });
    this.answeredCount = revealedCount + 1;
    this.publish({ revealedCount: revealedCount + 1 });
  }

  /** Reveals the next word, and counts every revealed word as recited. */
  revealNextWord = (): void => {
    // A prompt left open before the change to tapping is dropped, with the words after it.
    const { revealedCount } = this.progress.getState();
    const position = Math.min(revealedCount + 1, this.passage.words.length);
    this.slip = null;
    this.answeredCount = position;
    this.commit({ ...rewindAlignment(this.current, revealedCount), position, reachedCount: position });
    this.publish({ isSpeechUnclear: false });
  };

  /** Marks the last revealed word, or removes that mark. */
  toggleStumble(): void {
    const position = this.progress.getState().revealedCount - 1;
    if (!this.userMarks.delete(position)) this.userMarks.set(position, { kind: 'mistake' });
    this.publish();
  }

  /** After `retry` and `show`, the caller discards the audio that led to the prompt. */
  answerPrompt(answer: PromptAnswer): void {
    const { prompt, revealedCount } = this.progress.getState();
    if (!prompt) return;
    const { position, wordCount } = prompt;
    const slip = prompt === this.slip ? this.slip : null;
    this.slip = null;
    if (slip && answer !== 'retry')
      this.userMarks.set(position, { kind: 'mistake', heardText: slip.heardText });

    if (answer === 'continue') {
      this.answeredCount = position + wordCount;
      this.publish();
      return;
    }
    this.lastDeviationQuery = '';
    this.commit(rewindAlignment(this.current, position));
    if (answer === 'retry') {
      this.publish();
      return;
    }
    if (!slip)
      for (let offset = 0; offset < wordCount; offset += 1)
        this.userMarks.set(position + offset, { kind: 'skipped' });
    this.answeredCount = position + wordCount;
    this.publish({ revealedCount: Math.max(revealedCount, position + wordCount) });
  }

  /** Returns the alignment to score: a word that was shown but never recited is not correct. */
  private getResult(): Alignment {
    const marks = new Map([...this.current.marks, ...this.userMarks]);
    const reachedCount = [...this.userMarks.keys()].reduce(
      (count, position) => Math.max(count, position + 1),
      this.current.reachedCount,
    );
    for (let position = this.current.reachedCount; position < reachedCount; position += 1) {
      if (!marks.has(position)) marks.set(position, { kind: 'unclear' });
    }
    return { ...this.current, marks, reachedCount };
  }

  private commit(alignment: Alignment): void {
    this.committed = alignment;
    this.current = alignment;
  }

  /** Without a result from the index, the speech simply stays not understood. */
  private async identifySlip(deviation: Deviation): Promise<void> {
    const { position, tokens } = deviation;
    const phrases = listDeviationPhrases(deviation);
    const query = `${position}${phrases.join()}`;
    if (query === this.lastDeviationQuery || position < this.answeredCount) return;
    this.lastDeviationQuery = query;

    const candidates = await this.listAyahsWithPhrases(phrases).catch(() => []);
    const similarAyah = chooseSimilarAyah(this.passage, deviation, candidates);
    if (!similarAyah || query !== this.lastDeviationQuery || position < this.answeredCount) return;
    const wordCount = Math.min(SLIP_WORD_COUNT, this.passage.words.length - position);
    this.slip = { position, wordCount, similarAyah, heardText: joinTokenTexts(tokens.slice(0, wordCount)) };
    this.publish();
  }

  private publish(changes: Partial<RecitationProgress> = {}): void {
    const previous = { ...this.progress.getState(), ...changes };
    // The reciter has corrected the slip without being asked.
    if (this.slip && getVerdict(this.current, this.slip.position) === 'correct') this.slip = null;

    const alignment = this.getResult();
    const searchStart = Math.max(this.answeredCount, this.promptSearchStart);
    const skipPrompt = findSkipPrompt(this.passage, this.current, searchStart);
    const prompt =
      this.slip && this.slip.position < (skipPrompt?.position ?? Infinity) ? this.slip : skipPrompt;
    this.promptSearchStart = Math.min(this.committed.reachedCount, prompt?.position ?? Infinity);
    const revealedCount = Math.max(previous.revealedCount, prompt?.position ?? this.current.reachedCount);
    this.progress.setState({ ...previous, alignment, prompt, revealedCount });
  }
}
