import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { splitSegmentWords, type HisnChapter } from '@/src/core/domain/adhkar/hisn';
import {
  createExcerpt,
  searchAdhkar,
  searchChapters,
  type SearchableDhikr,
} from '@/src/core/domain/adhkar/searchHisn';
import { normalizeText } from '@/src/core/domain/text/normalizeText';

let chapters: HisnChapter[];
let entries: SearchableDhikr[];

const findChapterNumbers = (query: string) => searchChapters(chapters, query).map(({ number }) => number);
const findDhikrIds = (query: string) => searchAdhkar(entries, query).map(({ id }) => id);

beforeAll(async () => {
  const { hisn } = createNodeRepositories();
  chapters = await hisn.listChapters();
  entries = await hisn.listSearchableAdhkar();
});

it('acceptance check 12: every chapter is found by its title without diacritics, in both languages', () => {
  const missedChapters = chapters.filter(({ number, titleArabic, titleEnglish }) =>
    [normalizeText(titleArabic), titleEnglish].some((title) => !findChapterNumbers(title).includes(number)),
  );

  expect(missedChapters).toEqual([]);
});

it.each([
  ['كَفَّارَةُ الْمَجْلِسِ', 85],
  ['كفاره المجلس', 85],
  ['تهنئة', 47],
  ['اذکار المساء', 27],
  ['الحمام دخول', 6],
  [' THUNDER ', 62],
  ['١١٥', 115],
])('finds the title %j as chapter %i', (query, number) => {
  expect(findChapterNumbers(query)).toEqual([number]);
});

it('finds a phrase across punctuation', () => {
  expect(findDhikrIds('سبوح قدوس')).toEqual(['17.3', '19.3']);
});

it('finds a Quran passage by its plain spelling', () => {
  expect(findDhikrIds('يا أيها الذين آمنوا اصبروا')).toEqual(['1.4']);
});

it.each(['%', '.*', "'", 'َ'])('finds nothing for %j', (query) => {
  expect([...findChapterNumbers(query), ...findDhikrIds(query)]).toEqual([]);
});

it('highlights exactly the matched words', () => {
  const [dhikr] = searchAdhkar(entries, 'وعثاء السفر');
  const matchedWords = createExcerpt(dhikr, 'وعثاء السفر').words.filter(({ isMatch }) => isMatch);

  expect(matchedWords.map(({ text }) => normalizeText(text))).toEqual(['وعثاء', 'السفر']);
});

it('has a search word for every displayed word, so that no highlight shifts', () => {
  const segments = entries.flatMap(({ dhikr }) => dhikr.steps.flatMap((step) => step.segments));

  expect(
    segments.filter(({ text, searchWords }) => splitSegmentWords(text).length !== searchWords.length),
  ).toEqual([]);
});
