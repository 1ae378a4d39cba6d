import fc from 'fast-check';

import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { listSearchResults } from '@/src/core/application/search/listSearchResults';
import { AYAH_COUNT } from '@/src/core/domain/quran/constants';
import { getAyahId, getAyahReference, SURAHS } from '@/src/core/domain/quran/quranIndex';
import { ayahKeySchema, getAyahKey } from '@/src/core/domain/quran/references';
import type { Ayah } from '@/src/core/domain/quran/types';
import { findMatchedWordIndexes, findMatches } from '@/src/core/domain/search/findMatches';
import { getQueryStatus, MAX_QUERY_LENGTH } from '@/src/core/domain/search/query';
import type { SearchTexts, Spelling } from '@/src/core/domain/search/types';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

const repositories = createNodeRepositories();
let texts: SearchTexts;
let ayahs: Ayah[];

beforeAll(async () => {
  texts = await repositories.search.loadTexts();
  const lastAyah = { surah: SURAHS.length, ayah: SURAHS.at(-1)!.ayahCount };
  ayahs = await repositories.quran.listAyahsInRange({ from: { surah: 1, ayah: 1 }, to: lastAyah });
});

/** Returns the matching ayah keys in `spelling` itself, without the results of a fallback. */
function findKeys(query: string, spelling: Spelling = 'plain') {
  const matches = findMatches(texts, query, spelling);
  return matches.spelling === spelling ? matches.ayahIds.map(getAyahReference).map(getAyahKey) : [];
}

function findHighlights(query: string, key: string, spelling: Spelling = 'plain') {
  const ayah = ayahs[getAyahId(ayahKeySchema.parse(key)) - 1];
  return findMatchedWordIndexes(texts, findMatches(texts, query, spelling), ayah);
}

describe('plain spelling', () => {
  it('returns every ayah that contains الله, in Mushaf order', () => {
    const expectedKeys = ayahs
      .filter((ayah) => normalizeText(ayah.textPlain).includes('الله'))
      .map(getAyahKey);
    expect(expectedKeys.length).toBeGreaterThan(1500);
    expect(findKeys('الله')).toEqual(expectedKeys);
  });

  it.each([
    ['pasted diacritics', 'الْكَوْثَرَ', 'الكوثر'],
    ['tatweel', 'الكـــوثر', 'الكوثر'],
    ['bidi marks', '\u202Bالكوثر\u202C', 'الكوثر'],
    ['extra spaces and punctuation', '  ﴿رب،  الفلق﴾ ', 'رب الفلق'],
    ['presentation forms', '\uFEDF\uFEF4\uFEE0\uFE94 القدر', 'ليلة القدر'],
    ['Persian letters', '\u06A9ر\u06CCم', 'كريم'],
    ['Urdu letters', 'رحم\u06C3', 'رحمة'],
    ['a missing hamza', 'يومنون', 'يؤمنون'],
    ['heh for ta marbuta', 'الجنه', 'الجنة'],
    ['ya for alef maqsura', 'عيسي', 'عيسى'],
    ['a hamza on waw', 'رؤوف', 'رءوف'],
    ['a hamza on waw after a joining letter', 'مسؤولا', 'مسئولا'],
    ['a hamza on ya', 'كل شئ قدير', 'كل شيء قدير'],
    ['a hamza without its silent alef', 'مئة', 'مائة'],
    ['a joined vocative', 'ياأيها الناس', 'يا أيها الناس'],
    ['an unfinished joined vocative', 'ياأي', 'يا أي'],
    ['a joined compound', 'بعدما', 'بعد ما'],
    ['a compound that the text writes both ways', 'أينما', 'أين ما'],
    ['a detached conjunction', 'و الفجر', 'والفجر'],
    ['a missing long alef', 'رب السموات', 'رب السماوات'],
    ['two variants at once', 'ياداود', 'يا داوود'],
    ['a missing space after a non-joining letter', 'الحمدلله', 'الحمد لله'],
    ['two missing spaces', 'ماشاءالله', 'ما شاء الله'],
    ['a joined conditional', 'انشاء الله', 'إن شاء الله'],
    ['a hamza on ya for one on alef', 'يسئلونك', 'يسألونك'],
    ['a hamza on alef before waw', 'يقرأون', 'يقرءون'],
    ['a hamza without its seat', 'بني اسراءيل', 'بني إسرائيل'],
    ['an alef after a final hamza', 'سواءاً عليهم', 'سواء عليهم'],
    ['a missing final hamza', 'السما والارض', 'السماء والأرض'],
    ['a missing silent alef', 'امنو وعملو الصالحات', 'آمنوا وعملوا الصالحات'],
    ['an alef that is spoken but not written', 'هاذا القرآن', 'هذا القرآن'],
    ['an alef for alef maqsura', 'والضحا', 'والضحى'],
  ])('ignores %s', (_description, variant, standard) => {
    expect(findKeys(standard)).not.toEqual([]);
    expect(findKeys(variant)).toEqual(findKeys(standard));
  });

  it('finds every vocative when it is typed joined', () => {
    const missedWords = ayahs.flatMap((ayah) =>
      ayah.plainWords.filter(
        (word) => /^و?يا /.test(word) && !findKeys(word.replace(' ', '')).includes(getAyahKey(ayah)),
      ),
    );
    expect(missedWords).toEqual([]);
  });

  it('reads a pasted dagger alef as an alef', () => {
    expect(findKeys('مَٰلِكِ يَوۡمِ')).toContain('1:4');
  });

  it('matches inside a word', () => {
    expect(findKeys('سقينا')).toContain('15:22');
  });

  it('does not join the letters of unrelated words', () => {
    expect(findKeys('قال له')).toContain('18:37');
    expect(findKeys('الله')).not.toContain('18:37');
  });

  it('does not split a verb that starts like a vocative', () => {
    expect(findKeys('يأمر')).not.toContain('3:43');
  });

  it('does not match across two ayahs', () => {
    expect(findKeys('أحد الله الصمد')).toEqual([]);
  });

  it('matches the first and the last word of the Quran', () => {
    expect(findKeys('بسم')[0]).toBe('1:1');
    expect(findKeys('والناس').at(-1)).toBe('114:6');
  });
});

