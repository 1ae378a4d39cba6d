import { createSoundKey, listWordKeys } from './tokens';
import { getAyahId } from '../quran/quranIndex';
import type { Ayah } from '../quran/types';
import { normalizeText } from '../text/normalizeText';
import type { WordReference } from '../words/wordCard';

const SURAHS_WITH_DISJOINED_LETTERS = new Set([
  2, 3, 7, 10, 11, 12, 13, 14, 15, 19, 20, 26, 27, 28, 29, 30, 31, 32, 36, 38, 40, 41, 42, 43, 44, 45, 46, 50,
  68,
]);
const LETTER_NAMES = 'الف حا را سين صاد طا عين قاف كاف لام ميم نون ها يا'.split(' ');

interface PassageWord extends WordReference {
  /** The normalised plain spelling, without spaces. */
  key: string;
  isAyahEnd: boolean;
}

interface WordSpellings {
  soundKey: string;
  /** The letter names of disjoined letters, or else the Uthmani spelling. */
  alternativeKey: string;
  /** The most tokens into which a recogniser splits the word. */
  maxTokenCount: number;
  hasLetterNames: boolean;
}

function isDisjoinedLetters({ surah, ayah, wordIndex }: WordReference): boolean {
  const isOpeningAyah = ayah === 1 || (surah === 42 && ayah === 2);
  return wordIndex === 0 && isOpeningAyah && SURAHS_WITH_DISJOINED_LETTERS.has(surah);
}

/** The words to recite, in order. Every position in the recitation code is an index into `words`. */
export class Passage {
  readonly words: PassageWord[] = [];
  private readonly ayahStartPositions: number[] = [];
  private readonly positionsByKey = new Map<string, number[]>();
  private readonly spellingsByPosition = new Map<number, WordSpellings>();

  /** `ayahs` are consecutive. `vocabulary` holds the key of every word of the Quran. */
  constructor(
    private readonly ayahs: readonly Ayah[],
    readonly vocabulary: ReadonlySet<string>,
  ) {
    for (const { surah, ayah, plainWords } of ayahs) {
      this.ayahStartPositions.push(this.words.length);
      const keys = listWordKeys(plainWords);
      keys.forEach((key, wordIndex) => {
        const positions = this.positionsByKey.get(key) ?? [];
        positions.push(this.words.length);
        this.positionsByKey.set(key, positions);
        this.words.push({ surah, ayah, wordIndex, key, isAyahEnd: wordIndex === keys.length - 1 });
      });
    }
  }

  getAyah(position: number): Ayah {
    return this.ayahs[getAyahId(this.words[position]) - this.ayahs[0].id];
  }

  /** Returns the Uthmani spelling. */
  getWordText(position: number): string {
    return this.getAyah(position).words[this.words[position].wordIndex];
  }

  /** Returns the Uthmani words from `start` up to `end`, as far as the passage has them. */
  listWordTexts(start: number, end: number): string[] {
    const first = Math.max(start, 0);
    return this.words.slice(first, end).map((_, index) => this.getWordText(first + index));
  }

  /** Returns null for a word of an ayah outside the passage. */
  findPosition(word: WordReference): number | null {
    const ayahStart: number | undefined = this.ayahStartPositions[getAyahId(word) - this.ayahs[0].id];
    return ayahStart === undefined ? null : ayahStart + word.wordIndex;
  }

  /** Returns the positions of the passage's words on `page`. */
  listPagePositions(page: number): number[] {
    return this.ayahs.flatMap((ayah, index) =>
      ayah.page === page ? ayah.words.map((_, wordIndex) => this.ayahStartPositions[index] + wordIndex) : [],
    );
  }

  /** Returns true at the start of the passage and of each surah in it. */
  isOpening(position: number): boolean {
    const word = this.words.at(position);
    return position === 0 || (word?.ayah === 1 && word.wordIndex === 0);
  }

  /** Returns true when `key` is the start of the word at `position`, and is not a word itself. */
  isWordFragment(position: number, key: string): boolean {
    return this.words[position].key.startsWith(key) && !this.vocabulary.has(key);
  }

  listPositions(key: string): readonly number[] {
    return this.positionsByKey.get(key) ?? [];
  }

  /** Computed on first use, so that a long passage opens quickly. */
  getSpellings(position: number): WordSpellings {
    const spellings = this.spellingsByPosition.get(position) ?? this.createSpellings(position);
    this.spellingsByPosition.set(position, spellings);
    return spellings;
  }

  private createSpellings(position: number): WordSpellings {
    const word = this.words[position];
    const soundKey = createSoundKey(word.key);
    if (isDisjoinedLetters(word)) {
      const names = [...word.key].map((letter) => LETTER_NAMES.find((name) => name.startsWith(letter)));
      return {
        soundKey,
        alternativeKey: createSoundKey(names.join('')),
        maxTokenCount: names.length,
        hasLetterNames: true,
      };
    }
    const { words, plainWords } = this.getAyah(position);
    return {
      soundKey,
      alternativeKey: createSoundKey(normalizeText(words[word.wordIndex])),
      maxTokenCount: plainWords[word.wordIndex].split(' ').length + 1,
      hasLetterNames: false,
    };
  }
}
