import type { Alignment, ExtraWord, WordMark } from './alignment';
import { calculateDistance, OPTIONAL_PHRASE_KEYS, type Match } from './matches';
import type { Passage } from './Passage';
import { joinTokenTexts, type Token } from './tokens';

/** Turns matches, and the gaps between them, into verdicts. A repetition can improve a verdict, never worsen it. */
export class AlignmentBuilder {
  position: number;
  private reachedCount: number;
  private isAfterUnclearSpeech: boolean;
  private readonly marks: Map<number, WordMark>;
  private extraWords: readonly ExtraWord[];

  constructor(
    private readonly passage: Passage,
    start: Alignment,
  ) {
    this.position = start.position;
    this.reachedCount = start.reachedCount;
    this.isAfterUnclearSpeech = start.isAfterUnclearSpeech;
    this.marks = new Map(start.marks);
    this.extraWords = start.extraWords;
  }

  addMatch({ position, wordCount, quality }: Match, tokens: readonly Token[]): void {
    const isContinuation = position === this.position;
    this.position = position;
    if (isContinuation && wordCount > 0 && position < this.reachedCount) {
      this.extraWords = this.extraWords.filter((extraWord) => extraWord.position !== position);
    }
    if (position + wordCount > this.reachedCount) this.isAfterUnclearSpeech = false;
    const mark = quality === 'correct' ? undefined : { kind: quality, heardText: joinTokenTexts(tokens) };
    for (let count = 0; count < wordCount; count += 1) this.addWord(mark);
  }

  /** Passes the words before `endPosition` without judging them. No gap is judged until a new word matches. */
  addUnclearGap(endPosition: number): void {
    this.isAfterUnclearSpeech = true;
    while (this.position < endPosition) this.addWord({ kind: 'unclear' });
  }

  /** Pairs `tokens` with the words before `endPosition` as mistakes. The remainder is skipped or extra. */
  addGap(endPosition: number, tokens: readonly Token[]): void {
    if (this.isAfterUnclearSpeech) {
      this.addUnclearGap(endPosition);
      return;
    }
    // Tokens before or inside a repetition are a false start that the reciter has already corrected.
    if (endPosition < this.reachedCount) return;

    const wordCount = endPosition - this.position;
    const pairedTokens = tokens.slice(0, wordCount);
    const pairedStart = this.findClosestPosition(pairedTokens, endPosition);
    while (this.position < endPosition) {
      const token: Token | undefined = pairedTokens[this.position - pairedStart];
      this.addWord(token ? { kind: 'mistake', heardText: token.text } : { kind: 'skipped' });
    }
    const extraWords = tokens
      .slice(wordCount)
      .filter(({ key }) => !this.isHarmlessExtra(key))
      .map(({ text }) => ({ position: endPosition, heardText: text }));
    if (extraWords.length > 0) this.extraWords = [...this.extraWords, ...extraWords];
  }

  build(): Alignment {
    const { position, reachedCount, marks, extraWords, isAfterUnclearSpeech } = this;
    return { position, reachedCount, marks, extraWords, isAfterUnclearSpeech };
  }

  private addWord(mark: WordMark | undefined): void {
    const isRepeated = this.position < this.reachedCount;
    if (!mark) {
      this.marks.delete(this.position);
    } else if (!isRepeated || (this.marks.has(this.position) && mark.kind === 'similar')) {
      this.marks.set(this.position, mark);
    }
    this.position += 1;
    this.reachedCount = Math.max(this.reachedCount, this.position);
  }

  /** Returns the position before `endPosition` from which the words resemble `tokens` most. */
  private findClosestPosition(tokens: readonly Token[], endPosition: number): number {
    const distances = Array.from({ length: endPosition - this.position - tokens.length + 1 }, (_, offset) =>
      tokens.reduce(
        (sum, { key }, index) =>
          sum + calculateDistance(key, this.passage.words[this.position + offset + index].key),
        0,
      ),
    );
    return this.position + distances.indexOf(Math.min(...distances));
  }

  /** Returns true for a stammered start of the next word, or a remnant of an optional phrase before a surah. */
  private isHarmlessExtra(key: string): boolean {
    const { passage, position } = this;
    if (position === passage.words.length) return true;
    return (
      (passage.isOpening(position) && OPTIONAL_PHRASE_KEYS.has(key)) || passage.isWordFragment(position, key)
    );
  }
}