describe('Uthmani spelling', () => {
  it('matches on letters when the query has no marks', () => {
    expect(findKeys('الزكوة', 'uthmani')).toContain('2:110');
  });

  it('requires the vowels that the query has', () => {
    const keys = findKeys('ٱلۡجِنَّةِ', 'uthmani');
    expect(keys).toContain('114:6');
    expect(keys).not.toContain('2:82');
  });

  it('tells a doubled letter from a single one', () => {
    const keys = findKeys('كَذَبَ', 'uthmani');
    expect(keys).toContain('53:11');
    expect(keys).not.toContain('92:9');
  });

  it('accepts any marks on a letter that has none in the query', () => {
    expect(findKeys('الجِنة', 'uthmani')).toContain('114:6');
  });

  it.each([
    ['sukun', 'قُل\u0652', 'قُل\u06E1'],
    ['open tanween', 'هُد\u064Bى', 'هُد\u0657ى'],
    ['Unicode open tanween', 'هُد\u08F0ى', 'هُد\u0657ى'],
    ['tanween before a small meem', 'صُمّ\u064C بُكۡم', 'صُمّ\u064F\u06E2 بُكۡم'],
    ['alef wasla', 'الۡحَمۡدُ', 'ٱلۡحَمۡدُ'],
    ['mark order', 'رَب\u0650\u0651', 'رَب\u0651\u0650'],
  ])('treats two encodings of %s as equal', (_description, variant, original) => {
    expect(findKeys(original, 'uthmani')).not.toEqual([]);
    expect(findKeys(variant, 'uthmani')).toEqual(findKeys(original, 'uthmani'));
  });

  it('matches a marked compound that another edition spaces', () => {
    expect(findKeys('مَا لِيَ لَآ أَرَى', 'uthmani')).toEqual(['27:20']);
  });
});

describe.each(['plain', 'uthmani'] as const)('a pasted ayah in %s spelling', (spelling) => {
  it.each([
    'وَمِن شَرِّ حَاسِدٍ إِذَا حَسَدَ (5)',
    'ومن شر حاسد إذا حسد ۝٥',
    '5. ومن شر حاسد إذا حسد',
    'ومن شر حاسد إذا حسد ﴿٥﴾ (الفلق: ٥)',
    '{ومن شر حاسد إذا حسد} [الفلق:5]',
    'قال تعالى: ﴿ومن شر حاسد إذا حسد ٥﴾ [سورة الفلق]',
  ])('is found from %s', (query) => {
    expect(findKeys(query, spelling)).toEqual(['113:5']);
  });

  it('is the first of several', () => {
    expect(findKeys('من شر ما خلق (2) ومن شر غاسق إذا وقب (3)', spelling)).toEqual(['113:2']);
  });

  it('is not taken from a reference', () => {
    expect(findKeys('يوسف 4', spelling)).toEqual([]);
  });
});

