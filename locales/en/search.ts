export const search = {
  title: 'Search',
  field: 'Search the Quran',
  placeholder: 'A word, a surah or 2:255',
  spellingLabel: 'Spelling',
  spellings: { plain: 'Plain', uthmani: 'Uthmani' },
  goTo: 'Go to',
  prompt: {
    title: 'Search the Quran',
    plain: 'Type Arabic words as you usually write them, with or without diacritics.',
    uthmani: 'Type Arabic words as the Mushaf spells them. Any diacritics you add must match.',
    examples: 'Try one of these',
  },
  tooShort: { title: 'Keep typing', message: 'A search needs at least 2 letters.' },
  tooLong: 'A search can have up to {{maximum}} characters. Please shorten it.',
  noMatches: {
    title: 'No matches',
    message: 'Search looks in the Arabic text, in both spellings. Try fewer words, or part of a word.',
  },
  fallback: {
    plain: 'Found in plain spelling instead.',
    uthmani: 'Found in Uthmani spelling instead.',
  },
} as const;