it('finds the basmalah from its ligature', () => {
  expect(findKeys('\uFDFD')).toEqual(['1:1', '27:30']);
});

describe('the other spelling', () => {
  it.each([
    ['الحيوة', 'plain', 'uthmani'],
    ['ءامنوا', 'plain', 'uthmani'],
    ['الأيت', 'plain', 'uthmani'],
    ['الحياة', 'uthmani', 'plain'],
  ] as const)('answers %s when %s finds nothing', (query, spelling, expectedSpelling) => {
    expect(findMatches(texts, query, spelling).spelling).toBe(expectedSpelling);
  });

  it('is not reported when it finds nothing either', () => {
    expect(findMatches(texts, 'ظظظ', 'plain')).toMatchObject({ spelling: 'plain', ayahIds: [] });
  });
});

describe('highlights', () => {
  it('mark the Uthmani word of الصلاة although its spelling differs', () => {
    expect(findHighlights('الصلاة', '2:3')).toEqual([4]);
  });

  it('count two plain words as the one Mushaf word that they are', () => {
    expect(findHighlights('الكافرون', '109:1')).toEqual([2]);
  });

  it('cover both Mushaf words of a joined compound', () => {
    expect(findHighlights('بعدما', '2:181')).toEqual([2, 3]);
  });

  it('cover every occurrence in an ayah', () => {
    expect(findHighlights('إياك', '1:5')).toEqual([0, 2]);
  });

  it('skip an occurrence whose marks differ', () => {
    expect(findHighlights('ٱلۡقَمَرُ', '75:9', 'uthmani')).toEqual([2]);
    expect(findHighlights('ٱلۡحَيَّ', '30:19', 'uthmani')).toEqual([1]);
  });

  it.each(['plain', 'uthmani'] as const)('include the words of any %s phrase in its own ayah', (spelling) => {
    fc.assert(
      fc.property(
        fc.nat(AYAH_COUNT - 1),
        fc.nat(),
        fc.integer({ min: 1, max: 4 }),
        (ayahIndex, seed, length) => {
          const ayah = ayahs[ayahIndex];
          const words = spelling === 'plain' ? ayah.plainWords : ayah.words;
          const start = seed % words.length;
          const phrase = words.slice(start, start + length);
          fc.pre(getQueryStatus(phrase.join(' ')) === 'valid');
          const matches = findMatches(texts, phrase.join(' '), spelling);
          expect(matches.ayahIds).toContain(ayah.id);
          expect(findMatchedWordIndexes(texts, matches, ayah)).toEqual(
            expect.arrayContaining(phrase.map((_, index) => start + index)),
          );
        },
      ),
    );
  });

  it('are loaded for the requested rows only', async () => {
    const matches = findMatches(texts, 'الله', 'plain');
    const results = await listSearchResults(repositories.quran, texts, matches, { offset: 1000, limit: 2 });
    expect(results.map(({ ayah }) => ayah.id)).toEqual(matches.ayahIds.slice(1000, 1002));
  });
});

describe('a query that is not Arabic words', () => {
  it.each(['', ' ', 'ق', 'قُ', '__', 'ظ.*ظ', '(((', "'; DROP TABLE ayah; --", '12', 'DD', '🙂🙂'])(
    'has no matches for %j',
    (query) => {
      expect(findMatches(texts, query, 'plain').ayahIds).toEqual([]);
    },
  );

  it('needs two letters beside the number of a pasted ayah', () => {
    expect(getQueryStatus('﴿ظ﴾ (1)')).toBe('tooShort');
  });

  it('is refused above the maximum length', () => {
    expect(getQueryStatus('الله'.padEnd(MAX_QUERY_LENGTH))).toBe('valid');
    expect(getQueryStatus('الله'.padEnd(MAX_QUERY_LENGTH + 1))).toBe('tooLong');
  });
});
